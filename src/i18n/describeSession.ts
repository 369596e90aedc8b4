import type { Unit } from '@/domain/activity';
import type { BlockSession, PlannedSession } from '@/domain/plan/projection';
import type { Session, SessionKind } from '@/domain/session/session';
import type { SessionRecord } from '@/domain/statistics/sessionRecord';

import { formatAmount, joinParts } from './formatAmount';
import { t } from './translate';

/** "Test" or "Find Max". */
export function describeAllOutKind(kind: Exclude<SessionKind, 'train'>): string {
  return t(kind === 'test' ? 'common.test' : 'common.findMax');
}

/** "Climb", "Surge", "Test" or "Find Max". */
export function describeSessionKind({ kind, method }: Session): string {
  return kind === 'train' ? t(`common.method.${method}`) : describeAllOutKind(kind);
}

/** "Session 4 of 6". `planIndex` is zero-based. */
export function describeSessionPosition(planIndex: number, blockLength: number): string {
  return t('common.sessionPosition', { number: planIndex + 1, blockLength });
}

/** "43 reps · 7 min". */
export function describeTotalAndEstimate(
  { total, estimatedMinutes }: Extract<BlockSession, { kind: 'train' }>,
  unit: Unit,
): string {
  return joinParts([formatAmount(total, unit), t('common.minutes', { count: estimatedMinutes })]);
}

/** "Start", "Start test" or "Start early". */
export function getStartLabel({ kind }: PlannedSession, isDue: boolean): string {
  if (!isDue) return t('common.startEarly');
  return t(kind === 'test' ? 'common.startTest' : 'common.start');
}

/** "Ended early" or "Felt good". Null for a completed session without a rating. */
export function describeSessionEnd({ status, rating }: Session): string | null {
  if (status === 'abandoned') return t('common.endedEarly');
  return rating && t(`history.session.felt.${rating}`);
}

/** "5 sets", or "2 of 5 sets" when some were not performed. */
export function describeSetCount({ session, results }: SessionRecord): string {
  const setCount = session.targets.length;
  return results.length < setCount
    ? t('history.session.setsDone', { doneCount: results.length, setCount })
    : t('history.session.sets', { count: setCount });
}

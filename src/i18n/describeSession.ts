import type { Session } from '@/domain/session/session';
import type { SessionRecord } from '@/domain/statistics/sessionRecord';

import { t } from './translate';

/** "Climb", "Surge", "Test" or "Find Max". */
export function describeSessionKind({ kind, method }: Session): string {
  if (kind === 'train') return t(`common.method.${method}`);
  return t(kind === 'test' ? 'common.test' : 'common.findMax');
}

/** "Ended early" or "Felt good". Null for a completed session without a rating. */
export function describeSessionEnd({ status, rating }: Session): string | null {
  if (status === 'abandoned') return t('history.session.endedEarly');
  return rating && t(`history.session.felt.${rating}`);
}

/** "5 sets", or "2 of 5 sets" when some were not performed. */
export function describeSetCount({ session, results }: SessionRecord): string {
  const setCount = session.targets.length;
  return results.length < setCount
    ? t('history.session.setsDone', { doneCount: results.length, setCount })
    : t('history.session.sets', { count: setCount });
}

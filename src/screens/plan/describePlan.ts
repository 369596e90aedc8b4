import type { Unit } from '@/domain/activity';
import type { LocalDate } from '@/domain/localDate';
import type { CalendarDay } from '@/domain/plan/calendar';
import type { DayChange } from '@/domain/plan/dayChange';
import type { Plan } from '@/domain/plan/plan';
import { findFirstTest, type PlannedSession } from '@/domain/plan/projection';
import type { Session } from '@/domain/session/session';
import { describeAllOutKind } from '@/i18n/describeSession';
import { formatAmount, joinParts } from '@/i18n/formatAmount';
import { formatDate } from '@/i18n/formatDate';
import { t } from '@/i18n/translate';

/** "Session 4" or "Test". */
export function formatSessionName(session: PlannedSession, { settings }: Plan): string {
  return session.index === settings.blockLength
    ? t('common.test')
    : t('plan.session', { number: session.index + 1 });
}

/** "Session 4 · 49 reps", "Test · beat 20 reps" or "Block 4 · Session 1". */
export function summarizePlannedSession(session: PlannedSession, plan: Plan): string {
  const name = formatSessionName(session, plan);
  const { unit } = plan.activity;
  switch (session.kind) {
    case 'train':
      return joinParts([name, formatAmount(session.total, unit)]);
    case 'test':
      return joinParts([name, t('plan.day.beat', { amount: formatAmount(session.goal, unit) })]);
    case 'afterTest':
      return joinParts([t('common.block', { number: session.blockNumber }), name]);
  }
}

export function formatRecordedName({ kind, planIndex }: Session): string {
  if (kind === 'train') return t('plan.session', { number: planIndex + 1 });
  return describeAllOutKind(kind);
}

/** "Done · 49 reps · Good" or "Ended early · 22 reps". */
export function summarizeRecordedSession({ status, total, rating }: Session, unit: Unit): string {
  return joinParts([
    t(status === 'done' ? 'plan.legend.done' : 'common.endedEarly'),
    formatAmount(total, unit),
    ...(rating ? [t(`common.rating.${rating}`)] : []),
  ]);
}

export function formatDayChange({ type, otherDate }: DayChange): string {
  const date = otherDate ? formatDate(otherDate, 'medium') : '';
  return t(type === 'break' ? 'common.onBreak' : `plan.change.${type}`, { date });
}

/** One line for an activity's day: its planned session, else its recorded one, else its change. */
export function summarizeDay(day: CalendarDay, plan: Plan): string {
  if (day.plannedSession) return summarizePlannedSession(day.plannedSession, plan);
  const { recordedSessions, change } = day;
  const session = recordedSessions.find(({ status }) => status === 'done') ?? recordedSessions[0];
  if (session) return summarizeRecordedSession(session, plan.activity.unit);
  return change ? formatDayChange(change) : t('common.restDay');
}

/** Says when the test is after a change. For several activities, it names the first test. */
export function describeTestDate(plans: Plan[], changedPlans: Plan[], today: LocalDate): string {
  const test = findFirstTest(changedPlans, today);
  if (!test) return '';
  const date = formatDate(test.date, 'medium');
  if (plans.length > 1) return t('plan.testDate.first', { date, name: test.plan.activity.name });
  const isSame = findFirstTest(plans, today)?.date === test.date;
  return t(isSame ? 'plan.testDate.same' : 'plan.testDate.changed', { date });
}

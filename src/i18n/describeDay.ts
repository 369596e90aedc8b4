import type { Unit } from '@/domain/activity';
import type { LocalDate } from '@/domain/localDate';
import type { ActivityDay, CalendarDay } from '@/domain/plan/calendar';
import type { DayChange } from '@/domain/plan/dayChange';
import type { PlannedSession } from '@/domain/plan/projection';
import type { Session } from '@/domain/session/session';

import { formatSpokenAmount } from './formatAmount';
import { formatDate } from './formatDate';
import { t } from './translate';

function describeRecordedSession(session: Session, unit: Unit): string {
  const amount = formatSpokenAmount(session.total, unit);
  return session.status === 'abandoned'
    ? t('common.day.endedEarly', { amount })
    : t(`common.day.done.${session.kind}`, { amount });
}

function describePlannedSession(session: PlannedSession, unit: Unit): string {
  switch (session.kind) {
    case 'train': {
      const values = { number: session.index + 1, amount: formatSpokenAmount(session.total, unit) };
      return t(session.forecastRange ? 'common.day.forecast' : 'common.day.planned', values);
    }
    case 'test':
      return t('common.day.test', { amount: formatSpokenAmount(session.goal, unit) });
    case 'afterTest':
      return t('common.day.afterTest', { number: session.blockNumber });
  }
}

function describeChange({ type, otherDate }: DayChange): string {
  return t(`plan.spokenChange.${type}`, { date: otherDate ? formatDate(otherDate, 'long') : '' });
}

function listDetails(day: CalendarDay, unit: Unit): string[] {
  return [
    ...day.recordedSessions.map(session => describeRecordedSession(session, unit)),
    ...(day.plannedSession ? [describePlannedSession(day.plannedSession, unit)] : []),
    ...(day.change ? [describeChange(day.change)] : []),
  ];
}

function describeDate(date: LocalDate, isToday: boolean): string {
  return [formatDate(date, 'long'), ...(isToday ? [t('common.due.today')] : [])].join(', ');
}

/** The spoken label of a day, such as "Friday 15 January, session 5, 50 reps, forecast". */
export function describeDay(day: CalendarDay, unit: Unit): string {
  return [describeDate(day.date, day.isToday), ...listDetails(day, unit)].join(', ');
}

/** The spoken label of a date across activities. It leaves out those with nothing on that date. */
export function describeCombinedDay(date: LocalDate, activityDays: ActivityDay[]): string {
  const isToday = activityDays.some(({ day }) => day.isToday);
  const sentences = activityDays.flatMap(({ plan: { activity }, day }) => {
    const details = listDetails(day, activity.unit).join(', ');
    return details === '' ? [] : t('plan.spokenActivity', { name: activity.name, details });
  });
  return [describeDate(date, isToday), ...sentences].join('. ');
}

import type { Unit } from '@/domain/activity';
import type { CalendarDay } from '@/domain/plan/calendar';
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

/** The spoken label of a day, such as "Friday 15 January, session 5, 50 reps, forecast". */
export function describeDay(day: CalendarDay, unit: Unit): string {
  return [
    formatDate(day.date, 'long'),
    ...(day.isToday ? [t('common.due.today')] : []),
    ...day.recordedSessions.map(session => describeRecordedSession(session, unit)),
    ...(day.plannedSession ? [describePlannedSession(day.plannedSession, unit)] : []),
  ].join(', ');
}

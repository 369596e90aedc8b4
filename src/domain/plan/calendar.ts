import { listDates, type DateRange, type LocalDate } from '../localDate';
import type { Session } from '../session/session';
import type { Plan } from './plan';
import { projectSessionsUntil, type PlannedSession } from './projection';

/** One activity on one date. */
export type CalendarDay = {
  date: LocalDate;
  isToday: boolean;
  /** Completed and abandoned sessions, oldest first. */
  recordedSessions: Session[];
  plannedSession: PlannedSession | null;
};

export type DayStatus =
  'testDone' | 'done' | 'due' | 'planned' | 'test' | 'afterTest' | 'endedEarly' | 'free';

export function buildCalendarDays(input: {
  plan: Plan;
  today: LocalDate;
  range: DateRange;
  recordedSessions: Session[];
}): CalendarDay[] {
  const { plan, today, range, recordedSessions } = input;
  const plannedSessions = projectSessionsUntil(plan, today, range.lastDate);
  return listDates(range).map(date => ({
    date,
    isToday: date === today,
    recordedSessions: recordedSessions.filter(session => session.date === date),
    plannedSession: plannedSessions.find(session => session.date === date) ?? null,
  }));
}

/** A completed session takes precedence over a planned one, and a planned one over an abandoned one. */
export function getDayStatus({
  isToday,
  recordedSessions,
  plannedSession,
}: CalendarDay): DayStatus {
  const completedSessions = recordedSessions.filter(session => session.status === 'done');
  if (completedSessions.some(session => session.kind === 'test')) return 'testDone';
  if (completedSessions.length > 0) return 'done';
  if (plannedSession?.kind === 'train') return isToday ? 'due' : 'planned';
  if (plannedSession) return plannedSession.kind;
  return recordedSessions.length > 0 ? 'endedEarly' : 'free';
}

export function isCompletedDay(day: CalendarDay): boolean {
  return day.recordedSessions.some(session => session.status === 'done');
}

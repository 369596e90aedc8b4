import { listDates, type DateRange, type LocalDate } from '../localDate';
import type { Session } from '../session/session';
import { getDayChange, type DayChange } from './dayChange';
import type { Plan } from './plan';
import { projectSessionsUntil, type PlannedSession } from './projection';

/** One activity on one date. */
export type CalendarDay = {
  date: LocalDate;
  isToday: boolean;
  /** Completed and abandoned sessions, oldest first. */
  recordedSessions: Session[];
  plannedSession: PlannedSession | null;
  change: DayChange | null;
};

export type ActivityDay = { plan: Plan; day: CalendarDay };

export type DayStatus =
  'testDone' | 'done' | 'due' | 'planned' | 'test' | 'afterTest' | 'endedEarly' | 'free';

export function buildCalendarDays(input: {
  plan: Plan;
  today: LocalDate;
  range: DateRange;
  /** May include the sessions of other activities. */
  recordedSessions: Session[];
}): CalendarDay[] {
  const { plan, today, range } = input;
  const recordedSessions = input.recordedSessions.filter(
    session => session.activityId === plan.activity.id,
  );
  const plannedSessions = projectSessionsUntil(plan, today, range.lastDate);
  return listDates(range).map(date => ({
    date,
    isToday: date === today,
    recordedSessions: recordedSessions.filter(session => session.date === date),
    plannedSession: plannedSessions.find(session => session.date === date) ?? null,
    change: getDayChange(plan, today, date),
  }));
}

export function getPlannedStatus({ kind }: PlannedSession, isToday: boolean): DayStatus {
  if (kind !== 'train') return kind;
  return isToday ? 'due' : 'planned';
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
  if (plannedSession) return getPlannedStatus(plannedSession, isToday);
  return recordedSessions.length > 0 ? 'endedEarly' : 'free';
}

export function isCompletedDay(day: CalendarDay): boolean {
  return day.recordedSessions.some(session => session.status === 'done');
}

export function hasSession(day: CalendarDay): boolean {
  return getDayStatus(day) !== 'free';
}

const COMBINED_STATUS_PRECEDENCE: DayStatus[] = [
  'test',
  'due',
  'planned',
  'afterTest',
  'testDone',
  'done',
  'endedEarly',
];

/** The status of one date across activities. What remains to do takes precedence over what is done. */
export function getCombinedStatus(days: CalendarDay[]): DayStatus {
  const statuses = days.map(getDayStatus);
  return COMBINED_STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'free';
}

import { listRecordedSessions } from '@/data/sessions';
import { getWeekRange, type DateRange, type LocalDate } from '@/domain/localDate';
import { buildCalendarDays, type ActivityDay, type CalendarDay } from '@/domain/plan/calendar';
import type { Plan } from '@/domain/plan/plan';

import type { ReadModel } from './readModel';

/** For each date of `range`, the day of each of `plans`. Runs one query, limited to `range`. */
export function readCalendar(
  { database, today }: ReadModel,
  plans: Plan[],
  range: DateRange,
): Map<LocalDate, ActivityDay[]> {
  const activityIds = plans.map(plan => plan.activity.id);
  const recordedSessions = listRecordedSessions(database, activityIds, range);
  const daysByDate = new Map<LocalDate, ActivityDay[]>();
  for (const plan of plans) {
    for (const day of buildCalendarDays({ plan, today, range, recordedSessions })) {
      daysByDate.set(day.date, [...(daysByDate.get(day.date) ?? []), { plan, day }]);
    }
  }
  return daysByDate;
}

/** The seven days of the current week. */
export function readWeek({ database, firstWeekday, today }: ReadModel, plan: Plan): CalendarDay[] {
  const range = getWeekRange(today, firstWeekday);
  const recordedSessions = listRecordedSessions(database, [plan.activity.id], range);
  return buildCalendarDays({ plan, today, range, recordedSessions });
}

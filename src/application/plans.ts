import { savePlan } from '@/data/plans';
import { listRecordedSessions } from '@/data/sessions';
import { getWeekRange, type LocalDate } from '@/domain/localDate';
import { buildCalendarDays, type CalendarDay } from '@/domain/plan/calendar';
import type { Plan } from '@/domain/plan/plan';

import type { ReadModel } from './readModel';
import { commitChange, type Runtime } from './runtime';

/** Stores plans that a domain function has changed, in one transaction. */
export function savePlans(runtime: Runtime, plans: Plan[]): void {
  commitChange(runtime, transaction => {
    for (const plan of plans) savePlan(transaction, plan);
  });
}

/** The seven days of the week that contains `today`. */
export function readWeek(
  { database, firstWeekday }: ReadModel,
  plan: Plan,
  today: LocalDate,
): CalendarDay[] {
  const range = getWeekRange(today, firstWeekday);
  const recordedSessions = listRecordedSessions(database, [plan.activity.id], range);
  return buildCalendarDays({ plan, today, range, recordedSessions });
}

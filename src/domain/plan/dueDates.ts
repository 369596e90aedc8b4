import type { Activity } from '../activity';
import type { LocalDate } from '../localDate';
import type { Plan } from './plan';
import { projectSessions } from './projection';

type DueDate = { date: LocalDate; activities: Activity[] };

/** The next `dateCount` dates on which any of `plans` has a session, ascending. */
export function listDueDates(plans: Plan[], today: LocalDate, dateCount: number): DueDate[] {
  const activitiesByDate = new Map<LocalDate, Activity[]>();
  for (const plan of plans) {
    for (const { date } of projectSessions(plan, today, dateCount)) {
      activitiesByDate.set(date, [...(activitiesByDate.get(date) ?? []), plan.activity]);
    }
  }
  return [...activitiesByDate]
    .map(([date, activities]) => ({ date, activities }))
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .slice(0, dateCount);
}

import { and, eq, getTableColumns, gte, lte, max, sql } from 'drizzle-orm';

import { shiftDate, type LocalDate } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';
import type { Database } from '@/services/database';

import { activities, dateOverrides, planSettings, sessions } from './schema';

type StoredPlan = Omit<Plan, 'secPerRep' | 'defaultRestSec'>;

const { activityId: settingsActivityId, ...settingsColumns } = getTableColumns(planSettings);

/** Reads every activity's plan in creation order, with two queries. */
export function listStoredPlans(database: Database, today: LocalDate): StoredPlan[] {
  // A session dated more than one day ahead comes from a wrong clock.
  const lastCompletedDate = database
    .select({ date: max(sessions.date) })
    .from(sessions)
    .where(
      and(
        eq(sessions.activityId, activities.id),
        eq(sessions.status, 'done'),
        lte(sessions.date, shiftDate(today, 1)),
      ),
    );
  const rows = database
    .select({
      activity: activities,
      settings: settingsColumns,
      lastCompletedDate: sql<LocalDate | null>`${lastCompletedDate}`,
    })
    .from(activities)
    .innerJoin(planSettings, eq(settingsActivityId, activities.id))
    .orderBy(activities.createdAt, sql`${activities}.rowid`)
    .all();
  const overrideRows = database
    .select()
    .from(dateOverrides)
    .where(gte(dateOverrides.date, today))
    .orderBy(dateOverrides.date)
    .all();

  return rows.map(row => ({
    ...row,
    overrides: overrideRows
      .filter(override => override.activityId === row.activity.id)
      .map(({ date, kind, pairedDate }) => ({ date, kind, pairedDate })),
  }));
}

/** Stores the baseline, the settings and the overrides of `plan`, dropping overrides that have passed. */
export function savePlan(database: Database, { activity, settings, overrides }: Plan): void {
  database
    .update(activities)
    .set({ baseline: activity.baseline })
    .where(eq(activities.id, activity.id))
    .run();
  database.update(planSettings).set(settings).where(eq(settingsActivityId, activity.id)).run();
  database.delete(dateOverrides).where(eq(dateOverrides.activityId, activity.id)).run();
  for (const override of overrides) {
    database
      .insert(dateOverrides)
      .values({ activityId: activity.id, ...override })
      .run();
  }
}

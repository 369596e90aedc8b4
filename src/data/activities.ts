import { and, eq } from 'drizzle-orm';

import type { Activity, ActivityDraft, BaselineEntry } from '@/domain/activity';
import type { LocalDate } from '@/domain/localDate';
import { INITIAL_PLAN_SETTINGS } from '@/domain/plan/plan';
import type { Database } from '@/services/database';

import { activities, baselineEntries, planSettings } from './schema';

export function insertActivity(database: Database, activity: Activity): void {
  database.insert(activities).values(activity).run();
  database
    .insert(planSettings)
    .values({ activityId: activity.id, ...INITIAL_PLAN_SETTINGS })
    .run();
}

export function updateActivityRow(
  database: Database,
  activityId: string,
  draft: ActivityDraft,
): void {
  database.update(activities).set(draft).where(eq(activities.id, activityId)).run();
}

/** Foreign keys cascade the deletion to the plan, the baseline entries and the sessions. */
export function deleteActivityRow(database: Database, activityId: string): void {
  database.delete(activities).where(eq(activities.id, activityId)).run();
}

export function insertBaselineEntry(database: Database, entry: BaselineEntry): void {
  database.insert(baselineEntries).values(entry).run();
}

export function deleteManualBaselineEntry(
  database: Database,
  activityId: string,
  date: LocalDate,
): void {
  database
    .delete(baselineEntries)
    .where(
      and(
        eq(baselineEntries.activityId, activityId),
        eq(baselineEntries.date, date),
        eq(baselineEntries.source, 'manual'),
      ),
    )
    .run();
}

export function deleteBaselineEntries(database: Database, activityId: string): void {
  database.delete(baselineEntries).where(eq(baselineEntries.activityId, activityId)).run();
}

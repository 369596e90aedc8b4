import { findActiveSession } from '@/data/activeSession';
import {
  deleteActivityRow,
  deleteBaselineEntries,
  deleteManualBaselineEntry,
  insertActivity,
  insertBaselineEntry,
  updateActivityRow,
} from '@/data/activities';
import { removeSecPerRep } from '@/data/pace';
import { savePlan } from '@/data/plans';
import { toLocalDate } from '@/domain/localDate';
import type { ActivityDraft } from '@/domain/activity';
import { restartBlock } from '@/domain/plan/plan';

import { getPlan } from './readModel';
import { commitChange, logDeviceError, type Runtime } from './runtime';

function normalizeDraft({ name, unit, method, pushUpSensor }: ActivityDraft): ActivityDraft {
  return { name: name.trim(), unit, method, pushUpSensor: pushUpSensor && unit === 'reps' };
}

/** Returns the id of the new activity. */
export function createActivity(runtime: Runtime, draft: ActivityDraft): string {
  const activity = {
    ...normalizeDraft(draft),
    id: runtime.createId(),
    baseline: null,
    createdAt: runtime.clock.now(),
  };
  commitChange(runtime, transaction => insertActivity(transaction, activity));
  return activity.id;
}

/** A changed unit clears the baseline and its entries, because their values are in the previous unit. */
export function updateActivity(runtime: Runtime, activityId: string, draft: ActivityDraft): void {
  const plan = getPlan(runtime.readModelStore.getState(), activityId);
  commitChange(runtime, transaction => {
    updateActivityRow(transaction, activityId, normalizeDraft(draft));
    if (draft.unit === plan.activity.unit) return;
    savePlan(transaction, { ...plan, activity: { ...plan.activity, baseline: null } });
    deleteBaselineEntries(transaction, activityId);
  });
}

export function deleteActivity(runtime: Runtime, activityId: string): void {
  const hasActiveSession = findActiveSession(runtime.database)?.session.activityId === activityId;
  commitChange(runtime, transaction => deleteActivityRow(transaction, activityId));
  if (hasActiveSession) runtime.restAlerts.cancelRest().catch(logDeviceError);
  removeSecPerRep(runtime.keyValueStore, activityId);
}

/** Restarts the block from a typed baseline, replacing a typed entry of the same date. */
export function setManualBaseline(runtime: Runtime, activityId: string, value: number): void {
  const plan = getPlan(runtime.readModelStore.getState(), activityId);
  const createdAt = runtime.clock.now();
  const date = toLocalDate(createdAt);
  commitChange(runtime, transaction => {
    deleteManualBaselineEntry(transaction, activityId, date);
    insertBaselineEntry(transaction, {
      id: runtime.createId(),
      activityId,
      value,
      source: 'manual',
      date,
      createdAt,
    });
    savePlan(transaction, restartBlock(plan, value));
  });
}

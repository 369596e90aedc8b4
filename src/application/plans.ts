import { savePlan } from '@/data/plans';
import { updateSettings, type Plan } from '@/domain/plan/plan';

import { commitChange, type Runtime } from './runtime';

/** Stores plans that a domain function has changed, in one transaction. */
export function savePlans(runtime: Runtime, plans: Plan[]): void {
  commitChange(runtime, transaction => {
    for (const plan of plans) savePlan(transaction, plan);
  });
}

/**
 * Stores only the training days, overrides and break of `plans`, so that an undo or a retried
 * write cannot rewind a session completed in the meantime.
 */
export function saveSchedules(runtime: Runtime, plans: Plan[]): void {
  const changedPlans = runtime.readModelStore.getState().plans.flatMap(currentPlan => {
    const source = plans.find(plan => plan.activity.id === currentPlan.activity.id);
    if (!source) return [];
    const { trainingDays, resumeDate } = source.settings;
    return updateSettings(
      { ...currentPlan, overrides: source.overrides },
      { trainingDays, resumeDate },
    );
  });
  savePlans(runtime, changedPlans);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReadModel } from '@/application/readModel';
import { findPlanDueFirst } from '@/domain/plan/projection';

/** The activity that Today, Plan and History show. */
export type SelectionStore = StoreApi<{ activityId: string | null }>;

export function createSelectionStore({ plans, today }: ReadModel): SelectionStore {
  return createStore(() => ({ activityId: findPlanDueFirst(plans, today)?.activity.id ?? null }));
}

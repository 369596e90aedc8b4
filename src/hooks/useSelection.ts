import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Plan } from '@/domain/plan/plan';
import type { SelectionStore } from '@/stores/selectionStore';

import { useReadModel } from './useReadModel';

export const SelectionContext = createContext<SelectionStore | null>(null);

function useSelectionStore(): SelectionStore {
  const store = use(SelectionContext);
  if (!store) throw new Error('useSelectionStore requires a SelectionContext provider');
  return store;
}

/** The plan of the selected activity; undefined only when no activity exists. */
export function useSelectedPlan(): Plan | undefined {
  const { plans } = useReadModel();
  const { activityId } = useStore(useSelectionStore());
  return plans.find(plan => plan.activity.id === activityId) ?? plans[0];
}

export function useSelectActivity(): (activityId: string) => void {
  const store = useSelectionStore();
  return useCallback(activityId => store.setState({ activityId }), [store]);
}

import { useStore } from 'zustand';

import type { ReadModel } from '@/application/readModel';
import type { Preferences } from '@/data/preferences';

import { useRuntime } from './useRuntime';

/** Re-renders after every published change. Memoize queries on the returned object. */
export function useReadModel(): ReadModel {
  return useStore(useRuntime().readModelStore);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useRuntime().readModelStore, readModel => readModel.preferences[name]);
}

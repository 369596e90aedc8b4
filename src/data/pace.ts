import { DEFAULT_SEC_PER_REP, SEC_PER_REP_RANGE } from '@/domain/plan/pace';
import type { KeyValueStore } from '@/services/keyValueStore';

import { createNumberSchema } from './numberSchemas';
import { readStoredValue } from './storedValue';

const secPerRepSchema = createNumberSchema(SEC_PER_REP_RANGE);

function getPaceKey(activityId: string): string {
  return `pace.${activityId}`;
}

export function readSecPerRep(store: KeyValueStore, activityId: string): number {
  return readStoredValue(store, getPaceKey(activityId), secPerRepSchema) ?? DEFAULT_SEC_PER_REP;
}

export function writeSecPerRep(store: KeyValueStore, activityId: string, secPerRep: number): void {
  store.set(getPaceKey(activityId), JSON.stringify(secPerRep));
}

export function removeSecPerRep(store: KeyValueStore, activityId: string): void {
  store.remove(getPaceKey(activityId));
}

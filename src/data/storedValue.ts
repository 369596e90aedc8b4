import * as v from 'valibot';

import type { KeyValueStore } from '@/services/keyValueStore';

/** The JSON value at `key`, or undefined when it is missing, unreadable or does not match `schema`. */
export function readStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Value | undefined {
  try {
    const json = store.getString(key);
    return json === undefined ? undefined : v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}

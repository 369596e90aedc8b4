import type { KeyValueStore } from '@/services/keyValueStore';

export function createMemoryKeyValueStore(
  values: Map<string, string>,
  onChange?: () => void,
): KeyValueStore {
  return {
    getString: key => values.get(key),
    set: (key, value) => {
      values.set(key, value);
      onChange?.();
    },
    remove: key => {
      values.delete(key);
      onChange?.();
    },
    clearAll: () => {
      values.clear();
      onChange?.();
    },
  };
}

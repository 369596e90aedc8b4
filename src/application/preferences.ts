import { writePreferences, type Preferences } from '@/data/preferences';

import { publishChange, type Runtime } from './runtime';

export function updatePreferences(runtime: Runtime, changes: Partial<Preferences>): void {
  writePreferences(runtime.keyValueStore, changes);
  publishChange(runtime);
}

import * as v from 'valibot';

import { DEFAULT_REST_RANGE_SEC, REST_STEP_SEC, STANDARD_REST_SEC } from '@/domain/plan/targets';
import { MINUTES_PER_DAY } from '@/domain/timeOfDay';
import type { KeyValueStore } from '@/services/keyValueStore';

import { createIntegerSchema } from './numberSchemas';
import { readStoredValue } from './storedValue';

export const preferencesSchema = v.object({
  sound: v.boolean(),
  haptics: v.boolean(),
  voice: v.boolean(),
  reduceMotionOverride: v.boolean(),
  defaultRestSec: v.pipe(createIntegerSchema(DEFAULT_REST_RANGE_SEC), v.multipleOf(REST_STEP_SEC)),
  reminders: v.boolean(),
  reminderMinuteOfDay: createIntegerSchema({ min: 0, max: MINUTES_PER_DAY - 1 }),
  handsFree: v.boolean(),
  hasSeenHandsFreeGuide: v.boolean(),
  hasDismissedExactAlarmOffer: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  sound: true,
  haptics: true,
  voice: true,
  reduceMotionOverride: false,
  defaultRestSec: STANDARD_REST_SEC,
  reminders: false,
  reminderMinuteOfDay: 18 * 60,
  handsFree: true,
  hasSeenHandsFreeGuide: false,
  hasDismissedExactAlarmOffer: false,
};

/** Each preference has its own key, so a corrupt value resets only that preference. */
export function readPreferences(store: KeyValueStore): Preferences {
  const entries = Object.entries(preferencesSchema.entries).flatMap(([name, schema]) => {
    const value = readStoredValue<unknown>(store, `preferences.${name}`, schema);
    return value === undefined ? [] : [[name, value] as const];
  });
  return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(entries) };
}

export function writePreferences(store: KeyValueStore, changes: Partial<Preferences>): void {
  for (const [name, value] of Object.entries(changes)) {
    store.set(`preferences.${name}`, JSON.stringify(value));
  }
}

import * as z from 'zod/mini';

import { DEFAULT_REST_RANGE_SEC, REST_STEP_SEC, STANDARD_REST_SEC } from '@/domain/plan/targets';
import type { KeyValueStore } from '@/services/keyValueStore';

import { readStoredValue } from './storedValue';

const MINUTES_PER_DAY = 24 * 60;

export const preferencesSchema = z.object({
  sound: z.boolean(),
  haptics: z.boolean(),
  voice: z.boolean(),
  reduceMotionOverride: z.boolean(),
  defaultRestSec: z
    .int()
    .check(
      z.gte(DEFAULT_REST_RANGE_SEC.min),
      z.lte(DEFAULT_REST_RANGE_SEC.max),
      z.multipleOf(REST_STEP_SEC),
    ),
  reminders: z.boolean(),
  reminderMinuteOfDay: z.int().check(z.gte(0), z.lt(MINUTES_PER_DAY)),
  handsFree: z.boolean(),
  hasSeenHandsFreeGuide: z.boolean(),
  hasDismissedExactAlarmOffer: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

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
  const entries = Object.entries(preferencesSchema.shape).flatMap(([name, schema]) => {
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

import type { LocalDate } from './localDate';
import type { Range } from './numbers';

export const UNITS = ['reps', 'seconds'] as const;
export const METHODS = ['CLIMB', 'SURGE'] as const;
export const BASELINE_SOURCES = ['manual', 'max', 'test'] as const;

export type Unit = (typeof UNITS)[number];
export type Method = (typeof METHODS)[number];
export type BaselineSource = (typeof BASELINE_SOURCES)[number];

/** The fields that the Activity Editor sets. */
export type ActivityDraft = { name: string; unit: Unit; method: Method; pushUpSensor: boolean };

export type Activity = ActivityDraft & { id: string; baseline: number | null; createdAt: number };

export type BaselineEntry = {
  id: string;
  activityId: string;
  value: number;
  source: BaselineSource;
  date: LocalDate;
  createdAt: number;
};

export const MAX_NAME_LENGTH = 40;

export const BASELINE_RANGES: Record<Unit, Range> = {
  reps: { min: 1, max: 500 },
  seconds: { min: 5, max: 900 },
};

/** Counts the code points of the trimmed name, so a surrogate pair counts once. */
export function countNameCharacters(name: string): number {
  return [...name.trim()].length;
}

export function validateName(name: string): 'empty' | 'tooLong' | null {
  const characterCount = countNameCharacters(name);
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** The baseline that a measured `result` gives, or null when it is below the unit's range. */
export function toMeasuredBaseline(result: number, unit: Unit): number | null {
  const { min, max } = BASELINE_RANGES[unit];
  return result < min ? null : Math.min(result, max);
}

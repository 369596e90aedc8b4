import * as z from 'zod/mini';

import {
  BASELINE_RANGES,
  BASELINE_SOURCES,
  METHODS,
  UNITS,
  validateName,
  type Unit,
} from '@/domain/activity';
import { DAYS_PER_WEEK } from '@/domain/localDate';
import type { Range } from '@/domain/numbers';
import { FACTOR_PERCENT_RANGE } from '@/domain/plan/factor';
import { OVERRIDE_KINDS } from '@/domain/plan/schedule';
import { RATINGS, RESULT_RANGE, SESSION_KINDS } from '@/domain/session/session';
import { REST_RANGE_SEC } from '@/domain/session/state';

import type { Preferences } from '../preferences';

// These schemas must accept every value that any released version can store. In particular, a
// wrong device clock can put `endedAt` before `startedAt` and make a rest or a set last for years.

export const FORMAT_MARKER = 'emberset-export';
export const FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

const YEAR_RANGE = { min: 1900, max: 2999 };
const TIMESTAMP_RANGE = { min: Date.UTC(YEAR_RANGE.min, 0), max: Date.UTC(YEAR_RANGE.max + 1, 0) };
const ELAPSED_RANGE_SEC = { min: 0, max: (TIMESTAMP_RANGE.max - TIMESTAMP_RANGE.min) / 1000 };
const BLOCK_LENGTH_RANGE = { min: 1, max: 12 };
const MAX_SET_COUNT = 9;

function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

function hasUniqueValues(values: (string | number)[]): boolean {
  return new Set(values).size === values.length;
}

export function isValidBaseline(baseline: number | null, unit: Unit): boolean {
  return baseline === null || isInRange(baseline, BASELINE_RANGES[unit]);
}

function createIntegerSchema({ min, max }: Range): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}

const idSchema = z.string().check(z.minLength(1));
const dateSchema = z.iso.date().check(z.refine(date => isInRange(parseInt(date, 10), YEAR_RANGE)));
const timestampSchema = createIntegerSchema(TIMESTAMP_RANGE);

export const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  preferences: z.looseObject({}),
  activities: z.array(z.unknown()),
  baselineEntries: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
});

const planSchema = z
  .object({
    trainingDays: z
      .array(createIntegerSchema({ min: 0, max: DAYS_PER_WEEK - 1 }))
      .check(z.minLength(1), z.refine(hasUniqueValues)),
    blockLength: createIntegerSchema(BLOCK_LENGTH_RANGE),
    currentIndex: z.int().check(z.gte(0)),
    blockNumber: z.int().check(z.gte(1)),
    factorPercent: createIntegerSchema(FACTOR_PERCENT_RANGE),
    resumeDate: z.nullable(dateSchema),
    overrides: z
      .array(
        z.object({
          date: dateSchema,
          kind: z.enum(OVERRIDE_KINDS),
          pairedDate: z.nullable(dateSchema),
        }),
      )
      .check(z.refine(overrides => hasUniqueValues(overrides.map(({ date }) => date)))),
  })
  .check(z.refine(plan => plan.currentIndex <= plan.blockLength, { path: ['currentIndex'] }));

export const activitySchema = z
  .object({
    id: idSchema,
    name: z.string().check(
      z.trim(),
      z.refine(name => validateName(name) === null),
    ),
    unit: z.enum(UNITS),
    method: z.enum(METHODS),
    pushUpSensor: z.boolean(),
    baseline: z.nullable(z.int()),
    createdAt: timestampSchema,
    plan: planSchema,
  })
  .check(
    z.refine(({ baseline, unit }) => isValidBaseline(baseline, unit), { path: ['baseline'] }),
    z.refine(({ pushUpSensor, unit }) => !pushUpSensor || unit === 'reps', {
      path: ['pushUpSensor'],
    }),
  );

export const baselineEntrySchema = z.object({
  id: idSchema,
  activityId: idSchema,
  value: z.int(),
  source: z.enum(BASELINE_SOURCES),
  date: dateSchema,
  createdAt: timestampSchema,
});

const setSchema = z.object({
  order: createIntegerSchema({ min: 0, max: MAX_SET_COUNT - 1 }),
  target: createIntegerSchema(RESULT_RANGE),
  restSec: createIntegerSchema(REST_RANGE_SEC),
  isRecovery: z.boolean(),
  result: z.nullable(
    z.object({
      actual: createIntegerSchema(RESULT_RANGE),
      restTakenSec: createIntegerSchema(ELAPSED_RANGE_SEC),
      durationSec: z.number().check(z.gte(ELAPSED_RANGE_SEC.min), z.lte(ELAPSED_RANGE_SEC.max)),
    }),
  ),
});

type BackupSet = z.infer<typeof setSchema>;

/** `order` counts from 0 without a gap, and the sets with a result come first. There is at least one. */
function isSetSequence(sets: BackupSet[]): boolean {
  const resultCount = sets.filter(set => set.result !== null).length;
  return (
    resultCount > 0 &&
    sets.every((set, index) => set.order === index && (index >= resultCount || set.result !== null))
  );
}

export const sessionSchema = z
  .object({
    id: idSchema,
    activityId: idSchema,
    kind: z.enum(SESSION_KINDS),
    status: z.enum(['done', 'abandoned']),
    method: z.enum(METHODS),
    date: dateSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    rating: z.nullable(z.enum(RATINGS)),
    planIndex: createIntegerSchema({ min: 0, max: BLOCK_LENGTH_RANGE.max }),
    blockNumber: z.int().check(z.gte(1)),
    newBaseline: z.nullable(z.int()),
    sets: z.pipe(
      z.array(setSchema),
      z.transform(sets => sets.sort((first, second) => first.order - second.order)),
    ),
  })
  .check(
    z.refine(
      ({ sets, status }) =>
        isSetSequence(sets) && (status === 'abandoned' || sets.every(set => set.result !== null)),
      { path: ['sets'] },
    ),
    z.refine(
      ({ rating, kind, status }) => rating === null || (kind === 'train' && status === 'done'),
      { path: ['rating'] },
    ),
    z.refine(
      ({ newBaseline, kind, status }) =>
        newBaseline === null || (kind !== 'train' && status === 'done'),
      { path: ['newBaseline'] },
    ),
  );

export type BackupActivity = z.infer<typeof activitySchema>;
export type BackupSession = z.infer<typeof sessionSchema>;

/** The part of a backup that the database holds. */
export type BackupRecords = {
  activities: BackupActivity[];
  baselineEntries: z.infer<typeof baselineEntrySchema>[];
  sessions: BackupSession[];
};

export type Backup = BackupRecords & { exportedAt: number; preferences: Preferences };

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_MARKER, formatVersion: FORMAT_VERSION, ...backup });
}

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import {
  BASELINE_RANGES,
  BASELINE_SOURCES,
  METHODS,
  UNITS,
  validateName,
  type Unit,
} from '@/domain/activity';
import { DAYS_PER_WEEK } from '@/domain/localDate';
import { isInRange } from '@/domain/numbers';
import { FACTOR_PERCENT_RANGE } from '@/domain/plan/factor';
import { OVERRIDE_KINDS } from '@/domain/plan/schedule';
import { RATINGS, RECORDED_STATUSES, RESULT_RANGE, SESSION_KINDS } from '@/domain/session/session';
import { REST_RANGE_SEC } from '@/domain/session/state';

import { createIntegerSchema, createNumberSchema } from '../numberSchemas';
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

function hasUniqueValues(values: (string | number)[]): boolean {
  return new Set(values).size === values.length;
}

export function isValidBaseline(baseline: number | null, unit: Unit): boolean {
  return baseline === null || isInRange(baseline, BASELINE_RANGES[unit]);
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
const dateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(date => isValid(parseISO(date)) && isInRange(parseInt(date, 10), YEAR_RANGE)),
);
const timestampSchema = createIntegerSchema(TIMESTAMP_RANGE);
const blockNumberSchema = createIntegerSchema({ min: 1, max: Number.MAX_SAFE_INTEGER });
const planIndexSchema = createIntegerSchema({ min: 0, max: BLOCK_LENGTH_RANGE.max });
/** The range of a baseline depends on its activity's unit; `isValidBaseline` checks it. */
const baselineSchema = v.pipe(v.number(), v.integer());

export const headerSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
  preferences: v.looseObject({}),
  activities: v.array(v.unknown()),
  baselineEntries: v.array(v.unknown()),
  sessions: v.array(v.unknown()),
});

const planSchema = v.pipe(
  v.object({
    trainingDays: v.pipe(
      v.array(createIntegerSchema({ min: 0, max: DAYS_PER_WEEK - 1 })),
      v.nonEmpty(),
      v.check(weekdays => hasUniqueValues(weekdays)),
    ),
    blockLength: createIntegerSchema(BLOCK_LENGTH_RANGE),
    currentIndex: planIndexSchema,
    blockNumber: blockNumberSchema,
    factorPercent: createIntegerSchema(FACTOR_PERCENT_RANGE),
    resumeDate: v.nullable(dateSchema),
    overrides: v.pipe(
      v.array(
        v.object({
          date: dateSchema,
          kind: v.picklist(OVERRIDE_KINDS),
          pairedDate: v.nullable(dateSchema),
        }),
      ),
      v.check(overrides => hasUniqueValues(overrides.map(({ date }) => date))),
    ),
  }),
  v.forward(
    v.check(plan => plan.currentIndex <= plan.blockLength),
    ['currentIndex'],
  ),
);

export const activitySchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.pipe(
      v.string(),
      v.trim(),
      v.check(name => validateName(name) === null),
    ),
    unit: v.picklist(UNITS),
    method: v.picklist(METHODS),
    pushUpSensor: v.boolean(),
    baseline: v.nullable(baselineSchema),
    createdAt: timestampSchema,
    plan: planSchema,
  }),
  v.forward(
    v.check(({ baseline, unit }) => isValidBaseline(baseline, unit)),
    ['baseline'],
  ),
  v.forward(
    v.check(({ pushUpSensor, unit }) => !pushUpSensor || unit === 'reps'),
    ['pushUpSensor'],
  ),
);

export const baselineEntrySchema = v.object({
  id: idSchema,
  activityId: idSchema,
  value: baselineSchema,
  source: v.picklist(BASELINE_SOURCES),
  date: dateSchema,
  createdAt: timestampSchema,
});

const setSchema = v.object({
  order: createIntegerSchema({ min: 0, max: MAX_SET_COUNT - 1 }),
  target: createIntegerSchema(RESULT_RANGE),
  restSec: createIntegerSchema(REST_RANGE_SEC),
  isRecovery: v.boolean(),
  result: v.nullable(
    v.object({
      actual: createIntegerSchema(RESULT_RANGE),
      restTakenSec: createIntegerSchema(ELAPSED_RANGE_SEC),
      durationSec: createNumberSchema(ELAPSED_RANGE_SEC),
    }),
  ),
});

type BackupSet = v.InferOutput<typeof setSchema>;

/** `order` counts from 0 without a gap, and the sets with a result come first. There is at least one. */
function isSetSequence(sets: BackupSet[]): boolean {
  const resultCount = sets.filter(set => set.result !== null).length;
  return (
    resultCount > 0 &&
    sets.every((set, index) => set.order === index && (index >= resultCount || set.result !== null))
  );
}

export const sessionSchema = v.pipe(
  v.object({
    id: idSchema,
    activityId: idSchema,
    kind: v.picklist(SESSION_KINDS),
    status: v.picklist(RECORDED_STATUSES),
    method: v.picklist(METHODS),
    date: dateSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    rating: v.nullable(v.picklist(RATINGS)),
    planIndex: planIndexSchema,
    blockNumber: blockNumberSchema,
    newBaseline: v.nullable(baselineSchema),
    sets: v.pipe(
      v.array(setSchema),
      v.sortItems((first, second) => first.order - second.order),
    ),
  }),
  v.forward(
    v.check(
      ({ sets, status }) =>
        isSetSequence(sets) && (status === 'abandoned' || sets.every(set => set.result !== null)),
    ),
    ['sets'],
  ),
  v.forward(
    v.check(
      ({ rating, kind, status }) => rating === null || (kind === 'train' && status === 'done'),
    ),
    ['rating'],
  ),
  v.forward(
    v.check(
      ({ newBaseline, kind, status }) =>
        newBaseline === null || (kind !== 'train' && status === 'done'),
    ),
    ['newBaseline'],
  ),
);

export type BackupActivity = v.InferOutput<typeof activitySchema>;
export type BackupSession = v.InferOutput<typeof sessionSchema>;

/** The part of a backup that the database holds. */
export type BackupRecords = {
  activities: BackupActivity[];
  baselineEntries: v.InferOutput<typeof baselineEntrySchema>[];
  sessions: BackupSession[];
};

export type Backup = BackupRecords & { exportedAt: number; preferences: Preferences };

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: FORMAT_MARKER, formatVersion: FORMAT_VERSION, ...backup });
}

import * as v from 'valibot';

import type { Unit } from '@/domain/activity';

import { DEFAULT_PREFERENCES, preferencesSchema } from '../preferences';
import { BackupError, type RecordLocation } from './BackupError';
import {
  activitySchema,
  baselineEntrySchema,
  FORMAT_MARKER,
  FORMAT_VERSION,
  headerSchema,
  isValidBaseline,
  sessionSchema,
  type Backup,
  type BackupRecords,
} from './format';

type Section = keyof BackupRecords;

function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function parseJson(text: string): unknown {
  // trim() also removes a byte order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    const isPartialObject = json === '' || json.startsWith('{');
    throw new BackupError(
      { cause: isPartialObject ? 'malformedJson' : 'unknownFormat' },
      { cause: error },
    );
  }
}

function locateRecord(section: Section, index: number, record: unknown): RecordLocation {
  const nameOrDate = getProperty(record, section === 'activities' ? 'name' : 'date');
  return { section, index, nameOrDate: typeof nameOrDate === 'string' ? nameOrDate : null };
}

function parseRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  record: unknown,
  location: RecordLocation,
): Value {
  const result = v.safeParse(schema, record, { abortEarly: true });
  if (result.success) return result.output;
  const path = (result.issues[0].path ?? []).map(({ key }) =>
    typeof key === 'number' ? key : String(key),
  );
  const value = path.reduce<unknown>(getProperty, record);
  throw new BackupError({ cause: 'invalidValue', location, path, value });
}

/** Parses one record at a time, so that a file of invalid records stops at the first. */
function parseSection<Value extends { id: string }>(
  section: Section,
  schema: v.GenericSchema<unknown, Value>,
  records: unknown[],
): Value[] {
  const ids = new Set<string>();
  return records.map((record, index) => {
    const location = locateRecord(section, index, record);
    const value = parseRecord(schema, record, location);
    if (ids.has(value.id)) throw new BackupError({ cause: 'duplicateId', location });
    ids.add(value.id);
    return value;
  });
}

/** Checks that each record's activity exists, and that its `baselineField` fits that activity's unit. */
function checkReferences<Field extends string>(
  section: Section,
  records: ({ activityId: string } & Record<NoInfer<Field>, number | null>)[],
  baselineField: Field,
  unitsByActivityId: Map<string, Unit>,
): void {
  records.forEach((record, index) => {
    const location = locateRecord(section, index, record);
    const unit = unitsByActivityId.get(record.activityId);
    if (unit === undefined) throw new BackupError({ cause: 'unknownActivity', location });
    const value = record[baselineField];
    if (!isValidBaseline(value, unit)) {
      throw new BackupError({ cause: 'invalidValue', location, path: [baselineField], value });
    }
  });
}

/** Validates the whole text of an export. Throws a `BackupError` for the first problem. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  if (getProperty(json, 'format') !== FORMAT_MARKER)
    throw new BackupError({ cause: 'unknownFormat' });
  const version = getProperty(json, 'formatVersion');
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new BackupError({ cause: 'unsupportedVersion' });
  }

  const header = parseRecord(headerSchema, json, { section: 'header' });
  // An export lacks the preferences that were added after it was written.
  const preferences = parseRecord(
    preferencesSchema,
    { ...DEFAULT_PREFERENCES, ...header.preferences },
    { section: 'preferences' },
  );
  const activities = parseSection('activities', activitySchema, header.activities);
  const baselineEntries = parseSection(
    'baselineEntries',
    baselineEntrySchema,
    header.baselineEntries,
  );
  const sessions = parseSection('sessions', sessionSchema, header.sessions);

  const unitsByActivityId = new Map(activities.map(({ id, unit }) => [id, unit]));
  checkReferences('baselineEntries', baselineEntries, 'value', unitsByActivityId);
  checkReferences('sessions', sessions, 'newBaseline', unitsByActivityId);
  return { exportedAt: header.exportedAt, preferences, activities, baselineEntries, sessions };
}

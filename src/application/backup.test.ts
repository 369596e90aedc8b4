import fc from 'fast-check';

import { findActiveSession } from '@/data/activeSession';
import { BASELINE_RANGES, METHODS, UNITS, validateName } from '@/domain/activity';
import { shiftDate } from '@/domain/localDate';
import { updateSettings } from '@/domain/plan/plan';
import { getNextSession } from '@/domain/plan/projection';
import { RATINGS } from '@/domain/session/session';

import { editExport, exportText, restoreText, VERSION_1_EXPORT } from '../../test/support/backup';
import { dumpTables, selectRows, startPhone } from '../../test/support/phone';
import {
  addActivity,
  performSession,
  PLANK,
  readPlan,
  setUpActivity,
} from '../../test/support/training';
import { readBackupFile } from './backup';
import { savePlans } from './plans';
import { updatePreferences } from './preferences';
import { publishChange } from './runtime';
import { startSession } from './sessionLifecycle';

const DAY_MS = 86_400_000;

const sessionArbitrary = fc.record({
  // A negative step is a clock that was set back.
  clockStepMs: fc.integer({ min: -400 * DAY_MS, max: 400 * DAY_MS }),
  rating: fc.constantFrom(...RATINGS),
  actuals: fc.array(fc.nat(999), { minLength: 9, maxLength: 9 }),
  setCount: fc.constantFrom(1, 3, 9, 9, 9, 9),
  secPerRep: fc.oneof(fc.double({ min: 0, max: 10, noNaN: true }), fc.nat(5000)),
  testResult: fc.integer({ min: 5, max: 500 }),
});

const activityArbitrary = fc.constantFrom(...UNITS).chain(unit =>
  fc.record({
    activity: fc.record({
      name: fc
        .string({ unit: 'grapheme', maxLength: 20, size: 'max' })
        .filter(name => validateName(name) === null),
      unit: fc.constant(unit),
      method: fc.constantFrom(...METHODS),
      pushUpSensor: fc.boolean(),
      baseline: fc.option(fc.integer(BASELINE_RANGES[unit])),
    }),
    sessions: fc.array(sessionArbitrary, { maxLength: 12, size: 'max' }),
    trainingDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    breakDayCount: fc.option(fc.nat(90)),
    skippedDayOffsets: fc.uniqueArray(fc.nat(30), { maxLength: 3 }),
  }),
);

const preferencesArbitrary = fc.record({
  sound: fc.boolean(),
  haptics: fc.boolean(),
  voice: fc.boolean(),
  reduceMotionOverride: fc.boolean(),
  defaultRestSec: fc.integer({ min: 3, max: 36 }).map(stepCount => stepCount * 5),
  reminders: fc.boolean(),
  reminderMinuteOfDay: fc.nat(1439),
  handsFree: fc.boolean(),
});

function runSession(runtime, activityId, { clockStepMs, setCount, testResult, ...options }) {
  jest.setSystemTime(Date.now() + clockStepMs);
  publishChange(runtime);
  const { today } = runtime.readModelStore.getState();
  const { kind, sets } = getNextSession(readPlan(runtime, activityId), today);
  const actuals =
    kind === 'test' ? [testResult] : options.actuals.slice(0, Math.min(setCount, sets.length));
  performSession(runtime, activityId, { ...options, actuals });
}

function addHistory(runtime, { activity, sessions, trainingDays, ...days }) {
  const activityId = addActivity(runtime, activity);
  if (activity.baseline === null) return;
  for (const session of sessions) runSession(runtime, activityId, session);
  const { today } = runtime.readModelStore.getState();
  const resumeDate = days.breakDayCount === null ? null : shiftDate(today, days.breakDayCount);
  const overrides = days.skippedDayOffsets.map(offset => ({
    date: shiftDate(today, offset),
    kind: 'skip',
    pairedDate: null,
  }));
  const plan = updateSettings(readPlan(runtime, activityId), { trainingDays, resumeDate });
  savePlans(runtime, [{ ...plan, overrides }]);
}

function readState({ phone, runtime }) {
  const { plans, preferences } = runtime.readModelStore.getState();
  return { tables: dumpTables(phone), plans, preferences };
}

async function restoreOnNewPhone(text) {
  const fixture = await startPhone({ time: Date.now() });
  await restoreText(fixture.runtime, text);
  return fixture;
}

function reverseDeeply(value) {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    return typeof value[0] === 'object' ? value.map(reverseDeeply).reverse() : value;
  }
  const entries = Object.entries(value).map(([key, child]) => [key, reverseDeeply(child)]);
  return Object.fromEntries(entries.reverse());
}

test('export, then restore on a new phone, returns identical data', async () => {
  const historiesArbitrary = fc.array(activityArbitrary, { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(historiesArbitrary, preferencesArbitrary, async (histories, preferences) => {
      const source = await startPhone();
      updatePreferences(source.runtime, preferences);
      for (const history of histories) addHistory(source.runtime, history);

      const target = await restoreOnNewPhone(await exportText(source));

      expect(readState(target)).toEqual(readState(source));
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['indented', JSON.stringify(JSON.parse(VERSION_1_EXPORT), null, 2)],
  ['reordered', JSON.stringify(reverseDeeply(JSON.parse(VERSION_1_EXPORT)))],
  ['saved with a byte order mark', `\uFEFF${VERSION_1_EXPORT}`],
  ['saved with CRLF', `${VERSION_1_EXPORT.replaceAll(',"', ',\r\n"')}\r\n`],
])('an export that was %s restores the same', async (_name, text) => {
  const expected = readState(await restoreOnNewPhone(VERSION_1_EXPORT));

  expect(readState(await restoreOnNewPhone(text))).toEqual(expected);
});

test('a session that ended before it started and rested for a year restores', async () => {
  const text = editExport(({ sessions: [, session] }) => {
    session.endedAt = 0;
    session.sets[0].result.restTakenSec = 31_536_000;
  });

  const { phone } = await restoreOnNewPhone(text);

  expect(
    selectRows(phone, 'select min(ended_at), max(rest_taken_sec) from sessions, set_results'),
  ).toEqual([{ 'min(ended_at)': 0, 'max(rest_taken_sec)': 31_536_000 }]);
});

test('a preference that the export lacks takes its default', async () => {
  const text = editExport(({ preferences }) => delete preferences.defaultRestSec);

  const { preferences } = readState(await restoreOnNewPhone(text));

  expect(preferences).toMatchObject({ defaultRestSec: 60, voice: false });
});

test('an export of 10,000 nine-set sessions restores', async () => {
  const source = await restoreOnNewPhone(
    editExport(content => {
      const session = content.sessions.find(({ sets }) => sets.length === 9);
      content.sessions = Array.from({ length: 10_000 }, (_, index) => ({
        ...session,
        id: `${index}`.padStart(36, '0'),
      }));
    }),
  );

  const { phone } = await restoreOnNewPhone(await exportText(source));

  expect(selectRows(phone, 'select count(*) as setCount from set_results')).toEqual([
    { setCount: 90_000 },
  ]);
});

test('an export leaves out the active session', async () => {
  const source = await setUpActivity();
  startSession(source.runtime, source.activityId, 'planned');

  const { runtime } = await restoreOnNewPhone(await exportText(source));

  expect(findActiveSession(runtime.database)).toBeNull();
});

test('a restore leaves nothing of the data that it replaces', async () => {
  const fixture = await setUpActivity();
  const activityId = addActivity(fixture.runtime, PLANK);
  performSession(fixture.runtime, activityId);
  const expected = await restoreOnNewPhone(VERSION_1_EXPORT);

  await restoreText(fixture.runtime, VERSION_1_EXPORT);

  expect(dumpTables(fixture.phone)).toEqual(dumpTables(expected.phone));
  expect(fixture.phone.storedValues).toEqual(expected.phone.storedValues);
});

test('a restore that fails at its last table changes nothing', async () => {
  const fixture = await setUpActivity();
  const expected = readState(fixture);
  fixture.phone.shouldFailQuery = query => query.startsWith('insert into "set_results"');

  await expect(restoreText(fixture.runtime, VERSION_1_EXPORT)).rejects.toThrow();

  publishChange(fixture.runtime);
  expect(readState(fixture)).toEqual(expected);
});

test('restoring an export with reminders asks for the notification permission', async () => {
  const { phone, runtime } = await startPhone({ notificationPermission: 'undetermined' });

  await restoreText(runtime, VERSION_1_EXPORT);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.device.getState().notificationPermission).toBe('granted');
});

test('a file over 50 MB is rejected without being read', async () => {
  const file = { sizeBytes: 50_000_001, readText: jest.fn() };

  await expect(readBackupFile(file)).rejects.toMatchObject({ problem: { cause: 'tooLarge' } });
  expect(file.readText).not.toHaveBeenCalled();
});

import { parseBackup } from '@/data/backup/parseBackup';

import { editExport, VERSION_1_EXPORT } from '../../../test/support/backup';
import { describeProblem } from './describeProblem';

function describeRejection(text) {
  try {
    parseBackup(text);
  } catch (error) {
    return describeProblem(error.problem);
  }
  throw new Error('parseBackup accepted the text');
}

/** The version 1 export with `value` at the dotted `path`. */
function replaceValue(path, value) {
  const keys = path.split('.');
  const lastKey = keys.pop();
  return editExport(content => {
    keys.reduce((parent, key) => parent[key], content)[lastKey] = value;
  });
}

test.each([
  ['an empty file', '', 'That file is cut off or damaged'],
  ['a truncated export', VERSION_1_EXPORT.slice(0, -1), 'That file is cut off or damaged'],
  ['a CSV file', 'date,reps\n2027-01-13,20', 'That is not an Emberset export'],
  ['the JSON of another app', '{"formatVersion":1}', 'That is not an Emberset export'],
  ['JSON that is not an object', 'null', 'That is not an Emberset export'],
  ['a newer format', replaceValue('formatVersion', 2), 'That export is from a newer Emberset'],
])('%s is rejected with its cause', (_name, text, title) => {
  expect(describeRejection(text).title).toBe(title);
});

describe.each([
  [
    'The export',
    '',
    [
      ['formatVersion', 0, 'has an invalid format version: 0.'],
      ['sessions', undefined, 'has no list of sessions.'],
      ['preferences.defaultRestSec', 62, 'has an invalid default rest: 62.'],
    ],
  ],
  [
    'Activity 1 (Push-ups)',
    'activities.0.',
    [
      ['baseline', 501, 'has an invalid baseline: 501.'],
      ['unit', 'miles', 'has an invalid unit: "miles".'],
      ['unit', 'seconds', 'has an invalid push-up setting: true.'],
      ['plan', null, 'has no plan.'],
      ['plan.trainingDays', [], 'has an invalid choice of training days.'],
      ['plan.trainingDays', [1, 1], 'has an invalid choice of training days.'],
      ['plan.trainingDays', [7], 'has an invalid choice of training days: 7.'],
      ['plan.currentIndex', 7, 'has an invalid position in the block: 7.'],
      ['plan.factorPercent', 151, 'has an invalid load: 151.'],
      ['plan.resumeDate', '2027-02-29', 'has an invalid end of a break: "2027-02-29".'],
      ['plan.resumeDate', '9999-12-31', 'has an invalid end of a break: "9999-12-31".'],
      ['plan.overrides.1.date', '2027-01-15', 'has an invalid list of changed days.'],
    ],
  ],
  ['Activity 3', 'activities.2.', [['name', '', 'has an invalid name: "".']]],
  [
    'Baseline 2 (2026-12-28)',
    'baselineEntries.1.',
    [
      ['value', 4, 'has an invalid value: 4.'],
      ['activityId', 'deleted', 'belongs to an activity that is not in the file.'],
    ],
  ],
  [
    'Session 1 (2026-12-28)',
    'sessions.0.',
    [
      ['newBaseline', 901, 'has an invalid new baseline: 901.'],
      ['rating', 'good', 'has an invalid rating: "good".'],
      ['sets', [], 'has an invalid list of sets.'],
    ],
  ],
  [
    'Session 2 (2026-12-30)',
    'sessions.1.',
    [
      ['id', JSON.parse(VERSION_1_EXPORT).sessions[0].id, 'has the same ID as an earlier one.'],
      ['activityId', 'deleted', 'belongs to an activity that is not in the file.'],
      ['status', 'active', 'has an invalid status: "active".'],
      ['newBaseline', 20, 'has an invalid new baseline: 20.'],
      ['startedAt', 9e15, 'has an invalid start time: 9000000000000000.'],
      ['sets.2.result.actual', 1000, 'has an invalid result in set 3: 1000.'],
      ['sets.2.result.actual', 8.5, 'has an invalid result in set 3: 8.5.'],
      ['sets.2.result.durationSec', -1, 'has an invalid duration in set 3: -1.'],
      ['sets.2.order', 1, 'has an invalid list of sets.'],
      ['sets.2', 7, 'has an invalid list of sets: 7.'],
      ['sets.4.result', null, 'has an invalid list of sets.'],
    ],
  ],
  ['Session 4', 'sessions.', [['3', 'text', 'has an invalid entry: "text".']]],
  [
    'Session 10 (2027-01-13)',
    'sessions.9.',
    [['sets.0.result', null, 'has an invalid list of sets.']],
  ],
])('%s', (record, prefix, cases) => {
  test.each(cases)('with %s set to %j %s', (path, value, message) => {
    const { reason } = describeRejection(replaceValue(prefix + path, value));

    expect(reason).toBe(`${record} ${message}`);
  });
});

test('a long value is truncated in the message', () => {
  const { reason } = describeRejection(replaceValue('activities.0.name', 'x'.repeat(5000)));

  expect(reason.length).toBeLessThan(150);
});

import { getCombinedStatus, getDayStatus } from './calendar';

const DONE = { kind: 'train', status: 'done' };
const ABANDONED = { kind: 'train', status: 'abandoned' };
const TRAIN = { kind: 'train' };

const buildDay = fields => ({
  isToday: false,
  recordedSessions: [],
  plannedSession: null,
  ...fields,
});

test.each([
  ['free', {}],
  ['planned', { plannedSession: TRAIN }],
  ['due', { plannedSession: TRAIN, isToday: true, recordedSessions: [ABANDONED] }],
  ['endedEarly', { recordedSessions: [ABANDONED] }],
  ['done', { recordedSessions: [ABANDONED, DONE] }],
  ['testDone', { recordedSessions: [DONE, { ...DONE, kind: 'test' }] }],
])('a day has the status %s', (expected, fields) => {
  expect(getDayStatus(buildDay(fields))).toBe(expected);
});

test.each([
  ['due', [{ recordedSessions: [DONE] }, { plannedSession: TRAIN, isToday: true }]],
  ['test', [{ plannedSession: TRAIN }, { plannedSession: { kind: 'test' } }]],
  ['done', [{ recordedSessions: [ABANDONED] }, { recordedSessions: [DONE] }, {}]],
  ['free', [{}, {}]],
])('several activities combine to the status %s', (expected, days) => {
  expect(getCombinedStatus(days.map(buildDay))).toBe(expected);
});

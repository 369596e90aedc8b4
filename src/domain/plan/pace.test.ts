import { calculateSecPerRep, estimateMinutes } from './pace';

test('pace is the mean of the sessions, not of their reps', () => {
  const sessions = [[{ actual: 100, durationSec: 200 }], [{ actual: 10, durationSec: 40 }]];

  expect(calculateSecPerRep(sessions)).toBe(3);
});

test.each([
  ['an interrupted set', { actual: 10, durationSec: 600 }],
  ['a typed count', { actual: 10, durationSec: 1 }],
  ['a set of no reps', { actual: 0, durationSec: 0 }],
])('pace leaves out %s', (_description, set) => {
  expect(calculateSecPerRep([[{ actual: 10, durationSec: 20 }, set]])).toBe(2);
});

test('pace is 2.5 s per rep without a measured set', () => {
  expect(calculateSecPerRep([])).toBe(2.5);
});

test.each([
  ['reps', 40, 60, 3],
  ['seconds', 40, 60, 2],
  ['reps', 1, 5, 1],
])(
  'the estimate for %s with a target of %i and a rest of %i s is %i min',
  (unit, target, restSec, expected) => {
    expect(estimateMinutes([{ target, restSec, isRecovery: false }], unit, 3)).toBe(expected);
  },
);

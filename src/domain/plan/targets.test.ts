import fc from 'fast-check';

import { buildSetTargets, sumTargets } from './targets';

const STANDARD_INPUT = {
  method: 'CLIMB',
  unit: 'reps',
  baseline: 20,
  factorPercent: 100,
  defaultRestSec: 60,
};

const listTargets = input =>
  buildSetTargets({ ...STANDARD_INPUT, ...input }).map(set => set.target);
const listRests = input => buildSetTargets({ ...STANDARD_INPUT, ...input }).map(set => set.restSec);

const inputArbitrary = fc.record({
  method: fc.constantFrom('CLIMB', 'SURGE'),
  unit: fc.constantFrom('reps', 'seconds'),
  baseline: fc.integer({ min: 1, max: 900 }),
  factorPercent: fc.integer({ min: 80, max: 150 }),
  defaultRestSec: fc.integer({ min: 3, max: 36 }).map(stepCount => stepCount * 5),
});

test.each([
  ['CLIMB', 20, 100, [12, 10, 9, 7, 5]],
  ['CLIMB', 20, 106, [13, 11, 9, 8, 5]],
  ['CLIMB', 25, 100, [15, 13, 11, 9, 7]],
  ['CLIMB', 1, 80, [1, 1, 1, 1, 1]],
  ['SURGE', 60, 100, [17, 25, 13, 34, 13, 42, 25, 13, 17]],
  ['SURGE', 45, 100, [13, 19, 10, 26, 10, 32, 19, 10, 13]],
  ['SURGE', 1, 100, [1, 1, 1, 1, 1, 1, 1, 1, 1]],
])(
  '%s at baseline %i and load %i has the targets %j',
  (method, baseline, factorPercent, expected) => {
    expect(listTargets({ method, baseline, factorPercent })).toEqual(expected);
  },
);

test.each([
  [{}, [60, 60, 60, 60, 60]],
  [{ unit: 'seconds' }, [45, 45, 45, 45, 45]],
  [{ method: 'SURGE' }, [45, 45, 20, 45, 20, 45, 45, 20, 45]],
  [{ method: 'SURGE', defaultRestSec: 90 }, [70, 70, 30, 70, 30, 70, 70, 30, 70]],
])('the rests for %j are %j', (input, expected) => {
  expect(listRests(input)).toEqual(expected);
});

test('every target is a whole number that a result can reach', () => {
  fc.assert(
    fc.property(inputArbitrary, input =>
      listTargets(input).every(target => Number.isInteger(target) && target >= 1 && target <= 999),
    ),
  );
});

test('every rest is a positive multiple of 5 s within the range of the dial', () => {
  fc.assert(
    fc.property(inputArbitrary, input =>
      listRests(input).every(restSec => restSec % 5 === 0 && restSec >= 5 && restSec <= 300),
    ),
  );
});

test('CLIMB targets never rise within a session', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const targets = listTargets({ ...input, method: 'CLIMB' });
      expect(targets).toEqual(targets.toSorted((first, second) => second - first));
    }),
  );
});

test('the sixth SURGE set is the peak', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const targets = listTargets({ ...input, method: 'SURGE' });
      expect(targets[5]).toBe(Math.max(...targets));
    }),
  );
});

test('a higher load never lowers a target', () => {
  fc.assert(
    fc.property(inputArbitrary, input => {
      const raisedTargets = listTargets({ ...input, factorPercent: input.factorPercent + 1 });
      return listTargets(input).every((target, index) => target <= raisedTargets[index]);
    }),
  );
});

test('the total is the sum of the targets', () => {
  expect(sumTargets(buildSetTargets(STANDARD_INPUT))).toBe(43);
});

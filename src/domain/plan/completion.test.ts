import fc from 'fast-check';

import { buildPlan } from '../../../test/support/plans';
import { applyCompletion, getEarlyDueDate } from './completion';

const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const TEST_SETTINGS = { currentIndex: 6, factorPercent: 118 };

const completeWith = (plan, outcome) =>
  applyCompletion(plan, { sessionDate: WEDNESDAY, outcome, dayOffDate: null });

test.each([
  ['easy', 106],
  ['good', 103],
  ['hard', 98],
])('a rating of %s sets the load to %i', (rating, factorPercent) => {
  expect(completeWith(buildPlan(), { type: 'rated', rating }).settings).toMatchObject({
    factorPercent,
    currentIndex: 1,
  });
});

test('no sequence of ratings takes the load outside 80 to 150', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('easy', 'hard', 'hard', 'hard'), { maxLength: 60, size: 'max' }),
      ratings => {
        const plan = ratings.reduce(
          (current, rating) => completeWith(current, { type: 'rated', rating }),
          buildPlan(),
        );
        return plan.settings.factorPercent >= 80 && plan.settings.factorPercent <= 150;
      },
    ),
  );
});

test.each([
  [
    { type: 'baselineMeasured', source: 'test', baseline: 25 },
    25,
    { currentIndex: 0, blockNumber: 2, factorPercent: 100 },
  ],
  [
    { type: 'baselineMeasured', source: 'max', baseline: 25 },
    25,
    { currentIndex: 0, blockNumber: 1, factorPercent: 100 },
  ],
  [{ type: 'testWaived' }, 20, { currentIndex: 0, blockNumber: 2, factorPercent: 118 }],
  [{ type: 'planKept' }, 20, { currentIndex: 6, blockNumber: 1, factorPercent: 118 }],
])('the outcome %j leaves baseline %i and %j', (outcome, baseline, settings) => {
  expect(completeWith(buildPlan({ settings: TEST_SETTINGS }), outcome)).toMatchObject({
    activity: { baseline },
    settings,
  });
});

test('completing a session ends a break', () => {
  const plan = buildPlan({ settings: { resumeDate: '2027-02-01' } });

  expect(completeWith(plan, { type: 'rated', rating: 'good' }).settings.resumeDate).toBeNull();
});

describe('getEarlyDueDate', () => {
  test('is the next training date for a session on a rest day', () => {
    expect(getEarlyDueDate(buildPlan(), THURSDAY, THURSDAY)).toBe('2027-01-15');
  });

  test('is null for a session on its due date', () => {
    expect(getEarlyDueDate(buildPlan(), WEDNESDAY, WEDNESDAY)).toBeNull();
  });

  test('is null on the days after the session', () => {
    expect(getEarlyDueDate(buildPlan(), '2027-01-15', THURSDAY)).toBeNull();
  });

  test('is null during a break, which the session ends', () => {
    expect(
      getEarlyDueDate(buildPlan({ settings: { resumeDate: '2027-02-01' } }), THURSDAY, THURSDAY),
    ).toBeNull();
  });
});

import fc from 'fast-check';

import { buildSessionState, runSteps } from '../../../test/support/sessionState';
import { getRemainingSec, getTickDelayMs } from './state';

const actionArbitrary = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'tick',
        'interrupt',
        'startSet',
        'countRep',
        'undoRep',
        'completeSet',
        'completeSet',
        'skipRest',
      ),
    }),
  },
  fc.record({ type: fc.constant('enterValue'), value: fc.integer({ min: 0, max: 999 }) }),
  fc.record({ type: fc.constant('adjustRest'), deltaSec: fc.integer({ min: -400, max: 400 }) }),
  fc.record({
    type: fc.constant('correctResult'),
    order: fc.nat(9),
    actual: fc.integer({ min: -1, max: 1000 }),
  }),
  fc.record({ type: fc.constant('rate'), rating: fc.constantFrom('easy', 'good', 'hard') }),
);

const stepArbitrary = fc
  .tuple(actionArbitrary, fc.oneof(fc.nat(1500), fc.nat(90_000), fc.nat(2_000_000)))
  .map(([action, afterMs]) => ({ ...action, afterMs }));

const initialStateArbitrary = fc
  .record({
    kind: fc.constantFrom('train', 'train', 'test', 'max'),
    unit: fc.constantFrom('reps', 'seconds'),
    method: fc.constantFrom('CLIMB', 'SURGE'),
  })
  .map(buildSessionState);

/** Calls `assertTransition(previous, next, step)` for every step of random sessions. */
function checkTransitions(assertTransition) {
  fc.assert(
    fc.property(
      initialStateArbitrary,
      fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
      (initialState, steps) => {
        let previous = initialState;
        for (const step of steps) {
          const next = runSteps(previous, [step]).state;
          assertTransition(previous, next, step);
          previous = next;
        }
      },
    ),
    { numRuns: 60 },
  );
}

test('an event completes at most one set and removes none', () => {
  checkTransitions((previous, next) =>
    expect([0, 1]).toContain(next.results.length - previous.results.length),
  );
});

test('only a correction changes a recorded result', () => {
  const listActuals = (state, count) => state.results.slice(0, count).map(result => result.actual);
  checkTransitions((previous, next, step) => {
    const count = step.type === 'correctResult' ? 0 : previous.results.length;
    expect(listActuals(next, count)).toEqual(listActuals(previous, count));
  });
});

test('a session is finished exactly when every set has a result', () => {
  checkTransitions((_previous, next) =>
    expect(next.phase.name === 'finished').toBe(next.results.length === next.targets.length),
  );
});

test('every result is a whole number from 0 to 999', () => {
  checkTransitions((_previous, next) => {
    expect(
      next.results.filter(({ actual }) => !Number.isInteger(actual) || actual < 0 || actual > 999),
    ).toEqual([]);
  });
});

test('no more than 300 s of rest ever remain', () => {
  checkTransitions((_previous, next) => expect(getRemainingSec(next)).toBeLessThanOrEqual(300));
});

test('the next tick is at most one second away', () => {
  checkTransitions((_previous, next) =>
    expect(getTickDelayMs(next, next.now) ?? 0).toBeLessThanOrEqual(1000),
  );
});

test('every phase survives being stored as JSON', () => {
  checkTransitions((_previous, next) =>
    expect(JSON.parse(JSON.stringify(next.phase))).toEqual(next.phase),
  );
});

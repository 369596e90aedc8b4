import {
  buildCountingState,
  buildSessionState,
  COUNTDOWN_STEPS,
  repeatStep,
  runSteps,
} from '../../../test/support/sessionState';
import { getCurrentValue, getRemainingSec } from './state';

const reduceSteps = (state, steps) => runSteps(state, steps).state;
const listActuals = state => state.results.map(result => result.actual);

describe('a set in reps', () => {
  test.each([
    ['the counted reps', repeatStep('countRep', 3), 3],
    ['the target when no rep was counted', [], 12],
    ['the target when the only rep was undone', ['countRep', 'undoRep'], 12],
    ['a typed 0', [{ type: 'enterValue', value: 0 }], 0],
    ['a typed 0 after "Undo rep"', [{ type: 'enterValue', value: 0 }, 'undoRep'], 0],
    ['reps added to a typed count', [{ type: 'enterValue', value: 9 }, 'countRep'], 10],
    ['at most 999', [{ type: 'enterValue', value: 999 }, 'countRep'], 999],
  ])('records %s', (_description, steps, expected) => {
    expect(listActuals(reduceSteps(buildCountingState(), [...steps, 'completeSet']))).toEqual([
      expected,
    ]);
  });

  test.each(['test', 'max'])('in a %s needs a count', kind => {
    expect(reduceSteps(buildCountingState(1, { kind }), ['completeSet']).results).toEqual([]);
  });

  test('starts early on a rep during the countdown', () => {
    expect(getCurrentValue(reduceSteps(buildSessionState(), ['startSet', 'countRep']))).toBe(1);
  });

  test('has no rest after it when it is the last', () => {
    expect(reduceSteps(buildCountingState(5), ['completeSet']).phase.name).toBe('finished');
  });
});

describe('a rest', () => {
  const restingState = reduceSteps(buildCountingState(), ['completeSet']);

  test('cannot be skipped within 500 ms of its start', () => {
    expect(reduceSteps(restingState, [{ type: 'skipRest', afterMs: 499 }]).phase.name).toBe(
      'resting',
    );
  });

  test('ignores a "Set done" that arrives as it ends', () => {
    expect(
      reduceSteps(restingState, [{ type: 'completeSet', afterMs: 60_100 }]).results,
    ).toHaveLength(1);
  });

  test('is recorded up to its deadline, however late the next event is', () => {
    expect(
      reduceSteps(restingState, [{ type: 'tick', afterMs: 600_000 }]).results[0].restTakenSec,
    ).toBe(60);
  });

  test('can be extended to at most 300 s', () => {
    expect(
      getRemainingSec(reduceSteps(restingState, [{ type: 'adjustRest', deltaSec: 500 }])),
    ).toBe(300);
  });

  test('keeps an adjustment out of the next rest', () => {
    const state = reduceSteps(restingState, [
      { type: 'adjustRest', deltaSec: 30 },
      'skipRest',
      'completeSet',
    ]);

    expect(getRemainingSec(state)).toBe(60);
  });

  test('can be skipped after the clock was set back', () => {
    expect(reduceSteps(restingState, [{ type: 'skipRest', afterMs: -3_600_000 }]).phase.name).toBe(
      'counting',
    );
  });
});

describe('a hold', () => {
  const holdingState = reduceSteps(buildSessionState({ unit: 'seconds', method: 'SURGE' }), [
    'startSet',
  ]);

  test('records the whole seconds until Stop', () => {
    expect(
      listActuals(reduceSteps(holdingState, [{ type: 'completeSet', afterMs: 21_900 }])),
    ).toEqual([21]);
  });

  test('in CLIMB is timed from the end of the countdown', () => {
    const state = reduceSteps(buildSessionState({ unit: 'seconds' }), [
      ...COUNTDOWN_STEPS,
      'tick',
      'tick',
    ]);

    expect(getCurrentValue(state)).toBe(2);
  });

  test('ends by itself at 999 s', () => {
    expect(listActuals(reduceSteps(holdingState, [{ type: 'tick', afterMs: 2_000_000 }]))).toEqual([
      999,
    ]);
  });

  test('needs confirmation after an interruption', () => {
    expect(reduceSteps(holdingState, ['interrupt', 'completeSet']).phase).toMatchObject({
      name: 'confirmingHold',
      heldSec: 2,
    });
  });

  test('waits for START again when its countdown is interrupted', () => {
    const state = reduceSteps(buildSessionState({ unit: 'seconds' }), [
      'startSet',
      'interrupt',
      { type: 'tick', afterMs: 60_000 },
    ]);

    expect(state.phase.name).toBe('ready');
  });
});

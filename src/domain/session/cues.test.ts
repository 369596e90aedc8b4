import {
  buildCountingState,
  buildSessionState,
  COUNTDOWN_STEPS,
  repeatStep,
  runSteps,
} from '../../../test/support/sessionState';

const listCues = (state, steps) => runSteps(state, steps).cues;
const buildRestingState = options =>
  runSteps(buildCountingState(1, options), ['completeSet']).state;

test.each(['reps', 'seconds'])('CLIMB in %s counts 3, 2, 1 into the first set', unit => {
  expect(listCues(buildSessionState({ unit }), COUNTDOWN_STEPS)).toEqual([
    'three',
    'two',
    'one',
    'setStart',
  ]);
});

test('CLIMB in reps counts over the last three seconds of a rest', () => {
  expect(listCues(buildRestingState(), repeatStep('tick', 60))).toEqual([
    'three',
    'two',
    'one',
    'setStart',
  ]);
});

test.each([{ method: 'SURGE' }, { unit: 'seconds' }])(
  'a rest in %j ends without the voice',
  options => {
    expect(listCues(buildRestingState(options), repeatStep('tick', 45))).toEqual(['setStart']);
  },
);

test('a voice cue that passed in the background is dropped', () => {
  expect(listCues(buildRestingState(), [{ type: 'tick', afterMs: 57_700 }])).toEqual([]);
});

test('a rest that ended in the background ends in silence', () => {
  expect(listCues(buildRestingState(), [{ type: 'tick', afterMs: 70_000 }])).toEqual([]);
});

test('the last CLIMB set marks each rep, the goal and each rep past it', () => {
  expect(listCues(buildCountingState(5), repeatStep('countRep', 7))).toEqual([
    'rep',
    'rep',
    'rep',
    'rep',
    'goal',
    'pastGoal',
    'pastGoal',
  ]);
});

test('a hold sounds once at its target', () => {
  const state = buildSessionState({ unit: 'seconds', method: 'SURGE' });

  expect(listCues(state, ['startSet', ...repeatStep('tick', 20)])).toEqual(['setStart', 'goal']);
});

test.each([
  [1, 'setDone'],
  [5, 'sessionDone'],
])('completing set %i plays %s', (setNumber, expected) => {
  expect(listCues(buildCountingState(setNumber), ['completeSet'])).toEqual([expected]);
});

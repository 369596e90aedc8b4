import { buildCountingState, runSteps } from '../../../test/support/sessionState';
import { getFireIntensity } from './fire';

const getIntensityAt = (state, value) =>
  getFireIntensity(runSteps(state, [{ type: 'enterValue', value }]).state);

test.each([
  [20, 0],
  [21, 0.2],
  [23, 0.6],
  [25, 1],
  [40, 1],
])('%i reps in a test of 20 give the intensity %d', (value, expected) => {
  expect(getIntensityAt(buildCountingState(1, { kind: 'test' }), value)).toBeCloseTo(expected);
});

test.each([
  ['an earlier CLIMB set', buildCountingState(4)],
  ['the last SURGE set', buildCountingState(9, { method: 'SURGE' })],
  ['Find Max', buildCountingState(1, { kind: 'max' })],
])('%s has no fire', (_description, state) => {
  expect(getIntensityAt(state, 100)).toBe(0);
});

import { toMeasuredBaseline, validateName } from './activity';

test.each([
  ['', 'empty'],
  ['   ', 'empty'],
  ['x', null],
  ['x'.repeat(40), null],
  ['💪'.repeat(40), null],
  ['x'.repeat(41), 'tooLong'],
])('validating the name %j gives %j', (name, expected) => {
  expect(validateName(name)).toBe(expected);
});

test.each([
  [0, 'reps', null],
  [1, 'reps', 1],
  [612, 'reps', 500],
  [4, 'seconds', null],
  [999, 'seconds', 900],
])('a measured %i %s gives the baseline %j', (result, unit, expected) => {
  expect(toMeasuredBaseline(result, unit)).toBe(expected);
});

import { parseWholeNumber } from './numbers';

const RANGE = { min: 0, max: 999 };

test.each([
  ['0', 0],
  [' 12 ', 12],
  ['007', 7],
  ['999', 999],
])('%j parses as %i', (text, expected) => {
  expect(parseWholeNumber(text, RANGE)).toBe(expected);
});

test.each(['', ' ', '1000', '-1', '1.5', '1,5', '1e2', '0x10', '12 reps'])(
  '%j is rejected',
  text => {
    expect(parseWholeNumber(text, RANGE)).toBeNull();
  },
);

import { formatAmount, formatDuration } from './formatAmount';

test('seconds are abbreviated', () => {
  expect(formatAmount(42, 'seconds')).toBe('42 s');
});

test.each([
  [0, '0:00'],
  [75, '1:15'],
  [900, '15:00'],
  [3723, '1:02:03'],
])('%i s is shown as %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

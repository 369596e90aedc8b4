import { formatTimeOfDay } from './formatTimeOfDay';

test.each([
  [0, '00:00', '12:00 AM'],
  [7 * 60 + 5, '07:05', '7:05 AM'],
  [12 * 60, '12:00', '12:00 PM'],
  [23 * 60 + 55, '23:55', '11:55 PM'],
])('minute %i is %s or %s', (minuteOfDay, expected24Hour, expected12Hour) => {
  expect(formatTimeOfDay(minuteOfDay, true)).toBe(expected24Hour);
  expect(formatTimeOfDay(minuteOfDay, false)).toBe(expected12Hour);
});

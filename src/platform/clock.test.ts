import { getCalendars } from 'expo-localization';

import { createClock } from './clock';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('maps the firstWeekday %s to %s', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(createClock().getFirstWeekday()).toBe(expected);
});

test('follows a change of the 24-hour setting', () => {
  const clock = createClock();
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  expect(clock.uses24HourClock()).toBe(false);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  expect(clock.uses24HourClock()).toBe(true);
});

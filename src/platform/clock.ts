import { getCalendars, Weekday } from 'expo-localization';

import type { Clock } from '@/services/clock';

export function createClock(): Clock {
  return {
    now: () => Date.now(),
    // expo-localization numbers the weekdays from 1 (Sunday).
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  };
}

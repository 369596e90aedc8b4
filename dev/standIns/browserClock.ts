import type { Clock } from '@/services/clock';

const OFFSET_KEY = 'emberset.clockOffsetMs';
const MONDAY = 1;

export type BrowserClock = Clock & { setTime: (timestamp: number) => void };

/** A running clock that can be moved. Its offset survives a reload. */
export function createBrowserClock(): BrowserClock {
  let offsetMs = Number(localStorage.getItem(OFFSET_KEY));
  return {
    now: () => Date.now() + offsetMs,
    getFirstWeekday: () => MONDAY,
    uses24HourClock: () => true,
    setTime: timestamp => {
      offsetMs = timestamp - Date.now();
      localStorage.setItem(OFFSET_KEY, String(offsetMs));
    },
  };
}

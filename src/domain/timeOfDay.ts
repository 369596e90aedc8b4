export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_HALF_DAY = 12 * MINUTES_PER_HOUR;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Adds `minuteCount`, which may be negative, and wraps around midnight. */
export function shiftTimeOfDay(minuteOfDay: number, minuteCount: number): number {
  return (minuteOfDay + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

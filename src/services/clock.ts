export type Clock = {
  /** Milliseconds since the Unix epoch. */
  now: () => number;
  /** The device's first day of the week; 0 is Sunday. */
  getFirstWeekday: () => number;
  uses24HourClock: () => boolean;
};

import type { ProximityReading } from '@/domain/session/repDetector';

export type ProximitySource = {
  isAvailable: () => Promise<boolean>;
  /**
   * Switches the sensor on and returns the function that switches it off. `at` is the native
   * event's monotonic timestamp in milliseconds, comparable only with other readings.
   */
  subscribe: (listener: (reading: ProximityReading) => void) => () => void;
};

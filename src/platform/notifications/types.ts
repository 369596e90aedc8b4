import type { RestLabel } from '@/services/restAlerts';

/** Timestamps are in milliseconds since the Unix epoch. */
export type Rest = { startedAt: number; endsAt: number; label: RestLabel };

/** The notification features that differ between iOS and Android. */
export type NotificationPlatform = {
  createChannels: () => Promise<void>;
  /** Starts the lock-screen countdown, or updates the one that is shown. */
  showCountdown: (rest: Rest) => Promise<void>;
  /** Also removes a countdown that an earlier process started. */
  hideCountdown: () => Promise<void>;
  canScheduleExactAlarms: () => boolean;
  openExactAlarmSettings: () => void;
};

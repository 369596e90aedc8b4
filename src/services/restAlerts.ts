export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type RestLabel = {
  /** Heading of the countdown, such as "Rest · Push-ups". */
  title: string;
  /** Heading once the rest has ended, such as "Rest is over". */
  endTitle: string;
  /** The next set, such as "Next: set 3 of 5, 10 reps". */
  body: string;
};

export type Reminder = {
  /** Delivery time in milliseconds since the Unix epoch. */
  at: number;
  title: string;
  body: string;
  /** Deep link that a tap opens. */
  url: string;
};

/** Local notifications. Calls take effect in call order, whether or not the caller awaits them. */
export type RestAlerts = {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt. No other method prompts. */
  requestPermission: () => Promise<NotificationPermission>;
  /** False only on Android, while the exact-alarm permission is not granted. */
  canScheduleExactAlarms: () => boolean;
  openExactAlarmSettings: () => void;
  /** Shows the lock-screen countdown and schedules the alert for `at`, replacing any earlier rest. */
  scheduleRestEnd: (at: number, label: RestLabel) => Promise<'scheduled' | 'denied'>;
  /** Moves the deadline to `remainingSec` (may be fractional) after the time of the call. */
  updateRest: (remainingSec: number) => Promise<void>;
  /** Removes the countdown and the alert, including those left by an earlier process. */
  cancelRest: () => Promise<void>;
  /** Replaces all pending training reminders. Does not affect the rest alert. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
};

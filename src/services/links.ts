/** Deep links from widgets and reminders, and the link out to the system settings. */
export type Links = {
  /** The deep link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports deep links opened while the app runs; returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
  openAppSettings: () => void;
};

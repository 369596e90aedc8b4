// A snapshot holds display-ready text, because a widget cannot run the app's code.
// It is JSON without null values.

export type WidgetMessage = { kind: 'message'; text: string; url: string };

export type WidgetDay = {
  initial: string;
  status: 'done' | 'today' | 'planned' | 'test' | 'free';
};

export type WidgetSession = {
  kind: 'session';
  url: string;
  activityName: string;
  /** "Today", "Tomorrow" or "Fri 15". */
  dueLabel: string;
  /** "Push-ups today". */
  headline: string;
  /** "49 reps · 7 min" or "Test · beat 20". */
  summary: string;
  /** "13 · 12 · 10 · 8 · 6". */
  setsLabel: string;
  sets: { target: number; isRecovery: boolean }[];
  isTest: boolean;
  /** "This week". */
  weekTitle: string;
  /** "1 of 3". */
  weekProgress: string;
  /** "1 of 3 this week". */
  weekSummary: string;
  /** "Test on Wed 20". */
  testLabel: string;
  week: WidgetDay[];
  accessibilityLabel: string;
};

export type WidgetContent = WidgetSession | WidgetMessage;

export type WidgetSnapshot = {
  /** One entry per local date (YYYY-MM-DD), ascending from the day it was written. */
  entries: { date: string; content: WidgetContent }[];
  /** Shown on every date after the last entry. */
  expiredContent: WidgetMessage;
};

export type Widgets = { writeSnapshot: (snapshot: WidgetSnapshot) => Promise<void> };

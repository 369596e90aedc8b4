/** Android shows the channel names in the app's notification settings. */
export const notifications = {
  restCountdownChannel: 'Rest countdown',
  restEndChannel: 'End of rest',
  remindersChannel: 'Training reminders',
} as const;

/** Android notification channels. iOS ignores a trigger's `channelId`. */
export const CHANNEL_IDS = {
  restCountdown: 'rest-countdown',
  restEnd: 'rest-end',
  reminders: 'reminders',
};

import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type { Reminder } from '@/services/restAlerts';

import { CHANNEL_IDS } from './channelIds';

const REMINDER_ID_PREFIX = 'reminder-';

export async function cancelReminders(): Promise<void> {
  const requests = await getAllScheduledNotificationsAsync();
  await Promise.all(
    requests
      .filter(({ identifier }) => identifier.startsWith(REMINDER_ID_PREFIX))
      .map(({ identifier }) => cancelScheduledNotificationAsync(identifier)),
  );
}

export async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  // iOS rejects a date trigger in the past.
  const futureReminders = reminders.filter(({ at }) => at > Date.now());
  await Promise.all(
    futureReminders.map(({ at, title, body, url }) =>
      scheduleNotificationAsync({
        identifier: `${REMINDER_ID_PREFIX}${at}`,
        content: { title, body, sound: true, data: { url } },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_IDS.reminders,
        },
      }),
    ),
  );
}

import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { CHANNEL_IDS } from './channelIds';
import type { Rest } from './types';

// A constant identifier makes each request replace the previous one, across processes too.
const REST_END_ID = 'rest-end';

export async function scheduleRestEndAlert({ endsAt, label }: Rest): Promise<void> {
  await scheduleNotificationAsync({
    identifier: REST_END_ID,
    content: { title: label.endTitle, body: label.body, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      // iOS truncates the date to whole seconds, which would deliver the alert early.
      date: Math.ceil(endsAt / 1000) * 1000,
      channelId: CHANNEL_IDS.restEnd,
    },
  });
}

/** Removes the alert, whether it is pending or delivered. */
export async function removeRestEndAlert(): Promise<void> {
  await cancelScheduledNotificationAsync(REST_END_ID);
  await dismissNotificationAsync(REST_END_ID);
}

/** In the foreground the app plays its own cue. Other notifications are presented as usual. */
export function suppressRestEndAlertInForeground(): void {
  setNotificationHandler({
    handleNotification: ({ request }) => {
      const isPresented = request.identifier !== REST_END_ID;
      return Promise.resolve({
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      });
    },
  });
}

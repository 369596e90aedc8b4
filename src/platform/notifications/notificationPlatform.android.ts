import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';

import { t } from '@/i18n/translate';
import { palettes } from '@/ui/tokens';

import { restCountdownModule } from '../../../modules/rest-countdown';
import { CHANNEL_IDS } from './channelIds';
import type { NotificationPlatform } from './types';

async function createChannels(): Promise<void> {
  await Promise.all([
    setNotificationChannelAsync(CHANNEL_IDS.restCountdown, {
      name: t('notifications.restCountdownChannel'),
      // The lock screen can hide notifications below the default importance.
      importance: AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    }),
    setNotificationChannelAsync(CHANNEL_IDS.restEnd, {
      name: t('notifications.restEndChannel'),
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      showBadge: false,
    }),
    setNotificationChannelAsync(CHANNEL_IDS.reminders, {
      name: t('notifications.remindersChannel'),
      importance: AndroidImportance.DEFAULT,
    }),
  ]);
}

export function createNotificationPlatform(): NotificationPlatform {
  return {
    createChannels,
    showCountdown: ({ endsAt, label }) =>
      restCountdownModule.showCountdown({
        channelId: CHANNEL_IDS.restCountdown,
        title: label.title,
        body: label.body,
        color: palettes.light.accent,
        endsAt,
      }),
    hideCountdown: () => restCountdownModule.hideCountdown(),
    canScheduleExactAlarms: () => restCountdownModule.canScheduleExactAlarms(),
    openExactAlarmSettings: () => restCountdownModule.openExactAlarmSettings(),
  };
}

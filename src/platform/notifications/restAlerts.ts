import type { RestAlerts } from '@/services/restAlerts';

import { getPermission, requestPermission } from './permission';
import { cancelReminders, scheduleReminders } from './reminders';
import {
  removeRestEndAlert,
  scheduleRestEndAlert,
  suppressRestEndAlertInForeground,
} from './restEndAlert';
import { createSerialQueue } from './serialQueue';
import type { NotificationPlatform, Rest } from './types';

export function createRestAlerts(platform: NotificationPlatform): RestAlerts {
  const enqueue = createSerialQueue();
  // The result of the most recent call, which the queue may not have applied yet.
  let latestRest: Rest | null = null;

  suppressRestEndAlertInForeground();
  enqueue(platform.createChannels).catch(console.warn);

  // A countdown failure is logged, not thrown: users can disable live activities, and the alert
  // works without one.
  async function clearRest(): Promise<void> {
    await platform.hideCountdown().catch(console.warn);
    await removeRestEndAlert();
  }

  async function showRest(rest: Rest): Promise<'scheduled' | 'denied'> {
    if ((await getPermission()) !== 'granted') return 'denied';
    if (rest.endsAt > Date.now()) {
      await scheduleRestEndAlert(rest);
      await platform.showCountdown(rest).catch(console.warn);
    } else {
      await clearRest();
    }
    return 'scheduled';
  }

  return {
    getPermission,
    requestPermission,
    canScheduleExactAlarms: platform.canScheduleExactAlarms,
    openExactAlarmSettings: platform.openExactAlarmSettings,

    scheduleRestEnd: (at, label) => {
      const rest = { startedAt: Date.now(), endsAt: at, label };
      latestRest = rest;
      return enqueue(async () => {
        await clearRest();
        return showRest(rest);
      });
    },

    updateRest: async remainingSec => {
      if (latestRest === null) return;
      const rest = { ...latestRest, endsAt: Date.now() + remainingSec * 1000 };
      latestRest = rest;
      await enqueue(async () => {
        // The dial calls faster than the system applies updates, so superseded ones are skipped.
        if (rest === latestRest) await showRest(rest);
      });
    },

    cancelRest: () => {
      latestRest = null;
      return enqueue(clearRest);
    },

    replaceReminders: reminders =>
      enqueue(async () => {
        await cancelReminders();
        if ((await getPermission()) === 'granted') await scheduleReminders(reminders);
      }),
  };
}

import { createLiveActivity } from 'expo-widgets';

import { RestActivity, type RestActivityProps } from '@/widgets/RestActivity.ios';
import { widgetTheme } from '@/widgets/widgetTheme';

import type { NotificationPlatform } from './types';

export function createNotificationPlatform(): NotificationPlatform {
  const activityFactory = createLiveActivity<RestActivityProps>('RestActivity', RestActivity);
  return {
    showCountdown: async rest => {
      const props = { ...rest, theme: widgetTheme };
      // A suspended app cannot end the activity, so the layout changes when it becomes stale.
      const staleDate = new Date(rest.endsAt);
      const [activity] = activityFactory.getInstances();
      if (activity) await activity.update(props, staleDate);
      else activityFactory.start(props, undefined, staleDate);
    },
    hideCountdown: async () => {
      await Promise.all(activityFactory.getInstances().map(activity => activity.end('immediate')));
    },
    // iOS has no notification channels and no exact-alarm permission.
    createChannels: () => Promise.resolve(),
    canScheduleExactAlarms: () => true,
    openExactAlarmSettings: () => {},
  };
}

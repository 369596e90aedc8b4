import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from 'expo-notifications';

import type { NotificationPermission } from '@/services/restAlerts';

export async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  // On Android 13 and later, `status` is "denied" before the first prompt, and `granted` can be
  // true while notifications are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<NotificationPermission> {
  const { status } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return status === PermissionStatus.GRANTED ? 'granted' : 'denied';
}

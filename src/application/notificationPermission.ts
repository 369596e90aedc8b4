import type { NotificationPermission } from '@/services/restAlerts';

import type { Runtime } from './runtime';

/** Shows the system prompt only while the permission is undetermined. */
export async function ensureNotificationPermission({
  restAlerts,
}: Runtime): Promise<NotificationPermission> {
  const permission = await restAlerts.getPermission();
  return permission === 'undetermined' ? restAlerts.requestPermission() : permission;
}

import { getCurrentTarget, type SessionState } from '@/domain/session/state';
import { formatAmount } from '@/i18n/formatAmount';
import { t } from '@/i18n/translate';
import type { NotificationPermission, RestLabel } from '@/services/restAlerts';

import type { Runtime } from './runtime';

export function buildRestLabel(activityName: string, state: SessionState): RestLabel {
  return {
    title: t('runner.alert.title', { name: activityName }),
    endTitle: t('runner.alert.endTitle'),
    body: t('runner.alert.body', {
      number: state.results.length + 1,
      setCount: state.targets.length,
      amount: formatAmount(getCurrentTarget(state), state.unit),
    }),
  };
}

/** Shows the system prompt only while the permission is undetermined. */
export async function ensureNotificationPermission({
  restAlerts,
}: Runtime): Promise<NotificationPermission> {
  const permission = await restAlerts.getPermission();
  return permission === 'undetermined' ? restAlerts.requestPermission() : permission;
}

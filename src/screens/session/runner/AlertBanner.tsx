import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { updatePreferences } from '@/application/preferences';
import { WriteErrorBanner } from '@/components/WriteErrorBanner';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n/translate';
import { Banner } from '@/ui/Banner';

import { useSession } from '../sessionContext';

/** Explains why the end-of-rest alert is off or may be late. */
export function AlertBanner(): ReactNode {
  const runtime = useRuntime();
  // The read model changes on return from the system settings, so the permission is read again.
  const { preferences } = useReadModel();
  const { runWrite, retryWrite } = useWrite();
  const isAlertDenied = useSession(session => session.isAlertDenied);
  const { links, restAlerts } = runtime;

  if (isAlertDenied) {
    return (
      <Banner
        icon={BellOff}
        title={t('runner.alert.denied')}
        actions={[{ label: t('common.openSettings'), onPress: links.openAppSettings }]}
      />
    );
  }
  if (preferences.hasDismissedExactAlarmOffer || restAlerts.canScheduleExactAlarms()) return null;
  if (retryWrite) return <WriteErrorBanner onRetry={retryWrite} />;
  return (
    <Banner
      icon={AlarmClock}
      title={t('runner.alert.inexact')}
      actions={[
        {
          label: t('runner.alert.dismiss'),
          onPress: () =>
            runWrite(() => updatePreferences(runtime, { hasDismissedExactAlarmOffer: true })),
        },
        { label: t('runner.alert.allowExact'), onPress: restAlerts.openExactAlarmSettings },
      ]}
    />
  );
}

import { useEffect, useState } from 'react';

import { ensureNotificationPermission } from '@/application/notificationPermission';
import { updatePreferences } from '@/application/preferences';
import { logDeviceError } from '@/application/runtime';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import type { NotificationPermission } from '@/services/restAlerts';

import { usePlanActions } from './planActions';

type ReminderSwitch = {
  /** The permission that keeps the requested reminders from being delivered, if any. */
  blockingPermission: Exclude<NotificationPermission, 'granted'> | null;
  /** Switching on asks for the permission, and a refusal leaves the preference unchanged. */
  setReminders: (isOn: boolean) => void;
};

export function useReminderSwitch(): ReminderSwitch {
  const runtime = useRuntime();
  const readModel = useReadModel();
  const { submitWrite } = usePlanActions();
  const [permission, setPermission] = useState<NotificationPermission>('granted');
  const [isRefused, setIsRefused] = useState(false);

  // The read model changes on return from the system settings, so the permission is read again.
  useEffect(() => {
    runtime.restAlerts.getPermission().then(setPermission, logDeviceError);
  }, [runtime, readModel]);

  function savePreference(reminders: boolean): void {
    setIsRefused(false);
    submitWrite(() => updatePreferences(runtime, { reminders }));
  }

  function handleAnswer(answer: NotificationPermission): void {
    setPermission(answer);
    if (answer === 'granted') savePreference(true);
    else setIsRefused(true);
  }

  const isRequested = readModel.preferences.reminders || isRefused;
  return {
    blockingPermission: isRequested && permission !== 'granted' ? permission : null,
    setReminders: isOn => {
      if (isOn) ensureNotificationPermission(runtime).then(handleAnswer, logDeviceError);
      else savePreference(false);
    },
  };
}

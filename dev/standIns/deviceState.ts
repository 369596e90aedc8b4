import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, Reminder, RestLabel } from '@/services/restAlerts';
import type { WidgetSnapshot } from '@/services/widgets';

/** The simulated phone. The preview's panel and the tests read and change it. */
export type DeviceState = {
  notificationPermission: NotificationPermission;
  /** What the user answers at the notification prompt. */
  promptAnswer: 'granted' | 'denied';
  canScheduleExactAlarms: boolean;
  isPhotoAccessGranted: boolean;
  hasProximitySensor: boolean;
  isSensorCovered: boolean;
  isSensorListening: boolean;
  isScreenKeptAwake: boolean;
  restAlert: { at: number; label: RestLabel } | null;
  reminders: Reminder[];
  widgetSnapshot: WidgetSnapshot | null;
  /** The latest deep link. A new object counts as a new tap. */
  openedLink: { url: string } | null;
  settingsOpenCount: number;
};

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(overrides: Partial<DeviceState> = {}): DeviceStore {
  return createStore<DeviceState>(() => ({
    notificationPermission: 'undetermined',
    promptAnswer: 'granted',
    canScheduleExactAlarms: true,
    isPhotoAccessGranted: true,
    hasProximitySensor: true,
    isSensorCovered: false,
    isSensorListening: false,
    isScreenKeptAwake: false,
    restAlert: null,
    reminders: [],
    widgetSnapshot: null,
    openedLink: null,
    settingsOpenCount: 0,
    ...overrides,
  }));
}

import type { AppServices } from '@/services/appServices';
import type { Clock } from '@/services/clock';
import type { Links } from '@/services/links';
import type { ProximitySource } from '@/services/proximitySource';
import type { RestAlerts } from '@/services/restAlerts';

import type { DeviceState, DeviceStore } from './deviceState';

function updateDevice(device: DeviceStore, changes: Partial<DeviceState>): Promise<void> {
  device.setState(changes);
  return Promise.resolve();
}

function openSettings(device: DeviceStore): void {
  device.setState(state => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
}

function createRestAlerts(device: DeviceStore, clock: Clock): RestAlerts {
  const isGranted = (): boolean => device.getState().notificationPermission === 'granted';
  return {
    getPermission: () => Promise.resolve(device.getState().notificationPermission),
    requestPermission: () => {
      const { notificationPermission, promptAnswer } = device.getState();
      if (notificationPermission === 'undetermined')
        device.setState({ notificationPermission: promptAnswer });
      return Promise.resolve(device.getState().notificationPermission);
    },
    canScheduleExactAlarms: () => device.getState().canScheduleExactAlarms,
    openExactAlarmSettings: () => openSettings(device),
    scheduleRestEnd: (at, label) => {
      device.setState({ restAlert: isGranted() ? { at, label } : null });
      return Promise.resolve(isGranted() ? 'scheduled' : 'denied');
    },
    updateRest: remainingSec => {
      const { restAlert } = device.getState();
      return updateDevice(device, {
        restAlert: restAlert && { ...restAlert, at: clock.now() + remainingSec * 1000 },
      });
    },
    cancelRest: () => updateDevice(device, { restAlert: null }),
    replaceReminders: reminders => updateDevice(device, { reminders }),
  };
}

function createProximitySource(device: DeviceStore, clock: Clock): ProximitySource {
  return {
    isAvailable: () => Promise.resolve(device.getState().hasProximitySensor),
    subscribe: listener => {
      device.setState({ isSensorListening: true });
      const unsubscribe = device.subscribe(({ isSensorCovered }, previous) => {
        if (isSensorCovered !== previous.isSensorCovered)
          listener({ isNear: isSensorCovered, at: clock.now() });
      });
      return () => {
        unsubscribe();
        device.setState({ isSensorListening: false });
      };
    },
  };
}

function createLinks(device: DeviceStore): Links {
  return {
    getInitialUrl: () => Promise.resolve(device.getState().openedLink?.url ?? null),
    subscribe: listener =>
      device.subscribe(({ openedLink }, previous) => {
        if (openedLink && openedLink !== previous.openedLink) listener(openedLink.url);
      }),
    openAppSettings: () => openSettings(device),
  };
}

type DeviceServices = Pick<
  AppServices,
  'restAlerts' | 'proximitySource' | 'links' | 'widgets' | 'keepAwake'
>;

/** Stand-ins that act on `device`, for the preview and the tests. */
export function createDeviceServices(device: DeviceStore, clock: Clock): DeviceServices {
  return {
    restAlerts: createRestAlerts(device, clock),
    proximitySource: createProximitySource(device, clock),
    links: createLinks(device),
    widgets: { writeSnapshot: widgetSnapshot => updateDevice(device, { widgetSnapshot }) },
    keepAwake: {
      activate: () => {
        device.setState({ isScreenKeptAwake: true });
        return () => device.setState({ isScreenKeptAwake: false });
      },
    },
  };
}

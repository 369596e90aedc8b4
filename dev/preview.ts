import type { AppServices } from '@/services/appServices';

import appConfig from '../app.json';
import { addSampleData, SAMPLE_ACTIVITIES, type SampleActivity } from './sampleData';
import { createBrowserAudio } from './standIns/browserAudio';
import { createBrowserClock } from './standIns/browserClock';
import { createBrowserSharing } from './standIns/browserSharing';
import { openBrowserStorage, type BrowserStorage } from './standIns/browserStorage';
import { createDeviceServices } from './standIns/deviceServices';
import { createDeviceStore, type DeviceStore } from './standIns/deviceState';

/** What the panel and the Playwright flows control, through `window.preview`. */
export type Preview = {
  device: DeviceStore;
  services: AppServices;
  /** Moves the clock, as if the app had spent the time in the background. */
  setTime: (timestamp: number) => void;
  /** Replaces the stored data. It shows after a reload. */
  replaceData: (activities?: SampleActivity[]) => Promise<void>;
  /** Replaces the stored data with a database file. It shows after a reload. */
  replaceDatabase: (databaseBytes: Uint8Array) => Promise<void>;
};

declare global {
  var preview: Preview | undefined;
}

export async function createPreview(): Promise<Preview> {
  const device = createDeviceStore();
  const clock = createBrowserClock();
  const storage = await openBrowserStorage();
  const services: AppServices = {
    ...createDeviceServices(device, clock),
    ...createBrowserSharing(device),
    appVersion: appConfig.expo.version,
    openDatabase: storage.openDatabase,
    keyValueStore: storage.keyValueStore,
    clock,
    createId: () => crypto.randomUUID(),
    audio: createBrowserAudio(),
    // A computer has no haptics, and a page has no splash screen.
    haptics: { trigger: () => undefined },
    hideSplashScreen: () => undefined,
  };

  async function openReplacementStorage(databaseBytes?: Uint8Array): Promise<BrowserStorage> {
    // A delayed save of the current data must not overwrite the replacement.
    await storage.saveData();
    return openBrowserStorage({ databaseBytes });
  }

  return {
    device,
    services,
    setTime: timestamp => {
      clock.setTime(timestamp);
      // react-native-web reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    replaceData: async (activities = SAMPLE_ACTIVITIES) => {
      const { saveData, ...emptyStorage } = await openReplacementStorage();
      await addSampleData({ ...services, ...emptyStorage }, activities);
      await saveData();
    },
    replaceDatabase: async databaseBytes =>
      (await openReplacementStorage(databaseBytes)).saveData(),
  };
}

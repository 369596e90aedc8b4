import { shareAsync } from 'expo-sharing';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createMMKV } from 'react-native-mmkv';

import type { AppServices } from '@/services/appServices';

import appConfig from '../../app.json';
import { createAudio } from './audio';
import { createCardCapture } from './cardCapture';
import { createClock } from './clock';
import { createId } from './createId';
import { openDatabase } from './database';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createLinks } from './links';
import { createNotificationPlatform } from './notifications/notificationPlatform';
import { createRestAlerts } from './notifications/restAlerts';
import { createPhotos } from './photos';
import { createProximitySource } from './proximitySource';
import { createWidgets } from './widgets/widgets';

export function createServices(): AppServices {
  return {
    appVersion: appConfig.expo.version,
    openDatabase,
    keyValueStore: createMMKV(),
    clock: createClock(),
    createId,
    restAlerts: createRestAlerts(createNotificationPlatform()),
    proximitySource: createProximitySource(),
    audio: createAudio(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    widgets: createWidgets(),
    cardCapture: createCardCapture(),
    sharing: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
    photos: createPhotos(),
    files: createFiles(),
    links: createLinks(),
    hideSplashScreen,
  };
}

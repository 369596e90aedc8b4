import type { Clock } from './clock';
import type { Database } from './database';
import type { Audio, Haptics, KeepAwake } from './feedback';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { ProximitySource } from './proximitySource';
import type { RestAlerts } from './restAlerts';
import type { CardCapture, Files, Photos, Sharing } from './sharing';
import type { Widgets } from './widgets';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export type AppServices = {
  appVersion: string;
  /** Opens the connection. The app sets the pragmas and runs the migrations. */
  openDatabase: () => Database;
  keyValueStore: KeyValueStore;
  clock: Clock;
  createId: () => string;
  restAlerts: RestAlerts;
  proximitySource: ProximitySource;
  audio: Audio;
  haptics: Haptics;
  keepAwake: KeepAwake;
  widgets: Widgets;
  cardCapture: CardCapture;
  sharing: Sharing;
  photos: Photos;
  files: Files;
  links: Links;
  hideSplashScreen: () => void;
};

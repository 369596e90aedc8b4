import type { ReadModel } from './readModel';
import { logDeviceError, type Runtime } from './runtime';
import { buildWidgetSnapshot } from './widgetSnapshot';

/** Rewrites what the device shows while the app is closed. */
export function syncDevice({ widgets }: Runtime, readModel: ReadModel): void {
  widgets.writeSnapshot(buildWidgetSnapshot(readModel)).catch(logDeviceError);
}

import type { ReadModel } from './readModel';
import { buildReminders } from './reminders';
import { logDeviceError, type Runtime } from './runtime';
import { buildWidgetSnapshot } from './widgetSnapshot';

/** Rewrites what the device shows while the app is closed. */
export function syncDevice({ clock, restAlerts, widgets }: Runtime, readModel: ReadModel): void {
  widgets.writeSnapshot(buildWidgetSnapshot(readModel)).catch(logDeviceError);
  restAlerts.replaceReminders(buildReminders(readModel, clock.now())).catch(logDeviceError);
}

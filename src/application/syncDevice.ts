import { findActiveSession } from '@/data/activeSession';
import type { Plan } from '@/domain/plan/plan';

import type { ReadModel } from './readModel';
import { buildReminders } from './reminders';
import { logDeviceError, type Runtime } from './runtime';
import { buildWidgetSnapshot } from './widgetSnapshot';

/** An activity whose session is running or awaits its rating needs no reminder on that date. */
function listReminderPlans({ database, plans }: ReadModel): Plan[] {
  const session = findActiveSession(database)?.session;
  return plans.map(plan =>
    plan.activity.id === session?.activityId ? { ...plan, lastCompletedDate: session.date } : plan,
  );
}

/** Rewrites what the device shows while the app is closed. */
export function syncDevice({ clock, restAlerts, widgets }: Runtime, readModel: ReadModel): void {
  const reminders = buildReminders(
    { ...readModel, plans: listReminderPlans(readModel) },
    clock.now(),
  );
  widgets.writeSnapshot(buildWidgetSnapshot(readModel)).catch(logDeviceError);
  restAlerts.replaceReminders(reminders).catch(logDeviceError);
}

import { toTimestamp } from '@/domain/localDate';
import { listDueDates } from '@/domain/plan/dueDates';
import { t } from '@/i18n/translate';
import type { Reminder } from '@/services/restAlerts';

import { buildTodayUrl } from './deepLinks';
import type { ReadModel } from './readModel';

/** iOS keeps 64 pending notifications, and the rest alert needs one of them. */
const MAX_REMINDER_COUNT = 60;

/**
 * One reminder for each date with a session, from `now` on. The text names no session number or
 * target, because a missed day shifts those while the app is closed.
 */
export function buildReminders({ plans, preferences, today }: ReadModel, now: number): Reminder[] {
  if (!preferences.reminders) return [];
  return listDueDates(plans, today, MAX_REMINDER_COUNT)
    .map(({ date, activities }) => ({
      at: toTimestamp(date, preferences.reminderMinuteOfDay),
      title: t('plan.reminder.notificationTitle'),
      body: t('plan.reminder.notificationBody', {
        names: activities.map(activity => activity.name).join(', '),
      }),
      url: buildTodayUrl(activities[0]?.id),
    }))
    .filter(reminder => reminder.at > now);
}

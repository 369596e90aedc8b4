import { readSecPerRep } from '@/data/pace';
import { listStoredPlans } from '@/data/plans';
import { readPreferences, type Preferences } from '@/data/preferences';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';
import type { AppServices } from '@/services/appServices';
import type { Database } from '@/services/database';

/**
 * What screens, reminders and widgets read. Every change replaces it with a new object, so a
 * query that is memoized on it runs again.
 */
export type ReadModel = {
  database: Database;
  today: LocalDate;
  firstWeekday: number;
  preferences: Preferences;
  /** One plan per activity, in creation order. */
  plans: Plan[];
};

export function loadReadModel(
  database: Database,
  { clock, keyValueStore }: AppServices,
): ReadModel {
  const today = toLocalDate(clock.now());
  const preferences = readPreferences(keyValueStore);
  const plans = listStoredPlans(database, today).map(plan => ({
    ...plan,
    secPerRep: readSecPerRep(keyValueStore, plan.activity.id),
    defaultRestSec: preferences.defaultRestSec,
  }));
  return { database, today, firstWeekday: clock.getFirstWeekday(), preferences, plans };
}

export function getPlan({ plans }: ReadModel, activityId: string): Plan {
  const plan = plans.find(({ activity }) => activity.id === activityId);
  if (!plan) throw new Error(`No activity has the id ${activityId}`);
  return plan;
}

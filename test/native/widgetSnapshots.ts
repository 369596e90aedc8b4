import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { buildWidgetSnapshot } from '@/application/widgetSnapshot';
import { prepareDatabase } from '@/data/prepareDatabase';
import { INITIAL_PLAN_SETTINGS } from '@/domain/plan/plan';

/** A Wednesday, which is a training day of the default plan. */
export const SNAPSHOT_DATE = '2027-01-13';
export const LONGEST_NAME = 'Single-leg Romanian deadlift hold (left)';

async function buildSnapshot(plans) {
  const { Database } = await initSqlJs();
  const database = drizzle(new Database());
  await prepareDatabase(database);
  return buildWidgetSnapshot({ database, plans, today: SNAPSHOT_DATE, firstWeekday: 1 });
}

function buildPlan(activity, settings) {
  return {
    activity: {
      id: 'activity-1',
      name: 'Push-ups',
      unit: 'reps',
      method: 'CLIMB',
      baseline: 20,
      ...activity,
    },
    settings: { ...INITIAL_PLAN_SETTINGS, ...settings },
    overrides: [],
    lastCompletedDate: null,
    secPerRep: 2.5,
    defaultRestSec: 60,
  };
}

/** Snapshots from the app's own builder, written on SNAPSHOT_DATE in a week that starts on Monday. */
export async function buildSampleSnapshots() {
  return {
    empty: await buildSnapshot([]),
    climb: await buildSnapshot([buildPlan()]),
    surge: await buildSnapshot([
      buildPlan({ name: LONGEST_NAME, unit: 'seconds', method: 'SURGE', baseline: 900 }),
    ]),
    test: await buildSnapshot([buildPlan({}, { currentIndex: INITIAL_PLAN_SETTINGS.blockLength })]),
  };
}

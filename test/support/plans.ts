import { INITIAL_PLAN_SETTINGS } from '@/domain/plan/plan';

/** A plan value for tests of pure rules: CLIMB push-ups at baseline 20 on Monday, Wednesday and Friday. */
export function buildPlan({ activity = {}, settings = {}, ...fields } = {}) {
  return {
    activity: {
      id: 'activity',
      name: 'Push-ups',
      unit: 'reps',
      method: 'CLIMB',
      pushUpSensor: false,
      baseline: 20,
      createdAt: 0,
      ...activity,
    },
    settings: { ...INITIAL_PLAN_SETTINGS, ...settings },
    overrides: [],
    lastCompletedDate: null,
    secPerRep: 2.5,
    defaultRestSec: 60,
    ...fields,
  };
}

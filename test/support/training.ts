import { createActivity, setManualBaseline } from '@/application/activities';
import { getPlan } from '@/application/readModel';
import { publishChange } from '@/application/runtime';
import {
  commitAbandonedSession,
  commitCompletedSession,
  startSession,
} from '@/application/sessionLifecycle';
import { findActiveSession } from '@/data/activeSession';

import { startPhone } from './phone';

// These prepare a phone's data through the app's operations, without rendering.

export const PUSH_UPS = {
  name: 'Push-ups',
  unit: 'reps',
  method: 'CLIMB',
  pushUpSensor: false,
  baseline: 20,
};
export const PLANK = {
  name: 'Plank',
  unit: 'seconds',
  method: 'SURGE',
  pushUpSensor: false,
  baseline: 60,
};

export function addActivity(runtime, { baseline, ...draft }) {
  const activityId = createActivity(runtime, draft);
  if (baseline !== null) setManualBaseline(runtime, activityId, baseline);
  return activityId;
}

/** A phone with one activity and a started runtime. `phoneOptions` go to `createPhone`. */
export async function setUpActivity(activity = PUSH_UPS, phoneOptions = {}) {
  const { phone, runtime } = await startPhone(phoneOptions);
  return { phone, runtime, activityId: addActivity(runtime, activity) };
}

export function readPlan(runtime, activityId) {
  return getPlan(runtime.readModelStore.getState(), activityId);
}

/** Sets the clock to a local date and time and reloads the read model. */
export function setTime(runtime, time) {
  jest.setSystemTime(new Date(time));
  publishChange(runtime);
}

/**
 * Runs the next planned session and returns its id. `actuals` default to the targets; with fewer
 * values than sets, the session is abandoned. A test's result becomes the baseline.
 */
export function performSession(
  runtime,
  activityId,
  { rating = 'good', actuals = undefined, secPerRep = 2.5 } = {},
) {
  startSession(runtime, activityId, 'planned');
  const { session } = findActiveSession(runtime.database);
  const results = (actuals ?? session.targets.map(set => set.target)).map((actual, order) => ({
    order,
    target: session.targets[order].target,
    actual,
    restTakenSec: order < session.targets.length - 1 ? session.targets[order].restSec : 0,
    durationSec: actual * secPerRep,
  }));
  const durationSec = results.reduce((sum, set) => sum + set.durationSec + set.restTakenSec, 0);
  const endedAt = session.startedAt + Math.round(durationSec * 1000);
  const active = {
    session,
    results,
    phase: { name: 'finished', startedAt: endedAt, rating: null },
  };

  if (results.length < session.targets.length) {
    commitAbandonedSession(runtime, active, endedAt);
  } else {
    const outcome =
      session.kind === 'test'
        ? { type: 'baselineMeasured', source: 'test', baseline: results[0].actual }
        : { type: 'rated', rating };
    commitCompletedSession(runtime, active, {
      sessionDate: session.date,
      outcome,
      dayOffDate: null,
    });
  }
  return session.id;
}

/** Completes the six train sessions from 30 December to 11 January, so that the test is due on 13 January. */
export function completeBlock(runtime, activityId) {
  for (const date of [
    '2026-12-30',
    '2027-01-01',
    '2027-01-04',
    '2027-01-06',
    '2027-01-08',
    '2027-01-11',
  ]) {
    setTime(runtime, `${date}T09:00`);
    performSession(runtime, activityId);
  }
  setTime(runtime, '2027-01-13T09:00');
}

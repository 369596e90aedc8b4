import fc from 'fast-check';

import { publishChange } from '@/application/runtime';
import { startSession } from '@/application/sessionLifecycle';
import { startRuntime } from '@/application/startRuntime';
import { getProposedOutcome } from '@/domain/plan/completion';
import { getNextSession } from '@/domain/plan/projection';
import { createSessionStore } from '@/stores/sessionStore';

import { createPhone, selectRows } from '../support/phone';
import { addActivity, PLANK, PUSH_UPS, readPlan } from '../support/training';
import {
  createModel,
  getModelDueDate,
  listModelTargets,
  recordModelCompletion,
  recordModelQuit,
} from './trainingModel';

const ACTIVITIES = [
  PUSH_UPS,
  PLANK,
  { ...PUSH_UPS, name: 'Pull-ups', method: 'SURGE', baseline: 12 },
];
const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kathmandu'];
const FIRST_DAY_MS = Date.parse('2027-07-01T06:30Z');
const DAY_MS = 86_400_000;
const DAY_COUNT = 366;
const SEED = 1;

/** Returns a function that gives seeded whole numbers from 0 up to, but not including, its argument. */
function createRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat(1_000_000)), { seed, numRuns: 40_000 });
  return limit => values.pop() % limit;
}

function dispatchAfter(store, delayMs, action) {
  jest.advanceTimersByTime(delayMs);
  store.getState().dispatch(action);
}

function performSet(store, actual) {
  const { unit, phase } = store.getState().state;
  if (phase.name === 'ready') dispatchAfter(store, 600, { type: 'startSet' });
  if (unit === 'reps') dispatchAfter(store, 3000, { type: 'enterValue', value: actual });
  dispatchAfter(store, unit === 'reps' ? 600 : actual * 1000, { type: 'completeSet' });
}

/** Runs one session in the app and in the model, and returns the runtime that is current afterwards. */
async function runSession({ phone, runtime: initialRuntime, activityId, model, today, getRandom }) {
  let runtime = initialRuntime;
  startSession(runtime, activityId, 'planned');
  let store = createSessionStore(runtime);
  const targets = listModelTargets(model);
  const setCount = getRandom(10) === 0 ? getRandom(targets.length) : targets.length;
  const actuals = [];

  for (const target of targets.slice(0, setCount)) {
    actuals.push(Math.max(5, target + getRandom(5) - 1));
    performSet(store, actuals.at(-1));
    if (getRandom(8) === 0) {
      actuals[actuals.length - 1] += 1;
      dispatchAfter(store, 0, {
        type: 'correctResult',
        order: actuals.length - 1,
        actual: actuals.at(-1),
      });
    }
    if (getRandom(15) === 0) {
      runtime = await startRuntime(phone.services);
      store = createSessionStore(runtime);
    }
    dispatchAfter(store, 600, { type: 'skipRest' });
  }

  if (setCount < targets.length) {
    store.getState().abandonSession(Date.now());
    recordModelQuit(model, today, actuals);
    return runtime;
  }
  const rating = ['easy', 'good', 'hard'][getRandom(3)];
  dispatchAfter(store, 600, { type: 'rate', rating });
  const { session, state, completeSession } = store.getState();
  completeSession({
    sessionDate: session.date,
    outcome: getProposedOutcome(state),
    dayOffDate: null,
  });
  recordModelCompletion(model, today, actuals, rating);
  return runtime;
}

function selectStoredHistory(phone, activityId) {
  const sessions = selectRows(
    phone,
    `select date, status, (select json_group_array(actual) from set_results where session_id = id) as actuals
     from sessions where activity_id = '${activityId}' order by started_at`,
  );
  const baselines = selectRows(
    phone,
    `select value from baseline_entries where activity_id = '${activityId}' order by created_at`,
  );
  return {
    sessions: sessions.map(row => ({ ...row, actuals: JSON.parse(row.actuals) })),
    baselines: baselines.map(row => row.value),
  };
}

test('a year of training agrees with the independent model', async () => {
  const getRandom = createRandom(SEED);
  const phone = await createPhone({ time: new Date(FIRST_DAY_MS).toISOString() });
  let runtime = await startRuntime(phone.services);
  const trackedActivities = ACTIVITIES.map(activity => ({
    activityId: addActivity(runtime, activity),
    model: createModel(activity),
  }));
  let timeZone = TIME_ZONES[0];

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += getRandom(40) === 0 ? 10 : 1) {
    if (getRandom(20) === 0) timeZone = TIME_ZONES[getRandom(TIME_ZONES.length)];
    setTimeZone(timeZone);
    jest.setSystemTime(FIRST_DAY_MS + dayIndex * DAY_MS);

    for (const { activityId, model } of trackedActivities) {
      publishChange(runtime);
      const today = new Date().toLocaleDateString('sv', { timeZone });
      const dueDate = getModelDueDate(model, today);
      const next = getNextSession(
        readPlan(runtime, activityId),
        runtime.readModelStore.getState().today,
      );
      expect([next.date, next.blockNumber, next.sets.map(set => set.target)]).toEqual([
        dueDate,
        model.block,
        listModelTargets(model),
      ]);

      const shouldTrain = dueDate === today ? getRandom(6) > 0 : getRandom(25) === 0;
      if (shouldTrain)
        runtime = await runSession({ phone, runtime, activityId, model, today, getRandom });
    }
  }

  for (const { activityId, model } of trackedActivities) {
    expect(model.block).toBeGreaterThan(8);
    expect(selectStoredHistory(phone, activityId)).toEqual({
      sessions: model.sessions,
      baselines: model.baselines,
    });
  }
});

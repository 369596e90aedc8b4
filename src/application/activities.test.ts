import { dumpTables, selectRows } from '../../test/support/phone';
import {
  completeBlock,
  performSession,
  PUSH_UPS,
  readPlan,
  setUpActivity,
} from '../../test/support/training';
import { deleteActivity, setManualBaseline, updateActivity } from './activities';
import { startSession } from './sessionLifecycle';

const listBaselineEntries = phone =>
  selectRows(phone, 'select value, source from baseline_entries order by rowid');

test('a typed baseline replaces a typed entry of the same date', async () => {
  const { phone, runtime, activityId } = await setUpActivity({ ...PUSH_UPS, baseline: 200 });

  setManualBaseline(runtime, activityId, 20);

  expect(listBaselineEntries(phone)).toEqual([{ value: 20, source: 'manual' }]);
});

test('a typed baseline keeps a measured entry of the same date', async () => {
  const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
    time: '2026-12-29T09:00',
  });
  completeBlock(runtime, activityId);
  performSession(runtime, activityId, { actuals: [25] });

  setManualBaseline(runtime, activityId, 22);

  expect(listBaselineEntries(phone).map(entry => entry.value)).toEqual([20, 25, 22]);
});

test('changing the method keeps the position in the block', async () => {
  const { runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId, { rating: 'easy' });

  updateActivity(runtime, activityId, { ...PUSH_UPS, method: 'SURGE' });

  expect(readPlan(runtime, activityId).settings).toMatchObject({
    currentIndex: 1,
    factorPercent: 106,
  });
});

test('changing the unit clears the baseline', async () => {
  const { runtime, activityId } = await setUpActivity();

  updateActivity(runtime, activityId, { ...PUSH_UPS, unit: 'seconds' });

  expect(readPlan(runtime, activityId).activity.baseline).toBeNull();
});

test('changing the unit to seconds clears the push-up flag', async () => {
  const { runtime, activityId } = await setUpActivity({ ...PUSH_UPS, pushUpSensor: true });

  updateActivity(runtime, activityId, { ...PUSH_UPS, pushUpSensor: true, unit: 'seconds' });

  expect(readPlan(runtime, activityId).activity.pushUpSensor).toBe(false);
});

test('deleting an activity leaves none of its rows', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId);

  deleteActivity(runtime, activityId);

  expect(Object.values(dumpTables(phone)).flat()).toEqual([]);
});

test('deleting an activity during a rest cancels the alert', async () => {
  const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
    notificationPermission: 'granted',
  });
  startSession(runtime, activityId, 'planned');
  await runtime.restAlerts.scheduleRestEnd(Date.now() + 60_000, {});

  deleteActivity(runtime, activityId);

  expect(phone.device.getState().restAlert).toBeNull();
});

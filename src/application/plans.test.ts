import { takeDayOff } from '@/domain/plan/overrides';

import { performSession, readPlan, setUpActivity } from '../../test/support/training';
import { deleteActivity } from './activities';
import { saveSchedules } from './plans';

test('saving the schedule of an outdated plan keeps the progress made since', async () => {
  const { runtime, activityId } = await setUpActivity();
  const outdatedPlan = takeDayOff(readPlan(runtime, activityId), '2027-01-15');
  performSession(runtime, activityId);

  saveSchedules(runtime, [outdatedPlan]);

  expect(readPlan(runtime, activityId)).toMatchObject({
    settings: { currentIndex: 1, factorPercent: 103 },
    overrides: [{ date: '2027-01-15', kind: 'skip' }],
  });
});

test('the schedule of a deleted activity is ignored', async () => {
  const { runtime, activityId } = await setUpActivity();
  const outdatedPlan = takeDayOff(readPlan(runtime, activityId), '2027-01-15');
  deleteActivity(runtime, activityId);

  saveSchedules(runtime, [outdatedPlan]);

  expect(runtime.readModelStore.getState().plans).toEqual([]);
});

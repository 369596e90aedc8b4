import { selectRows } from '../../test/support/phone';
import {
  completeBlock,
  performSession,
  readPlan,
  setUpActivity,
} from '../../test/support/training';
import { deleteSession } from './deleteSession';

test('deleting a session recomputes the pace without it', async () => {
  const { runtime, activityId } = await setUpActivity();
  performSession(runtime, activityId, { secPerRep: 2 });
  const id = performSession(runtime, activityId, { secPerRep: 4 });
  expect(readPlan(runtime, activityId).secPerRep).toBe(3);

  deleteSession(runtime, { id, activityId });

  expect(readPlan(runtime, activityId).secPerRep).toBe(2);
});

test('deleting a test rewinds neither the plan nor the baseline', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  completeBlock(runtime, activityId);
  const id = performSession(runtime, activityId, { actuals: [25] });

  deleteSession(runtime, { id, activityId });

  expect(readPlan(runtime, activityId)).toMatchObject({
    activity: { baseline: 25 },
    settings: { blockNumber: 2, currentIndex: 0 },
  });
  expect(selectRows(phone, 'select value from baseline_entries order by value')).toEqual([
    { value: 20 },
    { value: 25 },
  ]);
});

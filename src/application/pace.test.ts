import { performSession, readPlan, setTime, setUpActivity } from '../../test/support/training';

test('pace follows the last five completed train sessions', async () => {
  const { runtime, activityId } = await setUpActivity();
  for (const [index, secPerRep] of [9, 2, 2, 2, 2, 7].entries()) {
    setTime(runtime, `2027-01-${13 + index}T09:00`);
    performSession(runtime, activityId, { secPerRep });
  }

  expect(readPlan(runtime, activityId).secPerRep).toBeCloseTo(3);
});

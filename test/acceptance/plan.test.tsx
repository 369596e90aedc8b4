import { screen } from '@testing-library/react-native';

import { launchApp, lockPhone, openTab } from '../support/app';
import { selectRows } from '../support/phone';
import { getDayLabel, launchPlan, openDay } from '../support/planScreen';
import {
  finishSet,
  getPlannedSets,
  pressPrimaryButton,
  startFirstSet,
  tapReps,
} from '../support/runner';
import {
  completeBlock,
  performSession,
  PUSH_UPS,
  setTime,
  setUpActivity,
} from '../support/training';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

test('check 6: after a skipped week, the same session is next and nothing marks the missed days', async () => {
  const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
    time: '2027-01-11T09:00',
  });
  performSession(runtime, activityId);
  setTime(runtime, '2027-01-13T09:00');
  await launchApp(phone);
  const setsBefore = getPlannedSets();

  await lockPhone(WEEK_MS);

  expect(screen.getByText('Climb · Session 2 of 6')).toBeOnTheScreen();
  expect(getPlannedSets()).toEqual(setsBefore);
  await openTab('Plan');
  expect(getDayLabel('15 January')).toBe('Friday 15 January');
  expect(getDayLabel('20 January')).toBe('Wednesday 20 January, today, session 2, 44 reps');
});

test('check 7: after the sixth session, Plan marks the test, and a result of 25 becomes the baseline', async () => {
  const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
    time: '2026-12-30T08:00',
  });
  completeBlock(runtime, activityId);
  await launchPlan(phone);
  expect(screen.getByText('Test · Today')).toBeOnTheScreen();
  expect(getDayLabel('13 January')).toBe('Wednesday 13 January, today, test, beat 20 reps');

  await openDay('13 January');
  await startFirstSet('Start test');
  await tapReps(25);
  await finishSet();
  await pressPrimaryButton('Done');

  expect(selectRows(phone, 'select value, source from baseline_entries order by date')).toEqual([
    { value: 20, source: 'manual' },
    { value: 25, source: 'test' },
  ]);
  await openTab('Plan');
  expect(screen.getByText('Block 2 · 0 of 6 done')).toBeOnTheScreen();
  expect(getDayLabel('15 January')).toBe('Friday 15 January, session 1, 55 reps');
});

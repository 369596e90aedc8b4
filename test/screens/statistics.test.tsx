import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setManualBaseline } from '@/application/activities';

import { pressButton } from '../support/app';
import { CHART_WIDTH, launchStatistics, listWeekBars, tapBaselineChart } from '../support/history';
import { insertSessions } from '../support/sessionRows';
import { performSession, PUSH_UPS, setTime, setUpActivity } from '../support/training';

/** Baselines of 20 on 1 November, 22 on 3 January and 25 on 13 January. */
async function launchWithThreeBaselines() {
  const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
    time: '2026-11-01T09:00',
  });
  setTime(runtime, '2027-01-03T09:00');
  setManualBaseline(runtime, activityId, 22);
  setTime(runtime, '2027-01-13T09:00');
  setManualBaseline(runtime, activityId, 25);
  await launchStatistics(phone);
}

describe('the baseline chart', () => {
  test('shows the change since the first point', async () => {
    await launchWithThreeBaselines();

    expect(screen.getByText('+25% since November')).toBeOnTheScreen();
  });

  test('shows the value of the point nearest in time to a tap', async () => {
    await launchWithThreeBaselines();

    await tapBaselineChart(CHART_WIDTH * 0.4);
    expect(screen.getByText('20 reps · 1 Nov 2026')).toBeOnTheScreen();

    await tapBaselineChart(CHART_WIDTH * 0.8);
    expect(screen.getByText('22 reps · 3 Jan 2027')).toBeOnTheScreen();
  });

  test('announces each point that the buttons step to', async () => {
    await launchWithThreeBaselines();

    await pressButton('Earlier baseline');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '3 January 2027: 22 reps, Entered by you',
    );
  });

  test('leads to Baseline Setup when it has no point', async () => {
    const { phone } = await setUpActivity({ ...PUSH_UPS, baseline: null });
    await launchStatistics(phone);

    await pressButton('Set your baseline');

    expect(screen.getByText('Your baseline')).toBeOnTheScreen();
  });
});

describe('the weekly chart', () => {
  test('pages back as far as the first session', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    insertSessions(runtime.database, activityId, [{ date: '2026-11-29' }]);
    await launchStatistics(phone);
    expect(listWeekBars()[0]).toBe('Week of 30 November 2026: 0 reps');

    await pressButton('Earlier weeks');

    expect(listWeekBars().at(-1)).toBe('Week of 23 November 2026: 10 reps');
    expect(screen.getByRole('button', { name: 'Earlier weeks' })).toBeDisabled();
  });

  test.each([
    { firstWeekday: 6, expectedBar: 'Week of 9 January 2027: 75 reps' },
    { firstWeekday: 0, expectedBar: 'Week of 10 January 2027: 75 reps' },
    { firstWeekday: 1, expectedBar: 'Week of 11 January 2027: 25 reps' },
  ])(
    'assigns a Sunday and a Monday session to their weeks when weeks start on day $firstWeekday',
    async ({ firstWeekday, expectedBar }) => {
      const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, {
        firstWeekday,
        time: '2027-01-10T09:00',
      });
      performSession(runtime, activityId, { actuals: [10, 10, 10, 10, 10] });
      setTime(runtime, '2027-01-11T09:00');
      performSession(runtime, activityId, { actuals: [5, 5, 5, 5, 5] });

      await launchStatistics(phone);

      expect(listWeekBars().at(-1)).toBe(expectedBar);
    },
  );
});

test('the totals show the best set, the session count and the volume', async () => {
  const { phone, runtime, activityId } = await setUpActivity();
  insertSessions(runtime.database, activityId, [
    { date: '2026-06-01', total: 700, bestSet: 180 },
    { date: '2026-06-03', total: 600, bestSet: 150 },
  ]);
  await launchStatistics(phone);

  expect(screen.root).toHaveTextContent(/180best set2sessions1,300total reps/);
});

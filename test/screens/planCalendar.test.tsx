import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as sessionQueries from '@/data/sessions';

import { advanceTime, chooseOption, INCLUDE_HIDDEN, openTab, pressButton } from '../support/app';
import { getDayLabel, launchPlan, openDay, setUpPlan } from '../support/planScreen';
import { getPlannedSets } from '../support/runner';
import { TIME_ZONES } from '../support/schedules';
import {
  addActivity,
  performSession,
  PLANK,
  PUSH_UPS,
  setTime,
  setUpActivity,
} from '../support/training';

const listDayLabels = () =>
  screen.getAllByRole('button', { name: /^\w+day \d/ }).map(day => day.props.accessibilityLabel);

const findIndexes = (days, isMatch) => days.flatMap((day, index) => (isMatch(day) ? index : []));

async function swipeMonth(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, translationX },
    ]),
  );
}

describe('the month', () => {
  test('labels each day with what is planned', async () => {
    await setUpPlan();

    expect([13, 14, 15, 27, 29].map(day => getDayLabel(`${day} January`))).toEqual([
      'Wednesday 13 January, today, session 1, 43 reps',
      'Thursday 14 January',
      'Friday 15 January, session 2, 44 reps, forecast',
      'Wednesday 27 January, test, beat 20 reps',
      'Friday 29 January, block 2, after the test',
    ]);
  });

  test('changes by arrow and returns to today', async () => {
    await setUpPlan();

    await pressButton('Previous month');
    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    await pressButton('Back to today');
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test.each([
    [-120, 'February 2027'],
    [120, 'December 2026'],
    [-20, 'January 2027'],
  ])('after a swipe of %i points is %s', async (translationX, expected) => {
    await setUpPlan();

    await swipeMonth(translationX);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('reads only the month that it changes to', async () => {
    const phone = await setUpPlan();
    const querySpy = jest.spyOn(sessionQueries, 'listRecordedSessions');
    phone.queries.length = 0;

    await pressButton('Previous month');

    expect(phone.queries).toHaveLength(1);
    expect(querySpy.mock.calls.map(([, , range]) => range)).toEqual([
      { firstDate: '2026-12-01', lastDate: '2026-12-31' },
    ]);
    querySpy.mockRestore();
  });

  test.each(TIME_ZONES)('shows the 29 days of February 2028 in %s', async timeZone => {
    setTimeZone(timeZone);
    await setUpPlan({ time: '2028-02-29T23:30' });

    const labels = listDayLabels();
    expect([labels.length, labels[0], labels.at(-1)]).toEqual([
      29,
      'Tuesday 1 February',
      'Tuesday 29 February, today',
    ]);
  });

  test('follows today over midnight at a month end', async () => {
    await setUpPlan({ time: '2027-01-31T23:59' });

    await advanceTime(61_000);

    expect(getDayLabel('1 February')).toBe('Monday 1 February, today, session 1, 43 reps');
  });
});

describe.each([
  [6, 'Saturday', 'SSMTWTF', [1, 2]],
  [0, 'Sunday', 'SMTWTFS', [0, 1]],
  [1, 'Monday', 'MTWTFSS', [0]],
])('with first weekday %i', (firstWeekday, weekdayName, initials, doneIndexes) => {
  test(`the grid and the toggles start on ${weekdayName}`, async () => {
    await setUpPlan({ firstWeekday });

    const headers = screen.getAllByText(/^[MTWFS]$/, INCLUDE_HIDDEN).slice(-7);
    expect(headers.map(header => header.props.children).join('')).toBe(initials);
    expect(screen.getAllByRole('switch')[0]).toHaveAccessibleName(weekdayName);
  });

  test('Plan, Today and the widget agree on a Sunday and a Monday session', async () => {
    const options = { time: '2027-01-10T09:00', firstWeekday };
    const { phone, runtime, activityId } = await setUpActivity(PUSH_UPS, options);
    performSession(runtime, activityId);
    setTime(runtime, '2027-01-11T09:00');
    performSession(runtime, activityId);
    await launchPlan(phone);

    expect(listDayLabels().filter(label => label.includes('done'))).toEqual([
      'Sunday 10 January, done, 43 reps',
      'Monday 11 January, today, done, 44 reps',
    ]);
    await openTab('Today');
    expect(screen.getByText(new RegExp(`^${doneIndexes.length} done`))).toBeOnTheScreen();
    const stripDays = screen.getAllByRole('img', { name: /^\w+day \d+ January/ });
    expect(findIndexes(stripDays, day => day.props['aria-label'].includes('done'))).toEqual(
      doneIndexes,
    );
    const { week } = phone.device.getState().widgetSnapshot.entries[0].content;
    expect(findIndexes(week, day => day.status === 'done')).toEqual(doneIndexes);
  });
});

test('the block shows its progress and what is coming up', async () => {
  await setUpPlan();

  expect(screen.getByText('Test in 14 days')).toBeOnTheScreen();
  for (const name of [
    'Session 1 · Today, Wednesday 13 January, 43 reps · 7 min, sets of 12, 10, 9, 7, 5',
    'Test, Wednesday 27 January, One all-out set. Beat 20 reps.',
    'Block 2 begins, Friday 29 January, Your test sets the targets',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

describe('the sheet of a day', () => {
  test('shows the sets and range of a forecast, and no Start', async () => {
    await setUpPlan();

    await openDay('15 January');

    expect(getPlannedSets()[1]).toBe('Set 2: 11 reps, then 60 seconds rest');
    expect(screen.getByText('43–46')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Start/ })).not.toBeOnTheScreen();
  });

  test('starts the next session early', async () => {
    await setUpPlan({ time: '2027-01-12T09:00' });

    await openDay('13 January');
    await pressButton('Start early');

    expect(screen.getByRole('button', { name: /^Set done/ })).toBeOnTheScreen();
  });

  test('shows the number to beat in the test', async () => {
    await setUpPlan();

    await openDay('27 January');

    expect(screen.root).toHaveTextContent(/20reps to beat/);
  });

  test('shows what was done in a session that ended early', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    performSession(runtime, activityId, { actuals: [12, 8] });
    setTime(runtime, '2027-01-14T09:00');
    await launchPlan(phone);

    await openDay('13 January');

    expect(screen.getByRole('img', { name: /Set 2: 8 reps, goal 10/ })).toBeOnTheScreen();
    expect(screen.getByText('Ended early · 20 reps')).toBeOnTheScreen();
  });

  test('opens the details of a completed session', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    performSession(runtime, activityId);
    await launchPlan(phone);

    await openDay('13 January');
    await pressButton('Session 1, Done · 43 reps · Good');

    expect(screen.getByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
  });

  test('opens the details of a session on a past day', async () => {
    const { phone, runtime, activityId } = await setUpActivity();
    performSession(runtime, activityId);
    setTime(runtime, '2027-01-20T09:00');
    await launchPlan(phone);

    await openDay('13 January');
    await pressButton('Session 1, Done · 43 reps · Good');

    expect(screen.getByRole('heading', { name: /Session 1 of 6/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
  });

  test('offers no training on a past day', async () => {
    await setUpPlan();

    await openDay('11 January');

    expect(screen.getByText('No session')).toBeOnTheScreen();
    expect(screen.queryByText('Train this day')).not.toBeOnTheScreen();
  });

  test('closes when a link opens Today', async () => {
    const phone = await setUpPlan();
    await openDay('14 January');

    await act(async () => phone.device.setState({ openedLink: { url: 'emberset://today' } }));
    await openTab('Plan');

    expect(screen.queryByText('Train this day')).not.toBeOnTheScreen();
  });
});

test('All names each activity on a day, and its sheet leads to each one', async () => {
  const { phone, runtime } = await setUpActivity();
  addActivity(runtime, PLANK);
  await launchPlan(phone);

  await chooseOption('All');
  expect(getDayLabel('13 January')).toBe(
    'Wednesday 13 January, today. Push-ups: session 1, 43 reps. Plank: session 1, 199 seconds',
  );
  await openDay('13 January');
  await pressButton('Plank, Session 1 · 199 s');

  expect(getPlannedSets()).toHaveLength(9);
});

test('an activity without a baseline leads to Baseline Setup', async () => {
  const { phone } = await setUpActivity({ ...PUSH_UPS, baseline: null });
  await launchPlan(phone);

  await pressButton('Set your baseline');

  expect(screen.getByRole('button', { name: 'Create my plan' })).toBeOnTheScreen();
});

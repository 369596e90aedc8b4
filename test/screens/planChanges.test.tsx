import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseOption,
  killApp,
  openTab,
  pressButton,
  toggleSwitch,
} from '../support/app';
import { failWrites } from '../support/phone';
import { getDayLabel, launchPlan, openDay, setUpPlan } from '../support/planScreen';
import { rateAndClose, runToFinish } from '../support/runner';
import { addActivity, PLANK, setUpActivity } from '../support/training';

async function takeDayOff(date) {
  await openDay(date);
  await pressButton('Take day off');
}

async function moveFridayToThursday(buttonName = 'Move') {
  await openDay('15 January');
  await pressButton(buttonName);
  await chooseOption('Thursday 14 January');
  await pressButton('Move to Thu 14 Jan');
}

async function setUpTwoActivities() {
  const { phone, runtime } = await setUpActivity();
  addActivity(runtime, PLANK);
  await launchPlan(phone);
}

describe('training days', () => {
  test('update the calendar and the test date at once', async () => {
    await setUpPlan();

    await toggleSwitch('Thursday');

    expect(getDayLabel('14 January')).toMatch('session 2');
    expect(screen.getByText('Test in 9 days')).toBeOnTheScreen();
  });

  test('keep the last day on and say why', async () => {
    await setUpPlan();

    for (const weekday of ['Monday', 'Wednesday', 'Friday']) await toggleSwitch(weekday);

    expect(screen.getByRole('switch', { name: 'Friday' })).toBeChecked();
    expect(screen.getByText(/needs at least one training day/)).toBeOnTheScreen();
  });
});

describe('a day off', () => {
  test('shows the new test date', async () => {
    await setUpPlan();

    await takeDayOff('15 January');

    expect(getDayLabel('15 January')).toBe('Friday 15 January, day off');
    expect(screen.getByText('Test moves to Fri 29 Jan')).toBeOnTheScreen();
  });

  test('is undone from the notice', async () => {
    await setUpPlan();
    await takeDayOff('15 January');

    await pressButton('Undo');

    expect(getDayLabel('15 January')).toMatch('session 2');
  });

  test('loses its notice once a session changes the plan', async () => {
    await setUpPlan();
    await takeDayOff('15 January');

    await openDay('13 January');
    await runToFinish();
    await rateAndClose('Good');
    await openTab('Plan');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('that cannot be stored is reported and can be retried', async () => {
    const phone = await setUpPlan();
    const allowWrites = failWrites(phone);

    await takeDayOff('15 January');
    expect(getDayLabel('15 January')).toMatch('session 2');
    allowWrites();
    await pressButton('Try again');

    expect(getDayLabel('15 January')).toMatch('day off');
  });
});

test('training on a free day brings the test forward', async () => {
  await setUpPlan();

  await openDay('14 January');
  await pressButton('Train this day');

  expect(getDayLabel('14 January')).toMatch(/session 2.*added day$/);
  expect(screen.getByText('Test moves to Mon 25 Jan')).toBeOnTheScreen();
});

describe('a move', () => {
  test('changes two dates and keeps the test date', async () => {
    await setUpPlan();

    await moveFridayToThursday();

    expect(getDayLabel('14 January')).toMatch(/session 2.*moved from Friday 15 January$/);
    expect(getDayLabel('15 January')).toBe('Friday 15 January, moved to Thursday 14 January');
    expect(screen.getByText('Test stays on Wed 27 Jan')).toBeOnTheScreen();
  });

  test('is undone from its sheet after a relaunch', async () => {
    const phone = await setUpPlan();
    await moveFridayToThursday();
    killApp();
    await launchPlan(phone);

    await openDay('15 January');
    await pressButton('Undo change');

    expect(getDayLabel('14 January')).toBe('Thursday 14 January');
    expect(getDayLabel('15 January')).toMatch(/session 2, 44 reps, forecast$/);
  });

  test('without a free date offers the day off', async () => {
    await setUpPlan();
    await toggleSwitch('Thursday');

    await openDay('14 January');
    await pressButton('Move');

    expect(screen.getByText('No free day nearby')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take day off' })).toBeOnTheScreen();
  });

  test('is withdrawn when its date passes at midnight', async () => {
    await setUpPlan({ time: '2027-01-13T23:59' });
    await openDay('13 January');
    await pressButton('Move');

    await advanceTime(61_000);

    expect(screen.getByText('No session')).toBeOnTheScreen();
  });

  test('applies to every activity due under All', async () => {
    await setUpTwoActivities();
    await chooseOption('All');

    await moveFridayToThursday('Move all');

    expect(getDayLabel('14 January')).toMatch(/Push-ups: session 2.*Plank: session 2/);
  });
});

describe('a break', () => {
  test('previews the test date for the chosen return', async () => {
    await setUpPlan();

    await pressButton(/^Take a break/);
    await chooseOption('Monday 25 January');

    expect(screen.getByText('Test moves to Mon 8 Feb')).toBeOnTheScreen();
  });

  test('cannot end today', async () => {
    await setUpPlan();

    await pressButton(/^Take a break/);

    expect(screen.getByRole('radio', { name: 'Wednesday 13 January' })).toBeDisabled();
  });

  test('shows on Today', async () => {
    await setUpPlan();
    await pressButton(/^Take a break/);
    await pressButton('Pause until Wed 20 Jan');

    await openTab('Today');

    expect(screen.getByText('On a break until Wed 20 Jan')).toBeOnTheScreen();
  });

  test('ends from Today', async () => {
    await setUpPlan();
    await pressButton(/^Take a break/);
    await pressButton(/^Pause until/);
    await openTab('Today');

    await pressButton('End break');
    await openTab('Plan');

    expect(getDayLabel('13 January')).toMatch('session 1');
  });

  test('ends from the sheet of one of its days', async () => {
    await setUpPlan();
    await pressButton(/^Take a break/);
    await pressButton(/^Pause until/);

    await openDay('15 January');
    await pressButton('End break');

    expect(getDayLabel('15 January')).toMatch('session 2');
  });

  test.each([
    ['This one', /session 1/],
    ['All of them', /on a break$/],
  ])('with the scope "%s" sets the day of another activity', async (scope, expected) => {
    await setUpTwoActivities();

    await pressButton(/^Take a break/);
    await chooseOption(scope);
    await pressButton(/^Pause until/);
    await chooseOption('Plank');

    expect(getDayLabel('13 January')).toMatch(expected);
  });
});

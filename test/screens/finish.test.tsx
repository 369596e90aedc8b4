import { act, fireEvent, screen } from '@testing-library/react-native';

import { updatePreferences } from '@/application/preferences';

import {
  advanceTime,
  chooseOption,
  killApp,
  launchApp,
  pressButton,
  toggleSwitch,
} from '../support/app';
import { failWrites, selectRows } from '../support/phone';
import {
  LOCK_MS,
  pressPrimaryButton,
  rateAndClose,
  runToFinish,
  startFirstSet,
  submitNumber,
} from '../support/runner';
import { completeBlock, PUSH_UPS, setUpActivity } from '../support/training';

const readSettings = phone =>
  selectRows(
    phone,
    'select current_index, block_number, factor_percent, baseline from plan_settings, activities',
  )[0];

async function openFinish(activity = PUSH_UPS) {
  const { phone } = await setUpActivity(activity);
  await launchApp(phone);
  await runToFinish();
  return phone;
}

async function finishAllOutSet(result) {
  await pressPrimaryButton('Set done');
  await submitNumber('How many did you do?', String(result));
  await pressPrimaryButton('Done');
}

describe('a train session', () => {
  test('Done asks for the rating first', async () => {
    const phone = await openFinish();

    await pressPrimaryButton('Done');

    expect(screen.getByText('Choose Easy, Good or Hard first.')).toBeOnTheScreen();
    expect(readSettings(phone).current_index).toBe(0);
  });

  test('the next session follows the rating', async () => {
    await openFinish();

    await chooseOption(/^Easy/);
    expect(screen.getByText('13 · 11 · 9 · 8 · 5')).toBeOnTheScreen();

    await chooseOption(/^Hard/);
    expect(screen.getByText('12 · 10 · 9 · 7 · 5')).toBeOnTheScreen();
  });

  test('with a small baseline, it says that the sets stay the same', async () => {
    await openFinish({ ...PUSH_UPS, baseline: 2 });

    await chooseOption(/^Easy/);

    expect(screen.getByText('The sets stay the same. Load is now 106%.')).toBeOnTheScreen();
  });

  test('a double tap on Done applies one rating', async () => {
    const phone = await openFinish();
    await chooseOption(/^Easy/);
    await advanceTime(LOCK_MS);
    const doneButton = screen.getByRole('button', { name: 'Done' });

    await act(async () => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });

    expect(readSettings(phone)).toMatchObject({ current_index: 1, factor_percent: 106 });
  });

  test('any result can be corrected', async () => {
    const phone = await openFinish();

    await pressButton(/^Set 2: 10 reps/);
    await submitNumber('Correct set 2', '8');
    await rateAndClose('Good');

    expect(selectRows(phone, 'select total from sessions')).toEqual([{ total: 41 }]);
  });

  test('an unrated session reopens on Finish days later', async () => {
    const phone = await openFinish();
    killApp();
    jest.setSystemTime(new Date('2027-01-20T09:00'));

    await launchApp(phone);

    expect(screen.getByRole('heading', { name: 'Session done' })).toBeOnTheScreen();
  });

  test('a failed Done keeps the rating for the retry', async () => {
    const phone = await openFinish();
    const allowWrites = failWrites(phone);
    await rateAndClose('Easy');
    allowWrites();

    await pressButton('Try again');

    expect(readSettings(phone)).toMatchObject({ current_index: 1, factor_percent: 106 });
  });

  test('a failed write of the rating is shown', async () => {
    const phone = await openFinish();
    const allowWrites = failWrites(phone);

    await chooseOption(/^Easy/);

    expect(screen.getByText('That could not be saved')).toBeOnTheScreen();
    allowWrites();
  });

  test('no reminder fires on the day of a session that awaits Done', async () => {
    const { phone, runtime } = await setUpActivity(PUSH_UPS, { notificationPermission: 'granted' });
    updatePreferences(runtime, { reminders: true });
    await launchApp(phone);

    await runToFinish();

    expect(phone.device.getState().reminders[0].at).toBe(new Date('2027-01-15T18:00').getTime());
  });

  test('after an early session, the day on which it was due can be taken off', async () => {
    const { phone } = await setUpActivity(PUSH_UPS, { time: '2027-01-14T09:00' });
    await launchApp(phone);
    await runToFinish('Start early');

    await toggleSwitch(/^Take Fri 15 Jan off/);
    await rateAndClose('Good');

    expect(screen.getByText('Your next session is on Monday 18 January.')).toBeOnTheScreen();
  });
});

describe('a test', () => {
  async function finishTest(result) {
    const { phone, runtime, activityId } = await setUpActivity();
    completeBlock(runtime, activityId);
    await launchApp(phone);
    await startFirstSet('Start test');
    await finishAllOutSet(result);
    return phone;
  }

  test('a higher result becomes the baseline of the next block', async () => {
    const phone = await finishTest(25);

    expect(readSettings(phone)).toEqual({
      baseline: 25,
      block_number: 2,
      current_index: 0,
      factor_percent: 100,
    });
  });

  test.each([
    [
      'Use 15 reps as baseline',
      { baseline: 15, block_number: 2, current_index: 0, factor_percent: 100 },
    ],
    ['Retake next time', { baseline: 20, block_number: 1, current_index: 6, factor_percent: 118 }],
    [
      'Start the next block',
      { baseline: 20, block_number: 2, current_index: 0, factor_percent: 118 },
    ],
  ])('after a lower result, "%s" leaves %j', async (choice, expected) => {
    const phone = await finishTest(15);

    await pressButton(choice);

    expect(readSettings(phone)).toEqual(expected);
  });

  test('a declined result stays in the history but adds no baseline entry', async () => {
    const phone = await finishTest(15);

    await pressButton('Retake next time');

    expect(selectRows(phone, "select status, total from sessions where kind = 'test'")).toEqual([
      { status: 'done', total: 15 },
    ]);
    expect(selectRows(phone, 'select value from baseline_entries')).toEqual([{ value: 20 }]);
  });
});

describe('Find Max', () => {
  async function finishFindMax(result) {
    const { phone } = await setUpActivity({ ...PUSH_UPS, baseline: null });
    await launchApp(phone);
    await pressButton('Set your baseline');
    await startFirstSet(/^Find Max/);
    await finishAllOutSet(result);
    return phone;
  }

  test('its result plans the first session, on the next training day', async () => {
    await finishFindMax(25);

    expect(screen.getByRole('img', { name: /^Set 1: 15 reps/ })).toBeOnTheScreen();
    expect(screen.getByText('Your next session is on Friday 15 January.')).toBeOnTheScreen();
  });

  test('a result above the range is stored as performed and caps the baseline', async () => {
    const phone = await finishFindMax(612);

    expect(selectRows(phone, 'select total, new_baseline from sessions')).toEqual([
      { total: 612, new_baseline: 500 },
    ]);
  });

  test('a result of 0 offers another try', async () => {
    const phone = await finishFindMax(0);

    await startFirstSet('Try again now');
    await finishAllOutSet(4);

    expect(readSettings(phone).baseline).toBe(4);
  });

  test('after a result of 0, a typed number plans the first session for today', async () => {
    await finishFindMax(0);

    await pressButton('Enter a number');
    await pressButton('Create my plan');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

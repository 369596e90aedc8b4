import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime, killApp, launchApp, lockPhone, pressButton } from '../support/app';
import { failWrites, selectRows } from '../support/phone';
import {
  completeSets,
  finishSet,
  getPad,
  pressPrimaryButton,
  startFirstSet,
  submitNumber,
  tapReps,
  touchPad,
} from '../support/runner';
import { PLANK, setUpActivity } from '../support/training';

const HOUR_MS = 60 * 60 * 1000;

async function openFirstSet() {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await startFirstSet();
  return phone;
}

async function startFirstHold() {
  const { phone } = await setUpActivity(PLANK);
  await launchApp(phone);
  await pressButton('Start');
  await pressPrimaryButton('START');
  return phone;
}

const listActuals = phone =>
  selectRows(phone, 'select actual from set_results').map(row => row.actual);
const listHostElements = () =>
  screen.UNSAFE_root.findAll(element => typeof element.type === 'string');

/** The labels of the controls and headings that `action` renders again. */
async function listRenderedControls(action) {
  const previousProps = new Set(listHostElements().map(element => element.props));
  await action();
  return listHostElements()
    .filter(element => !previousProps.has(element.props) && element.props.role)
    .map(element => element.props['aria-label'] ?? element.props.role);
}

describe('counting', () => {
  test('a rep sounds, vibrates and renders before anything is written', async () => {
    const phone = await openFirstSet();
    phone.queries.length = 0;

    touchPad();

    expect([phone.playedCues.at(-1), phone.triggeredHaptics.at(-1)]).toEqual(['rep', 'light']);
    expect(within(getPad()).getByText('1')).toBeOnTheScreen();
    expect(phone.queries).toEqual([]);
  });

  test('a rep renders no control but the pad', async () => {
    await openFirstSet();
    await tapReps(1);

    expect(await listRenderedControls(() => tapReps(1))).toEqual(['Count a rep, 2 of 12']);
  });

  test('a tick of a hold renders no control but the timer', async () => {
    await startFirstHold();

    expect(await listRenderedControls(() => advanceTime(1000))).toEqual(['timer']);
  });

  test.each([
    ['two fingers that land together count once', 20, 1],
    ['a tap beside a resting finger counts', 400, 2],
  ])('%s', async (_description, delayMs, count) => {
    await openFirstSet();

    touchPad();
    await advanceTime(delayMs);
    touchPad(2);

    expect(getPad()).toHaveAccessibleName(`Count a rep, ${count} of 12`);
  });

  test('a screen reader counts by activating the pad', async () => {
    await openFirstSet();

    fireEvent(getPad(), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(getPad()).toHaveAccessibleName('Count a rep, 1 of 12');
  });

  test('"Undo rep" subtracts one', async () => {
    await openFirstSet();
    await tapReps(3);

    await pressButton('Undo rep');

    expect(getPad()).toHaveAccessibleName('Count a rep, 2 of 12');
  });

  test('with no rep counted, the button names the target that it records', async () => {
    const phone = await openFirstSet();

    await pressPrimaryButton('Set done · 12');

    expect(listActuals(phone)).toEqual([12]);
  });

  test('a double tap on "Set done" records one set and keeps the rest', async () => {
    const phone = await openFirstSet();

    await finishSet();
    await advanceTime(150);
    await pressButton('Skip rest');

    expect(listActuals(phone)).toEqual([12]);
    expect(screen.getByRole('adjustable', { name: 'Rest time' })).toBeOnTheScreen();
  });

  test('a typed count replaces the counted reps', async () => {
    await openFirstSet();
    await pressButton('Enter count');

    await submitNumber('How many did you do?', '14');

    expect(getPad()).toHaveAccessibleName('Count a rep, 14 of 12');
  });

  test.each(['1000', '2.5', ''])('the typed count %j gets a message and is kept', async text => {
    await openFirstSet();
    await pressButton('Enter count');

    await submitNumber('How many did you do?', text);

    expect(screen.getByText('Enter a whole number from 0 to 999.')).toBeOnTheScreen();
    expect(screen.getByLabelText('How many did you do?')).toHaveDisplayValue(text);
  });
});

describe('holds', () => {
  test('after the app was in the background, Stop asks for the time', async () => {
    const phone = await startFirstHold();
    await lockPhone(120_000);

    await pressButton('Stop');
    await pressButton('Change time');
    await submitNumber('How long did you hold?', '20');
    await pressPrimaryButton('Confirm time');

    expect(listActuals(phone)).toEqual([20]);
  });

  test('a hold continues after a relaunch', async () => {
    const phone = await startFirstHold();
    killApp();
    jest.setSystemTime(Date.now() + 8000);

    await launchApp(phone);

    expect(screen.getByRole('timer')).toHaveTextContent(/^0:08/);
  });

  test('the screen stays on during a 90 s Find Max, and no longer', async () => {
    const { phone } = await setUpActivity({ ...PLANK, baseline: null });
    await launchApp(phone);
    await pressButton('Set your baseline');
    await pressButton(/^Find Max/);
    await pressPrimaryButton('START');

    await advanceTime(90_000);
    expect(phone.device.getState().isScreenKeptAwake).toBe(true);

    await pressButton('Stop');
    expect(phone.device.getState().isScreenKeptAwake).toBe(false);
  });
});

describe('leaving', () => {
  async function quitSession() {
    await pressButton('Quit session');
    await pressButton('Quit');
  }

  test('the back swipe in set 2 asks first and loses nothing', async () => {
    await openFirstSet();
    await completeSets(1);
    await tapReps(4);

    const nativeScreen = listHostElements().findLast(
      element => element.props.onNativeDismissCancelled,
    );
    await act(async () =>
      nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
    );
    await pressButton('Keep going');

    expect(getPad()).toHaveAccessibleName('Count a rep, 4 of 10');
  });

  test('the quit dialog hides the runner from screen readers', async () => {
    await openFirstSet();

    await pressButton('Quit session');

    expect(
      screen
        .getAllByRole('button')
        .map(button => button.props['aria-label'] ?? button.props.accessibilityLabel),
    ).toEqual(['Quit', 'Keep going']);
  });

  test('quitting keeps the finished sets and leaves the plan as it was', async () => {
    const phone = await openFirstSet();
    await completeSets(2);

    await quitSession();

    expect(selectRows(phone, 'select status, total from sessions')).toEqual([
      { status: 'abandoned', total: 22 },
    ]);
    expect(screen.getByText('Climb · Session 1 of 6')).toBeOnTheScreen();
  });

  test('quitting before the first set is done stores nothing', async () => {
    const phone = await openFirstSet();
    await tapReps(2);

    await quitSession();

    expect(selectRows(phone, 'select * from sessions')).toEqual([]);
  });

  test('a kill in set 3 at 4 reps relaunches in set 3 at 4 reps', async () => {
    const phone = await openFirstSet();
    await completeSets(2);
    await tapReps(4);

    killApp();
    await launchApp(phone);

    expect(screen.getByText('Set 3 of 5')).toBeOnTheScreen();
    expect(getPad()).toHaveAccessibleName('Count a rep, 4 of 9');
  });

  test('a relaunch after 12 h ends the session early', async () => {
    const phone = await openFirstSet();
    await completeSets(1);
    killApp();
    jest.setSystemTime(Date.now() + 12 * HOUR_MS);

    await launchApp(phone);

    expect(selectRows(phone, 'select status from sessions')).toEqual([{ status: 'abandoned' }]);
  });

  test('a return to the foreground after 12 h goes back to Today', async () => {
    await openFirstSet();
    await completeSets(1);

    await lockPhone(12 * HOUR_MS);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a widget tap leaves the running session in front', async () => {
    const phone = await openFirstSet();

    act(() => phone.device.setState({ openedLink: { url: 'emberset://today' } }));

    expect(getPad()).toBeOnTheScreen();
    expect(screen.queryByText('Quit this session?')).not.toBeOnTheScreen();
  });
});

test('a set that could not be written is kept and saved by the retry', async () => {
  const phone = await openFirstSet();
  const allowWrites = failWrites(phone);
  await finishSet();
  allowWrites();

  await pressButton('Try again');

  expect(listActuals(phone)).toEqual([12]);
  expect(screen.queryByText('That could not be saved')).not.toBeOnTheScreen();
});

test('the retry of a failed quit asks again', async () => {
  const phone = await openFirstSet();
  await completeSets(1);
  const allowWrites = failWrites(phone);
  await pressButton('Quit session');
  await pressButton('Quit');
  allowWrites();

  await pressButton('Try again');

  expect(screen.getByText('Quit this session?')).toBeOnTheScreen();
});

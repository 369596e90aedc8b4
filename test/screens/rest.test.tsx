import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  killApp,
  launchApp,
  lockPhone,
  pressButton,
  setAppState,
} from '../support/app';
import { dragDial } from '../support/dial';
import { selectRows } from '../support/phone';
import { finishSet, getPad, skipRest, startFirstSet } from '../support/runner';
import { PUSH_UPS, setUpActivity } from '../support/training';

async function openFirstRest(deviceState = {}) {
  const { phone } = await setUpActivity(PUSH_UPS, deviceState);
  await launchApp(phone);
  await startFirstSet();
  await finishSet();
  return phone;
}

const getDial = () => screen.getByRole('adjustable', { name: 'Rest time' });
const getRestAlert = phone => phone.device.getState().restAlert;

describe('the countdown', () => {
  test('locked 10 s into a 60 s rest for 30 s, 20 s remain', async () => {
    await openFirstRest();
    await advanceTime(10_000);

    await lockPhone(30_000);

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  test('the voice counts into the next set, which starts by itself', async () => {
    const phone = await openFirstRest();
    phone.playedCues.length = 0;

    await advanceTime(60_000);

    expect(phone.playedCues).toEqual(['three', 'two', 'one', 'setStart']);
    expect(getPad()).toHaveAccessibleName('Count a rep, 0 of 10');
  });

  test('after the rest ended on the lock screen, the next set is ready and no voice plays', async () => {
    const phone = await openFirstRest();
    phone.playedCues.length = 0;

    await lockPhone(90_000);

    expect(getPad()).toHaveAccessibleName('Count a rep, 0 of 10');
    expect(phone.playedCues).toEqual([]);
  });

  test('three screen-reader increments add 15 s', async () => {
    await openFirstRest();

    for (let index = 0; index < 3; index += 1) {
      fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }

    expect(getDial()).toHaveAccessibilityValue({ text: '75 seconds left' });
  });

  test('dragging the dial past 0 advances once and leaves no alert', async () => {
    const phone = await openFirstRest();

    await act(async () => dragDial(-450));

    expect(screen.getByText('Set 2 of 5')).toBeOnTheScreen();
    expect(getRestAlert(phone)).toBeNull();
  });

  test('the last result can be corrected', async () => {
    const phone = await openFirstRest();

    await pressButton('Decrease set 1');

    expect(selectRows(phone, 'select total from sessions')).toEqual([{ total: 11 }]);
  });
});

describe('the alert', () => {
  test('is scheduled for the deadline and names the next set', async () => {
    const phone = await openFirstRest();

    expect(getRestAlert(phone)).toEqual({
      at: Date.now() + 60_000,
      label: {
        title: 'Rest · Push-ups',
        endTitle: 'Rest is over',
        body: 'Next: set 2 of 5, 10 reps',
      },
    });
  });

  test('follows the dial', async () => {
    const phone = await openFirstRest();

    await pressButton('Remove 5 seconds');

    expect(getRestAlert(phone).at).toBe(Date.now() + 55_000);
  });

  test('stays scheduled when JavaScript keeps running in the background past the deadline', async () => {
    const phone = await openFirstRest();

    await setAppState('background');
    await advanceTime(70_000);

    expect(getRestAlert(phone)).not.toBeNull();
  });

  test('is cancelled by "Skip rest"', async () => {
    const phone = await openFirstRest();

    await skipRest();

    expect(getRestAlert(phone)).toBeNull();
  });

  test('is cancelled by quitting', async () => {
    const phone = await openFirstRest();

    await pressButton('Quit session');
    await pressButton('Quit');

    expect(getRestAlert(phone)).toBeNull();
  });

  test('keeps its deadline after a relaunch during the rest', async () => {
    const phone = await openFirstRest();
    const { at } = getRestAlert(phone);

    killApp();
    await launchApp(phone);

    expect(getRestAlert(phone).at).toBe(at);
  });

  test('is cleared by a relaunch after the rest', async () => {
    const phone = await openFirstRest();
    killApp();
    jest.setSystemTime(Date.now() + 120_000);

    await launchApp(phone);

    expect(getRestAlert(phone)).toBeNull();
  });

  test('can fail without interrupting the session', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { phone } = await setUpActivity();
    const rejectCall = () => Promise.reject(new Error('Simulated device failure'));
    Object.assign(phone.services.restAlerts, {
      getPermission: rejectCall,
      scheduleRestEnd: rejectCall,
      cancelRest: rejectCall,
    });
    phone.services.widgets.writeSnapshot = rejectCall;
    await launchApp(phone);

    await startFirstSet();
    await finishSet();
    await skipRest();

    expect(screen.getByText('Set 2 of 5')).toBeOnTheScreen();
    warnSpy.mockRestore();
  });
});

describe('permissions', () => {
  test('the first set waits for the answer to the notification prompt', async () => {
    const { phone } = await setUpActivity();
    phone.services.restAlerts.requestPermission = () => new Promise(() => {});
    await launchApp(phone);

    await startFirstSet();

    expect(phone.playedCues).toEqual([]);
  });

  test('after a refusal, the countdown runs under a banner that links to Settings', async () => {
    const phone = await openFirstRest({ promptAnswer: 'denied' });

    await advanceTime(5000);
    await pressButton('Open Settings');

    expect(screen.getByText('The lock-screen timer is off.')).toBeOnTheScreen();
    expect(screen.getByText('0:55')).toBeOnTheScreen();
    expect(phone.device.getState().settingsOpenCount).toBe(1);
  });

  test('granting the permission in Settings schedules the alert of the current rest', async () => {
    const phone = await openFirstRest({ promptAnswer: 'denied' });

    phone.device.setState({ notificationPermission: 'granted' });
    await lockPhone(5000);

    expect(getRestAlert(phone).at).toBe(Date.now() + 55_000);
  });

  test('exact alarms are offered while they are not granted', async () => {
    const phone = await openFirstRest({ canScheduleExactAlarms: false });

    await pressButton('Allow exact alarms');

    expect(phone.device.getState().settingsOpenCount).toBe(1);
  });

  test('a dismissed offer of exact alarms does not return', async () => {
    await openFirstRest({ canScheduleExactAlarms: false });

    await pressButton('Dismiss');
    await skipRest();
    await finishSet();

    expect(screen.queryByText('Rest alerts may arrive late.')).not.toBeOnTheScreen();
  });
});

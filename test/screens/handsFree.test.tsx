import { screen } from '@testing-library/react-native';

import { updatePreferences } from '@/application/preferences';

import { advanceTime, launchApp, pressButton, toggleSwitch } from '../support/app';
import {
  coverSensor,
  finishSet,
  getPad,
  setSensorCovered,
  startFirstSet,
  tapReps,
} from '../support/runner';
import { completeBlock, PUSH_UPS, setUpActivity } from '../support/training';

const HANDS_FREE_PUSH_UPS = { ...PUSH_UPS, pushUpSensor: true };

async function openFirstSet(deviceState = {}) {
  const { phone, runtime } = await setUpActivity(HANDS_FREE_PUSH_UPS, deviceState);
  updatePreferences(runtime, { hasSeenHandsFreeGuide: true });
  await launchApp(phone);
  await startFirstSet();
  return phone;
}

test('the first use shows where to lay the phone before the countdown starts', async () => {
  const { phone } = await setUpActivity(HANDS_FREE_PUSH_UPS);
  await launchApp(phone);

  await startFirstSet();

  expect(screen.getByRole('heading', { name: 'Count hands-free' })).toBeOnTheScreen();
  expect(phone.playedCues).toEqual([]);
});

test('three taps add the three reps that the sensor missed', async () => {
  const phone = await openFirstSet();

  await coverSensor(phone, 9);
  await tapReps(3);

  expect(getPad()).toHaveAccessibleName('Count a rep, 12 of 12');
});

test('a nose on the pad counts once', async () => {
  const phone = await openFirstSet();

  setSensorCovered(phone, true);
  await tapReps(1);
  await advanceTime(200);
  setSensorCovered(phone, false);

  expect(getPad()).toHaveAccessibleName('Count a rep, 1 of 12');
});

test('a nose on the pad during the countdown counts nothing', async () => {
  const { phone, runtime } = await setUpActivity(HANDS_FREE_PUSH_UPS);
  updatePreferences(runtime, { hasSeenHandsFreeGuide: true });
  await launchApp(phone);
  await pressButton('Start');
  await advanceTime(2000);

  await tapReps(1);

  expect(getPad()).toHaveAccessibleName('Count a rep, 0 of 12');
});

test('a sensor without a near reading for 10 s brings a hint to tap', async () => {
  await openFirstSet();

  await advanceTime(10_000);

  expect(screen.getByText(/^The sensor has not seen you yet/)).toBeOnTheScreen();
});

test('the sensor is off during a rest', async () => {
  const phone = await openFirstSet();

  await finishSet();

  expect(phone.device.getState().isSensorListening).toBe(false);
});

test('the switch turns the sensor off', async () => {
  const phone = await openFirstSet();

  await toggleSwitch('Hands-free counting');

  expect(phone.device.getState().isSensorListening).toBe(false);
});

test('without a sensor, the runner has no switch', async () => {
  await openFirstSet({ hasProximitySensor: false });

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('without a sensor, the editor has no push-up switch', async () => {
  const { phone } = await setUpActivity(PUSH_UPS, { hasProximitySensor: false });
  await launchApp(phone);

  await pressButton('Edit activity');

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('in a test, sensor reps beyond the goal show as "Past goal"', async () => {
  const { phone, runtime, activityId } = await setUpActivity({
    ...HANDS_FREE_PUSH_UPS,
    baseline: 2,
  });
  updatePreferences(runtime, { hasSeenHandsFreeGuide: true });
  completeBlock(runtime, activityId);
  await launchApp(phone);
  await startFirstSet('Start test');

  await coverSensor(phone, 4);

  expect(screen.getByText('Past goal by 2')).toBeOnTheScreen();
});

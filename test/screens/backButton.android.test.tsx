import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, launchApp, pressButton } from '../support/app';
import {
  completeSets,
  getPad,
  LOCK_MS,
  runToFinish,
  startFirstSet,
  tapReps,
} from '../support/runner';
import { setUpActivity } from '../support/training';

test('Android back in set 2 asks first and loses nothing', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await startFirstSet();
  await completeSets(1);
  await tapReps(4);

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await pressButton('Keep going');

  expect(getPad()).toHaveAccessibleName('Count a rep, 4 of 10');
});

test('Android back on Finish asks for the rating', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await runToFinish();
  await advanceTime(LOCK_MS);

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByText('Choose Easy, Good or Hard first.')).toBeOnTheScreen();
});

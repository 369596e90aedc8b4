import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { launchApp, pressButton } from '../support/app';
import { getPad, passSets, startFirstSet, tapReps } from '../support/runner';
import { setUpActivity } from '../support/training';

test('Android back in set 2 asks first and loses nothing', async () => {
  const { phone } = await setUpActivity();
  await launchApp(phone);
  await startFirstSet();
  await passSets(1);
  await tapReps(4);

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await pressButton('Keep going');

  expect(getPad()).toHaveAccessibleName('Count a rep, 4 of 10');
});

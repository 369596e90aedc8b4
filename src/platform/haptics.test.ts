import * as ExpoHaptics from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['light', 'impactAsync', ['light']],
  ['heavy', 'impactAsync', ['heavy']],
  ['success', 'notificationAsync', ['success']],
])('triggers "%s" through %s', (name, functionName, expectedArguments) => {
  createHaptics().trigger(name);
  expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(...expectedArguments);
});

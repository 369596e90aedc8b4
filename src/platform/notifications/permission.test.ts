import { notificationCenter } from '../../../test/native/fakeExpoNotifications';
import { getPermission, requestPermission } from './permission';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/native/fakeExpoNotifications'),
);

test.each([
  ['iOS before the prompt', 'undetermined', 'undetermined', false, true],
  ['iOS after a refusal', 'denied', 'denied', false, false],
  ['either platform after consent', 'granted', 'granted', true, true],
  ['Android 13 before the prompt', 'undetermined', 'denied', false, true],
  ['Android 13 with notifications switched off', 'denied', 'denied', true, true],
])('reports %s as "%s"', async (_, expected, status, granted, canAskAgain) => {
  notificationCenter.permission = { status, granted, canAskAgain };
  expect(await getPermission()).toBe(expected);
});

test('reports a refused prompt as "denied" although Android allows a second prompt', async () => {
  notificationCenter.permission = { status: 'denied', granted: false, canAskAgain: true };
  expect(await requestPermission()).toBe('denied');
});

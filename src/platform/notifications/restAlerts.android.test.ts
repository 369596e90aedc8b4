import { restCountdownModule } from '../../../modules/rest-countdown';
import {
  AndroidImportance,
  listPendingRequests,
  notificationCenter,
  resetNotificationCenter,
} from '../../../test/native/fakeExpoNotifications';
import { createNotificationPlatform } from './notificationPlatform';
import { createRestAlerts } from './restAlerts';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/native/fakeExpoNotifications'),
);
jest.mock('../../../modules/rest-countdown', () => ({
  restCountdownModule: {
    showCountdown: jest.fn(async () => {}),
    hideCountdown: jest.fn(async () => {}),
    canScheduleExactAlarms: jest.fn(),
  },
}));

const LABEL = { title: 'Rest · Push-ups', endTitle: 'Rest is over', body: 'Next: set 3 of 5' };

let restAlerts;
let endsAt;

beforeEach(async () => {
  resetNotificationCenter();
  restAlerts = createRestAlerts(createNotificationPlatform());
  endsAt = Date.now() + 60_000;
  await restAlerts.scheduleRestEnd(endsAt, LABEL);
});

test('shows the countdown with the label and the deadline', () => {
  expect(restCountdownModule.showCountdown).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: LABEL.title, body: LABEL.body, endsAt }),
  );
});

test('posts the countdown on a soundless channel that the lock screen shows', () => {
  const [{ channelId }] = restCountdownModule.showCountdown.mock.lastCall;
  expect(notificationCenter.channels.get(channelId)).toMatchObject({
    name: 'Rest countdown',
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  });
});

test('posts the alert on a high-importance channel', () => {
  const [{ trigger }] = listPendingRequests();
  expect(notificationCenter.channels.get(trigger.channelId)).toMatchObject({
    name: 'End of rest',
    importance: AndroidImportance.HIGH,
  });
});

test('posts reminders on their own channel', async () => {
  await restAlerts.replaceReminders([{ at: endsAt, title: 'Push-ups', body: '', url: '' }]);
  const { trigger } = listPendingRequests().at(-1);
  expect(notificationCenter.channels.get(trigger.channelId).name).toBe('Training reminders');
});

test('hides the countdown when the rest is canceled', async () => {
  restCountdownModule.hideCountdown.mockClear();
  await restAlerts.cancelRest();
  expect(restCountdownModule.hideCountdown).toHaveBeenCalledTimes(1);
});

test('reports the current exact-alarm permission', () => {
  restCountdownModule.canScheduleExactAlarms.mockReturnValueOnce(false).mockReturnValueOnce(true);
  expect(restAlerts.canScheduleExactAlarms()).toBe(false);
  expect(restAlerts.canScheduleExactAlarms()).toBe(true);
});

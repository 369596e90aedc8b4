import {
  deliverPendingRequests,
  DENIED_PERMISSION,
  listPendingRequests,
  notificationCenter,
  resetNotificationCenter,
} from '../../../test/native/fakeExpoNotifications';
import { resetWidgetCenter, widgetCenter } from '../../../test/native/fakeExpoWidgets';
import { createNotificationPlatform } from './notificationPlatform';
import { createRestAlerts } from './restAlerts';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/native/fakeExpoNotifications'),
);
jest.mock('expo-widgets', () => jest.requireActual('../../../test/native/fakeExpoWidgets'));

const NOW = Date.parse('2027-01-13T10:00:00Z');
const LABEL = { title: 'Rest · Push-ups', endTitle: 'Rest is over', body: 'Next: set 3 of 5' };
const REMINDER = {
  at: NOW + 3_600_000,
  title: 'Push-ups',
  body: '43 reps',
  url: 'emberset://today',
};

let restAlerts;

const listDeliveryTimes = () => listPendingRequests().map(request => request.deliveryTime);
const listActivityDeadlines = () => widgetCenter.activities.map(({ props }) => props.endsAt);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetNotificationCenter();
  resetWidgetCenter();
  restAlerts = createRestAlerts(createNotificationPlatform());
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('scheduleRestEnd', () => {
  test('schedules an alert with sound for the deadline', async () => {
    expect(await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL)).toBe('scheduled');
    expect(listPendingRequests()).toMatchObject([
      {
        deliveryTime: NOW + 60_000,
        content: { title: LABEL.endTitle, body: LABEL.body, sound: true },
      },
    ]);
  });

  test('starts a live activity that becomes stale at the deadline', async () => {
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    expect(widgetCenter.activities).toMatchObject([
      {
        props: { startedAt: NOW, endsAt: NOW + 60_000, label: LABEL },
        staleDate: new Date(NOW + 60_000),
      },
    ]);
  });

  test('does not deliver the alert before a fractional deadline', async () => {
    await restAlerts.scheduleRestEnd(NOW + 400, LABEL);
    expect(listDeliveryTimes()).toEqual([NOW + 1000]);
  });

  test('replaces the previous rest', async () => {
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    await restAlerts.scheduleRestEnd(NOW + 20_000, LABEL);
    expect(listDeliveryTimes()).toEqual([NOW + 20_000]);
    expect(listActivityDeadlines()).toEqual([NOW + 20_000]);
  });

  test('schedules the alert when the live activity fails to start', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    widgetCenter.areActivitiesEnabled = false;
    expect(await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL)).toBe('scheduled');
    expect(listDeliveryTimes()).toEqual([NOW + 60_000]);
  });

  test('returns "denied" without a prompt, an alert or a countdown', async () => {
    notificationCenter.permission = { status: 'undetermined', granted: false, canAskAgain: true };
    expect(await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL)).toBe('denied');
    expect(notificationCenter.promptCount).toBe(0);
    expect(listDeliveryTimes()).toEqual([]);
    expect(listActivityDeadlines()).toEqual([]);
  });
});

describe('updateRest', () => {
  beforeEach(() => restAlerts.scheduleRestEnd(NOW + 60_000, LABEL));

  test('moves the alert, the countdown and its stale date', async () => {
    await restAlerts.updateRest(75);
    expect(listDeliveryTimes()).toEqual([NOW + 75_000]);
    expect(widgetCenter.activities).toMatchObject([
      { props: { endsAt: NOW + 75_000 }, staleDate: new Date(NOW + 75_000) },
    ]);
  });

  test('measures remainingSec from the call, not from when the queue runs it', async () => {
    const update = restAlerts.updateRest(30);
    jest.setSystemTime(NOW + 2000);
    await update;
    expect(listDeliveryTimes()).toEqual([NOW + 30_000]);
  });

  test('applies only the last update of a burst', async () => {
    notificationCenter.scheduleCount = 0;
    await Promise.all([65, 70, 75, 80].map(remainingSec => restAlerts.updateRest(remainingSec)));
    expect(notificationCenter.scheduleCount).toBe(1);
    expect(listDeliveryTimes()).toEqual([NOW + 80_000]);
  });

  test('removes the alert and the countdown at 0 seconds', async () => {
    await restAlerts.updateRest(0);
    expect(listDeliveryTimes()).toEqual([]);
    expect(listActivityDeadlines()).toEqual([]);
  });

  test('does nothing after cancelRest', async () => {
    await restAlerts.cancelRest();
    await restAlerts.updateRest(30);
    expect(listDeliveryTimes()).toEqual([]);
  });
});

describe('cancelRest', () => {
  test('takes effect after earlier calls that were not awaited', async () => {
    await Promise.all([
      restAlerts.scheduleRestEnd(NOW + 60_000, LABEL),
      restAlerts.updateRest(90),
      restAlerts.cancelRest(),
    ]);
    expect(listDeliveryTimes()).toEqual([]);
    expect(listActivityDeadlines()).toEqual([]);
  });

  test('does not cancel a rest that is scheduled after it', async () => {
    await Promise.all([restAlerts.cancelRest(), restAlerts.scheduleRestEnd(NOW + 60_000, LABEL)]);
    expect(listDeliveryTimes()).toEqual([NOW + 60_000]);
  });

  test('removes what a killed process left', async () => {
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    await createRestAlerts(createNotificationPlatform()).cancelRest();
    expect(listDeliveryTimes()).toEqual([]);
    expect(listActivityDeadlines()).toEqual([]);
  });

  test('dismisses a delivered alert', async () => {
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    deliverPendingRequests();
    await restAlerts.cancelRest();
    expect(notificationCenter.deliveredRequests.size).toBe(0);
  });

  test('removes the alert when the live activity fails to end', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    widgetCenter.activities[0].end = () => Promise.reject(new Error('Activity not found'));
    await restAlerts.cancelRest();
    expect(listDeliveryTimes()).toEqual([]);
  });

  test('keeps the reminders', async () => {
    await restAlerts.replaceReminders([REMINDER]);
    await restAlerts.cancelRest();
    expect(listDeliveryTimes()).toEqual([REMINDER.at]);
  });
});

describe('replaceReminders', () => {
  test('schedules a reminder with its deep link', async () => {
    await restAlerts.replaceReminders([REMINDER]);
    expect(listPendingRequests()).toMatchObject([
      { deliveryTime: REMINDER.at, content: { title: 'Push-ups', data: { url: REMINDER.url } } },
    ]);
  });

  test('removes the previous reminders and keeps the rest alert', async () => {
    await restAlerts.replaceReminders([REMINDER]);
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    await restAlerts.replaceReminders([{ ...REMINDER, at: NOW + 7_200_000 }]);
    expect(listDeliveryTimes()).toEqual([NOW + 60_000, NOW + 7_200_000]);
  });

  test('skips a reminder in the past', async () => {
    await restAlerts.replaceReminders([{ ...REMINDER, at: NOW - 60_000 }, REMINDER]);
    expect(listDeliveryTimes()).toEqual([REMINDER.at]);
  });

  test('schedules nothing without permission', async () => {
    notificationCenter.permission = DENIED_PERMISSION;
    await restAlerts.replaceReminders([REMINDER]);
    expect(listDeliveryTimes()).toEqual([]);
  });
});

describe('in the foreground', () => {
  const getBehavior = () =>
    notificationCenter.handler.handleNotification({ request: listPendingRequests()[0] });

  test('suppresses the rest alert', async () => {
    await restAlerts.scheduleRestEnd(NOW + 60_000, LABEL);
    expect(await getBehavior()).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
    });
  });

  test('presents a reminder', async () => {
    await restAlerts.replaceReminders([REMINDER]);
    expect(await getBehavior()).toMatchObject({ shouldShowBanner: true });
  });
});

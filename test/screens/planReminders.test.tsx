import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseOption,
  getTab,
  lockPhone,
  openTab,
  pressButton,
  toggleSwitch,
} from '../support/app';
import { getDayLabel, launchPlan, openDay, setUpPlan } from '../support/planScreen';
import { rateAndClose, runToFinish } from '../support/runner';
import { setUpActivity } from '../support/training';

const getReminderSwitch = () => screen.getByRole('switch', { name: /^Reminder/ });

async function toggleReminders() {
  await toggleSwitch(/^Reminder/);
  await advanceTime(1);
}

async function getFirstReminderTime(phone) {
  await advanceTime(1);
  return new Date(phone.device.getState().reminders[0].at);
}

async function setPermission(phone, notificationPermission) {
  phone.device.setState({ notificationPermission });
  await lockPhone(1000);
}

test('the permission is requested only when reminders are switched on', async () => {
  const phone = await setUpPlan();
  expect(phone.device.getState().notificationPermission).toBe('undetermined');

  await toggleReminders();

  expect(phone.device.getState().notificationPermission).toBe('granted');
  expect(await getFirstReminderTime(phone)).toEqual(new Date('2027-01-13T18:00'));
});

test('switching off cancels every reminder', async () => {
  const phone = await setUpPlan();
  await toggleReminders();

  await toggleReminders();

  expect(phone.device.getState().reminders).toEqual([]);
});

test('a refusal leaves the switch off and leads to the system settings', async () => {
  const phone = await setUpPlan({ promptAnswer: 'denied' });

  await toggleReminders();
  await pressButton('Open Settings');

  expect(getReminderSwitch()).not.toBeChecked();
  expect(phone.device.getState().settingsOpenCount).toBe(1);
});

test('the row says when the permission is revoked, until it is granted again', async () => {
  const phone = await setUpPlan();
  await toggleReminders();

  await setPermission(phone, 'denied');
  expect(getReminderSwitch()).toHaveAccessibleName(/notifications are off/);
  await setPermission(phone, 'granted');
  expect(getReminderSwitch()).toHaveAccessibleName(/On training days at 18:00/);
});

test('reminders that are on without a prompt so far offer the prompt', async () => {
  const phone = await setUpPlan();
  await toggleReminders();
  await setPermission(phone, 'undetermined');

  await pressButton('Allow');

  expect(phone.device.getState().notificationPermission).toBe('granted');
});

test('a new time reschedules the reminders', async () => {
  const phone = await setUpPlan();
  await toggleReminders();

  await pressButton(/^Reminder time/);
  await pressButton('One hour later');
  await pressButton('5 minutes earlier');
  await pressButton('Save');

  expect(await getFirstReminderTime(phone)).toEqual(new Date('2027-01-13T18:55'));
});

test('a 12-hour clock picks between AM and PM', async () => {
  const { phone } = await setUpActivity();
  phone.services.clock.uses24HourClock = () => false;
  await launchPlan(phone);
  await toggleReminders();

  await pressButton('Reminder time, 6:00 PM');
  await chooseOption('AM');
  await pressButton('Save');

  expect(getReminderSwitch()).toHaveAccessibleName(/at 6:00 AM$/);
});

test('after training on Monday morning, Wednesday is next on Plan, on Today and for reminders', async () => {
  const phone = await setUpPlan({ time: '2027-01-11T07:00' });
  await toggleReminders();

  await openDay('11 January');
  await runToFinish();
  await rateAndClose('Good');

  await openTab('Plan');
  expect(getDayLabel('11 January')).toBe('Monday 11 January, today, done, 43 reps');
  expect(getDayLabel('13 January')).toBe('Wednesday 13 January, session 2, 44 reps');
  await openTab('Today');
  expect(screen.getByText('Your next session is on Wednesday 13 January.')).toBeOnTheScreen();
  expect(await getFirstReminderTime(phone)).toEqual(new Date('2027-01-13T18:00'));
});

test('after travel from Berlin to New York, the reminder is at 18:00 New York time', async () => {
  const phone = await setUpPlan();
  await toggleReminders();

  setTimeZone('America/New_York');
  await lockPhone(1000);

  expect(await getFirstReminderTime(phone)).toEqual(new Date('2027-01-13T18:00-05:00'));
});

test('tapping a reminder opens Today', async () => {
  const phone = await setUpPlan();
  await toggleReminders();
  const [{ url }] = phone.device.getState().reminders;

  await act(async () => phone.device.setState({ openedLink: { url } }));

  expect(getTab('Today')).toBeSelected();
});

import { checkScreen } from '../support/checkScreen';
import {
  chooseOption,
  getControl,
  LARGEST_ACTIVITY,
  openApp,
  openTab,
  PLANK,
  pressButton,
  PUSH_UPS,
  setDevice,
  test,
  toggleSwitch,
} from '../support/preview';

const EIGHT_ACTIVITIES = [
  { ...LARGEST_ACTIVITY, dayCount: 9 },
  { ...PUSH_UPS, dayCount: 20 },
  { ...PLANK, trainingDays: [2, 3, 5], dayCount: 12 },
  { ...PUSH_UPS, name: 'Pull-ups', trainingDays: [1, 5], baseline: 8, dayCount: 30 },
  { ...PUSH_UPS, name: 'Squats', trainingDays: [1, 2, 3, 4, 5], baseline: 500, dayCount: 5 },
  { ...PUSH_UPS, name: 'Dips', trainingDays: [5], dayCount: 14 },
  { ...PLANK, name: 'Dead hang', trainingDays: [3, 5, 6] },
  { ...PUSH_UPS, name: 'Bulgarian split squats, left and right' },
];

async function openPlan(page, options = undefined) {
  await openApp(page, options);
  await openTab(page, 'Plan');
}

async function checkSheet(page, buttonName, screenName) {
  await pressButton(page, buttonName);
  await checkScreen(page, screenName);
  await pressButton(page, 'Close');
}

async function scrollToEnd(page) {
  await getControl(page, 'button', /^(Take a break|On a break)/).evaluate(row =>
    row.scrollIntoView(),
  );
}

test('the month, the list and each kind of day', async ({ page }) => {
  await openPlan(page, { activities: [{ ...PUSH_UPS, dayCount: 40 }, PLANK] });
  await checkScreen(page, 'plan');
  await checkSheet(page, /^Wednesday 13 January/, 'plan-day-next');
  await checkSheet(page, /^Friday 15 January/, 'plan-day-forecast');
  await checkSheet(page, /^\w+ \d+ January, test, beat/, 'plan-day-test');
  await checkSheet(page, /^Friday 29 January/, 'plan-day-after-test');
  await checkSheet(page, /^Monday 11 January/, 'plan-day-past');
  await checkSheet(page, 'Thursday 14 January', 'plan-day-free');
  await scrollToEnd(page);
  await checkScreen(page, 'plan-list');
});

test('a move and a break', async ({ page }) => {
  await openPlan(page);
  await pressButton(page, /^Friday 15 January/);
  await pressButton(page, 'Move');
  await checkScreen(page, 'plan-move');
  await pressButton(page, /^Move to/);
  await checkScreen(page, 'plan-moved');
  await checkSheet(page, /^Saturday 16 January/, 'plan-day-moved');
  await pressButton(page, /^Take a break/);
  await checkScreen(page, 'plan-break');
  await pressButton(page, /^Pause until/);
  await pressButton(page, 'OK');
  await checkSheet(page, /^Friday 15 January/, 'plan-day-break');
  await openTab(page, 'Today');
  await checkScreen(page, 'today-break');
});

test('reminders and the last training day', async ({ page }) => {
  await openPlan(page, { activities: [{ ...PUSH_UPS, trainingDays: [3] }] });
  await toggleSwitch(page, 'Wednesday');
  await checkScreen(page, 'plan-last-day');
  await setDevice(page, { notificationPermission: 'denied' });
  await toggleSwitch(page, /^Reminder/);
  await scrollToEnd(page);
  await checkScreen(page, 'plan-reminder-denied');
  await setDevice(page, { notificationPermission: 'granted' });
  await toggleSwitch(page, /^Reminder/);
  await checkSheet(page, /^Reminder time/, 'plan-reminder-time');
});

test('eight activities on one calendar', async ({ page }) => {
  await openPlan(page, { activities: EIGHT_ACTIVITIES });
  await chooseOption(page, 'All');
  await checkScreen(page, 'plan-all');
  await checkSheet(page, /^Friday 15 January/, 'plan-all-day');
  await scrollToEnd(page);
  await checkScreen(page, 'plan-all-list');
});

test('the largest SURGE holds in a six-row month, and no baseline', async ({ page }) => {
  const activities = [LARGEST_ACTIVITY, { ...PUSH_UPS, baseline: null }];
  await openPlan(page, { activities, time: '2027-08-12T09:00' });
  await getControl(page, 'heading', 'August 2027').evaluate(heading => heading.scrollIntoView());
  await checkScreen(page, 'plan-largest');
  await checkSheet(page, /^Wednesday 25 August/, 'plan-day-largest');
  await pressButton(page, 'Next month');
  await checkScreen(page, 'plan-next-month');
  await chooseOption(page, 'Push-ups');
  await checkScreen(page, 'plan-no-baseline');
});

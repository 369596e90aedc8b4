import { expect, test as base } from '@playwright/test';

/** A Wednesday, which is a training day of a new plan. */
const DEFAULT_TIME = '2027-01-13T09:00';

/** The time for which a primary button ignores presses after a phase change. */
const LOCK_MS = 500;

export const PUSH_UPS = {
  name: 'Push-ups',
  unit: 'reps',
  method: 'CLIMB',
  pushUpSensor: false,
  baseline: 20,
  trainingDays: [1, 3, 5],
  dayCount: 0,
};
export const PLANK = { ...PUSH_UPS, name: 'Plank', unit: 'seconds', method: 'SURGE', baseline: 60 };

/** The longest name, the most sets and the largest targets. */
export const LARGEST_ACTIVITY = {
  ...PLANK,
  name: 'Single-leg wall sit with overhead reach!',
  baseline: 900,
};

/** Fails a test on an uncaught error or a request that leaves the preview. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('request', request => {
      const url = request.url();
      if (!url.startsWith(baseURL) && !/^(blob|data):/.test(url))
        problems.push(`Request to ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

async function waitForApp(page) {
  await page.getByRole('heading').first().waitFor();
}

/** Sets the app's clock to a local date and time. */
export function setTime(page, time) {
  return page.evaluate(value => window.preview.setTime(new Date(value).getTime()), time);
}

/** Moves the clock ahead, as if the app had been in the background. */
export function skipTime(page, durationMs) {
  return page.evaluate(
    value => window.preview.setTime(window.preview.services.clock.now() + value),
    durationMs,
  );
}

export function setDevice(page, changes) {
  return page.evaluate(value => window.preview.device.setState(value), changes);
}

/** Opens the app. `activities` are sample activities; omit them for the standard sample data. */
export async function openApp(page, { activities = undefined, time = DEFAULT_TIME } = {}) {
  await page.goto('/');
  await waitForApp(page);
  await setTime(page, time);
  await page.evaluate(value => window.preview.replaceData(value), activities);
  await page.reload();
  await waitForApp(page);
}

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: typeof name === 'string' });
}

export const pressButton = (page, name) => getControl(page, 'button', name).click();
export const chooseOption = (page, name) => getControl(page, 'radio', name).click();
export const toggleSwitch = (page, name) => getControl(page, 'switch', name).click();
export const openTab = (page, name) => getControl(page, 'tab', name).click();

export async function pressPrimaryButton(page, name) {
  await expect(getControl(page, 'button', name)).toBeEnabled();
  await skipTime(page, LOCK_MS);
  await pressButton(page, name);
}

export async function tapReps(page, repCount) {
  await expect(getControl(page, 'button', /^Set done/)).toBeEnabled();
  for (let index = 0; index < repCount; index += 1) await pressButton(page, /^Count a rep/);
}

/** Finishes sets in reps at their targets and skips the rest after each. */
export async function completeSets(page, setCount) {
  for (let index = 0; index < setCount; index += 1) {
    await pressPrimaryButton(page, /^Set done/);
    await pressPrimaryButton(page, 'Skip rest');
  }
}

import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { checkScreen } from '../support/checkScreen';
import {
  chooseOption,
  completeSets,
  getControl,
  LARGEST_ACTIVITY,
  openApp,
  openTab,
  pressButton,
  pressPrimaryButton,
  PUSH_UPS,
  setDevice,
  tapReps,
  test,
} from '../support/preview';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

async function openHistory(page, activities = undefined) {
  await openApp(page, { activities });
  await openTab(page, 'History');
}

const openSession = (page, name) => getControl(page, 'button', name).first().click();

/** Downloads the card and checks its size. With SCREENSHOTS set, it goes to e2e/screenshots/cards. */
async function checkCard(page, name, buttonName = 'Share card') {
  const downloadStarted = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadStarted;
  if (process.env.SCREENSHOTS) await download.saveAs(`e2e/screenshots/cards/${name}.png`);
  const png = await readFile(await download.path());
  expect([png.readUInt32BE(PNG_WIDTH_OFFSET), png.readUInt32BE(PNG_HEIGHT_OFFSET)]).toEqual([
    1080, 1350,
  ]);
}

test('the session list and the statistics', async ({ page }) => {
  await openHistory(page);
  await checkScreen(page, 'history');
  await chooseOption(page, 'Stats');
  await checkScreen(page, 'statistics');
});

test('a train session, its card and its deletion', async ({ page }) => {
  await openHistory(page);
  await openSession(page, /Easy/);
  await checkScreen(page, 'detail');
  await checkCard(page, 'train');
  await pressButton(page, 'Delete session');
  await checkScreen(page, 'detail-delete');
});

test('a test and a session that ended early', async ({ page }) => {
  await openHistory(page);
  await openSession(page, /Test:/);
  await checkCard(page, 'test', 'Save to photos');
  await checkScreen(page, 'detail-test-saved');
  await pressButton(page, 'Back');
  await page.getByTestId('session-list').hover();
  await page.mouse.wheel(0, 800);
  await openSession(page, /Ended early/);
  await checkScreen(page, 'detail-ended-early');
  await checkCard(page, 'ended-early');
});

test('the largest values and the longest name', async ({ page }) => {
  await openHistory(page, [
    { ...LARGEST_ACTIVITY, name: 'W'.repeat(40), trainingDays: [0, 1, 2, 3, 4, 5], dayCount: 8 },
  ]);
  await checkScreen(page, 'history-largest');
  await openSession(page, /Easy/);
  await checkScreen(page, 'detail-largest');
  await checkCard(page, 'largest');
  await pressButton(page, 'Back');
  await openSession(page, /Test:/);
  await checkCard(page, 'largest-test');
  await pressButton(page, 'Back');
  await chooseOption(page, 'Stats');
  await checkScreen(page, 'statistics-largest');
});

test('no sessions, with one baseline and with none', async ({ page }) => {
  await openHistory(page, [PUSH_UPS, { ...PUSH_UPS, name: 'Dips', baseline: null }]);
  await checkScreen(page, 'history-empty');
  await chooseOption(page, 'Stats');
  await checkScreen(page, 'statistics-one-point');
  await chooseOption(page, 'Dips');
  await checkScreen(page, 'statistics-no-point');
});

test('two baselines on one date', async ({ page }) => {
  await openApp(page, { activities: [PUSH_UPS] });
  await pressButton(page, 'Edit activity');
  await pressButton(page, /^Set a new baseline/);
  await pressButton(page, /Find Max/);
  await pressButton(page, 'Restart block');
  await tapReps(page, 23);
  await pressPrimaryButton(page, /^Set done/);
  await checkCard(page, 'max');
  await pressPrimaryButton(page, 'Done');
  await openTab(page, 'History');
  await chooseOption(page, 'Stats');
  await checkScreen(page, 'statistics-same-date');
});

test('ten years of training', async ({ page }) => {
  await openHistory(page, [{ ...PUSH_UPS, baseline: 1, trainingDays: [1], dayCount: 3650 }]);
  const list = page.getByTestId('session-list');
  await expect(async () => {
    await list.hover();
    await page.mouse.wheel(0, 400);
    await expect(list.getByText('January 2025')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await chooseOption(page, 'Stats');
  await getControl(page, 'img', /^Baseline chart/).click({ position: { x: 2, y: 50 } });
  await expect(page.getByText('1 rep · 15 Jan 2017')).toBeVisible();
  await getControl(page, 'img', /^Baseline chart/).click({ position: { x: 120, y: 50 } });
  await checkScreen(page, 'statistics-ten-years');
});

test('Finish with photo access refused', async ({ page }) => {
  await openApp(page, { activities: [PUSH_UPS] });
  await pressButton(page, 'Start');
  await completeSets(page, 4);
  await tapReps(page, 8);
  await pressPrimaryButton(page, /^Set done/);
  await chooseOption(page, /^Easy/);
  await checkScreen(page, 'finish-share');
  await checkCard(page, 'finish');
  await setDevice(page, { isPhotoAccessGranted: false });
  await pressButton(page, 'Save to photos');
  await expect(page.getByText('Allow photo access in Settings')).toBeInViewport();
  await checkScreen(page, 'finish-photos-denied');
});

import { expect } from '@playwright/test';

import {
  chooseOption,
  completeSets,
  getControl,
  openApp,
  pressButton,
  pressPrimaryButton,
  PUSH_UPS,
  tapReps,
  test,
} from '../support/preview';

test('from first launch, an Easy rating raises the first set to 13, by role and label alone', async ({
  page,
}) => {
  await openApp(page, { activities: [] });
  await pressButton(page, 'Add');
  await getControl(page, 'textbox', 'Name').fill('Push-ups');
  await pressButton(page, 'Save');
  await getControl(page, 'textbox', 'Baseline').fill('20');
  await pressButton(page, 'Create my plan');
  await expect(getControl(page, 'img', /^Set 1: 12 reps, then/)).toBeVisible();

  await pressButton(page, 'Start');
  await tapReps(page, 12);
  await completeSets(page, 4);
  await pressPrimaryButton(page, /^Set done/);
  await chooseOption(page, /^Easy/);
  await pressPrimaryButton(page, 'Done');

  await expect(getControl(page, 'img', /^Set 1: 13 reps, then/)).toBeVisible();
});

test('dragging the dial a quarter turn adds 15 s of rest', async ({ page }) => {
  await openApp(page, { activities: [PUSH_UPS] });
  await pressButton(page, 'Start');
  await pressPrimaryButton(page, /^Set done/);
  const readDeadline = () => page.evaluate(() => window.preview.device.getState().restAlert.at);
  const box = await getControl(page, 'slider', 'Rest time').boundingBox();
  const previousDeadline = await readDeadline();

  await page.mouse.move(box.x + box.width / 2, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 20, box.y + box.height / 2, { steps: 12 });
  await page.mouse.up();

  expect(Math.round(((await readDeadline()) - previousDeadline) / 1000)).toBe(15);
});

test('a wide window shows the app beside the panel, which loads the sample data', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await pressButton(page, 'Load sample data');

  await expect(page.frameLocator('iframe').getByRole('radio', { name: 'Pull-ups' })).toBeVisible();
});

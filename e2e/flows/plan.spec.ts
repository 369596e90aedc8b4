import { expect } from '@playwright/test';

import {
  chooseOption,
  getControl,
  openApp,
  openTab,
  pressButton,
  PUSH_UPS,
  test,
  toggleSwitch,
} from '../support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page, { activities: [PUSH_UPS] });
  await openTab(page, 'Plan');
});

test('a trainee changes the weekdays, moves a session and takes a break', async ({ page }) => {
  await toggleSwitch(page, 'Monday');
  await toggleSwitch(page, 'Sunday');
  await expect(getControl(page, 'button', /^Sunday 17 January, session 3/)).toBeVisible();

  await pressButton(page, /^Friday 15 January/);
  await pressButton(page, 'Move');
  await chooseOption(page, 'Thursday 14 January');
  await pressButton(page, 'Move to Thu 14 Jan');
  await expect(getControl(page, 'button', /^Thursday 14 January, session 2/)).toBeVisible();

  await pressButton(page, /^Take a break/);
  await chooseOption(page, 'Sunday 24 January');
  await pressButton(page, 'Pause until Sun 24 Jan');
  await expect(getControl(page, 'button', /^Sunday 24 January, session 1/)).toBeVisible();
  await expect(page.getByText('Test in 25 days')).toBeVisible();

  await openTab(page, 'Today');
  await pressButton(page, 'End break');
  await expect(getControl(page, 'button', 'Start')).toBeVisible();
});

test('a swipe changes the month without opening a day', async ({ page }) => {
  const { x, y } = await getControl(page, 'button', 'Saturday 16 January').boundingBox();

  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x - 150, y + 10, { steps: 10 });
  await page.mouse.up();

  await expect(getControl(page, 'heading', 'February 2027')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

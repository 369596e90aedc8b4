import { expect } from '@playwright/test';

import {
  getControl,
  openApp,
  pressButton,
  pressPrimaryButton,
  PUSH_UPS,
  test,
} from '../support/preview';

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

import { expect } from '@playwright/test';

import { pressButton, test } from '../support/preview';

test('a wide window shows the app beside the panel, which loads the sample data', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await pressButton(page, 'Load sample data');

  await expect(page.frameLocator('iframe').getByRole('radio', { name: 'Pull-ups' })).toBeVisible();
  expect((await page.locator('iframe').boundingBox()).width).toBe(390);
});

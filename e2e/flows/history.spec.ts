import { expect } from '@playwright/test';

import { getControl, openApp, openTab, PUSH_UPS, skipTime, test } from '../support/preview';

test('History keeps its scroll position on a later page when its data is reloaded', async ({
  page,
}) => {
  await openApp(page, { activities: [{ ...PUSH_UPS, dayCount: 200 }] });
  await openTab(page, 'History');
  const row = getControl(page, 'button', /^Wednesday 2 September/);
  await page.getByTestId('session-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(row).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await skipTime(page, 1000);
  await page.waitForTimeout(500);

  await expect(row).toBeInViewport();
});

import { expect } from '@playwright/test';

import { getControl, openApp, openTab, pressButton, PUSH_UPS, test } from '../support/preview';

test('History keeps its scroll position when a session on a later page is deleted', async ({
  page,
}) => {
  await openApp(page, { activities: [{ ...PUSH_UPS, dayCount: 200 }] });
  await openTab(page, 'History');
  const deletedRow = getControl(page, 'button', /^Wednesday 2 September/);
  await page.getByTestId('session-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(deletedRow).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await deletedRow.click();
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');

  await expect(getControl(page, 'button', /^Friday 4 September/)).toBeInViewport();
  await expect(deletedRow).toBeHidden();
});

import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { pickFile } from '../support/backup';
import { openApp, openTab, pressButton, test, toggleSwitch } from '../support/preview';

async function downloadExport(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export');
  return (await downloadPromise).path();
}

function readContent(path) {
  return { ...JSON.parse(readFileSync(path, 'utf8')), exportedAt: null };
}

test('export, delete all and restore return identical data', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await toggleSwitch(page, 'Sound');
  const exportPath = await downloadExport(page);

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Add your first activity')).toBeVisible();
  await pickFile(page, exportPath);
  await pressButton(page, 'Restore');
  await openTab(page, 'Settings');

  const content = readContent(await downloadExport(page));
  expect(content.sessions.length).toBeGreaterThan(40);
  expect(content).toEqual(readContent(exportPath));
});

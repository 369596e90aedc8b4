import { readFileSync } from 'node:fs';

import { pickFile, VERSION_1_EXPORT_PATH } from '../support/backup';
import { checkScreen } from '../support/checkScreen';
import {
  chooseOption,
  LARGEST_ACTIVITY,
  openApp,
  openTab,
  pressButton,
  PUSH_UPS,
  test,
} from '../support/preview';

async function openSettings(page) {
  await openApp(page, { activities: [PUSH_UPS] });
  await openTab(page, 'Settings');
}

function createEditedExport(edit) {
  const content = JSON.parse(readFileSync(VERSION_1_EXPORT_PATH, 'utf8'));
  edit(content);
  const buffer = Buffer.from(JSON.stringify(content));
  return { name: 'export.json', mimeType: 'application/json', buffer };
}

test('Settings, the default rest and Licenses', async ({ page }) => {
  await openSettings(page);
  await checkScreen(page, 'settings');
  await pressButton(page, /^Default rest/);
  await chooseOption(page, '90');
  await checkScreen(page, 'settings-rest');
  await pressButton(page, 'Done');
  await page.getByText('No account, no ads, no tracking.').scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-about');
  await pressButton(page, 'Licenses');
  await checkScreen(page, 'licenses');
  await pressButton(page, /^expo,/);
  await checkScreen(page, 'licenses-notice');
});

test('restoring and deleting from Settings', async ({ page }) => {
  await openSettings(page);
  const invalidExport = createEditedExport(({ sessions }) => {
    sessions[1].sets[2].result.actual = 1200;
  });
  await pickFile(page, invalidExport);
  await checkScreen(page, 'restore-rejected');
  await pickFile(page, VERSION_1_EXPORT_PATH, 'Choose another file');
  await checkScreen(page, 'restore-confirm');
  await pressButton(page, 'Replace and restore');
  await page.getByText(/^Restored/).waitFor();
  await checkScreen(page, 'restore-done');
  await pressButton(page, 'Delete all data');
  await checkScreen(page, 'settings-delete');
});

test('an export that is slow, then fails', async ({ page }) => {
  await openSettings(page);
  await page.evaluate(() => {
    window.preview.services.files.writeTemporaryFile = () =>
      new Promise((_resolve, reject) => (window.rejectWrite = reject));
  });
  await pressButton(page, 'Export');
  await checkScreen(page, 'export-busy');
  await page.evaluate(() => window.rejectWrite(new Error('The disk is full')));
  await checkScreen(page, 'export-failed');
});

test('restoring many activities on first launch', async ({ page }) => {
  await openApp(page, { activities: [] });
  await checkScreen(page, 'welcome');
  const largeExport = createEditedExport(({ activities }) => {
    const activity = { ...activities[0], name: LARGEST_ACTIVITY.name };
    activities.push(...['a', 'b', 'c'].map(id => ({ ...activity, id })));
  });
  await pickFile(page, largeExport);
  await checkScreen(page, 'welcome-restore');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => {
    window.preview.services.files.pickFile = async () => ({
      sizeBytes: 1,
      readText: () => new Promise(() => {}),
    });
  });
  await pressButton(page, 'Restore from an export');
  await checkScreen(page, 'welcome-busy');
});

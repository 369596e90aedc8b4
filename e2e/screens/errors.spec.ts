import initSqlJs from 'sql.js';

import { checkScreen } from '../support/checkScreen';
import { getControl, openApp, pressButton, test } from '../support/preview';

test('a failed save', async ({ page }) => {
  await openApp(page, { activities: [] });
  await pressButton(page, 'Add');
  await pressButton(page, 'Squats');
  // A null timestamp violates a NOT NULL constraint, so the insert fails.
  await page.evaluate(() => {
    window.preview.services.clock.now = () => null;
  });
  await pressButton(page, 'Save');
  await getControl(page, 'button', 'Try again').waitFor();
  await checkScreen(page, 'editor-save-failed');
});

test('a database that cannot be opened', async ({ page }) => {
  await openApp(page, { activities: [] });
  // The first migration fails on a table that exists already.
  const { Database } = await initSqlJs();
  const bytes = [...new Database().run('create table activities (id)').export()];
  await page.evaluate(value => window.preview.replaceDatabase(Uint8Array.from(value)), bytes);
  await page.reload();
  await getControl(page, 'button', 'Try again').waitFor();
  await checkScreen(page, 'startup-failed');
});

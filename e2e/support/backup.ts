import { pressButton } from './preview';

export const VERSION_1_EXPORT_PATH = 'test/fixtures/export-v1.json';

/** Presses `buttonName` and answers the file picker with `file`, a path or a Playwright payload. */
export async function pickFile(page, file, buttonName = 'Restore from an export') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooserPromise).setFiles(file);
}

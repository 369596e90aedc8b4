import { readFileSync } from 'node:fs';

import { readBackupFile, restoreBackup, writeBackupFile } from '@/application/backup';

export const VERSION_1_EXPORT = readFileSync('test/fixtures/export-v1.json', 'utf8');

export function createPickedFile(text) {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** The version 1 export after `edit` has changed its parsed content. */
export function editExport(edit) {
  const content = JSON.parse(VERSION_1_EXPORT);
  edit(content);
  return JSON.stringify(content);
}

export async function exportText({ phone, runtime }) {
  return phone.temporaryFiles.get(await writeBackupFile(runtime));
}

export async function restoreText(runtime, text) {
  restoreBackup(runtime, await readBackupFile(createPickedFile(text)));
}

import { readFileSync } from 'node:fs';

import { readBackupFile, restoreBackup, writeBackupFile } from '@/application/backup';
import { startRuntime } from '@/application/startRuntime';

import { createPhone, selectRows } from './phone';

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

export async function startPhone(phoneOptions = {}) {
  const phone = await createPhone(phoneOptions);
  return { phone, runtime: await startRuntime(phone.services) };
}

export async function exportText({ phone, runtime }) {
  return phone.temporaryFiles.get(await writeBackupFile(runtime));
}

export async function restoreText(runtime, text) {
  restoreBackup(runtime, await readBackupFile(createPickedFile(text)));
}

/** The rows of every table of the app, by table name. */
export function dumpTables(phone) {
  const tables = selectRows(
    phone,
    "select name from sqlite_master where type = 'table' and name not like '%drizzle%'",
  );
  return Object.fromEntries(
    tables.map(({ name }) => [name, selectRows(phone, `select * from ${name} order by 1, 2`)]),
  );
}

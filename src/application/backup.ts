import { BackupError } from '@/data/backup/BackupError';
import { deleteRecords } from '@/data/backup/deleteRecords';
import { MAX_BACKUP_BYTES, serializeBackup, type Backup } from '@/data/backup/format';
import { insertRecords } from '@/data/backup/insertRecords';
import { parseBackup } from '@/data/backup/parseBackup';
import { readBackupRecords } from '@/data/backup/readBackupRecords';
import { removeSecPerRep } from '@/data/pace';
import { toLocalDate } from '@/domain/localDate';
import type { PickedFile } from '@/services/sharing';

import { ensureNotificationPermission } from './notificationPermission';
import { recomputePace } from './pace';
import { updatePreferences } from './preferences';
import { commitChange, logDeviceError, publishChange, type Runtime } from './runtime';

/** Writes all data to a temporary file and returns its URI. */
export function writeBackupFile(runtime: Runtime): Promise<string> {
  const exportedAt = runtime.clock.now();
  const { preferences } = runtime.readModelStore.getState();
  return runtime.files.writeTemporaryFile(
    `emberset-${toLocalDate(exportedAt)}.json`,
    serializeBackup({ exportedAt, preferences, ...readBackupRecords(runtime.database) }),
  );
}

/** Rejects with a `BackupError` when the content of `file` cannot be restored. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ cause: 'tooLarge' });
  return parseBackup(await file.readText());
}

/** Replaces all records in one transaction, then the pace and the preferences. */
export function restoreBackup(runtime: Runtime, backup: Backup): void {
  const replacedPlans = runtime.readModelStore.getState().plans;
  commitChange(runtime, transaction => {
    deleteRecords(transaction);
    insertRecords(transaction, backup);
  });
  for (const { activity } of replacedPlans) removeSecPerRep(runtime.keyValueStore, activity.id);
  for (const { id } of backup.activities) recomputePace(runtime, id);
  updatePreferences(runtime, backup.preferences);

  // A new phone has not granted notifications yet. Publishing again schedules the reminders.
  if (backup.preferences.reminders) {
    ensureNotificationPermission(runtime).then(() => publishChange(runtime), logDeviceError);
  }
}

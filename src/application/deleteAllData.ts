import { deleteRecords, purgeDeletedRows } from '@/data/backup/deleteRecords';

import { commitChange, logDeviceError, publishChange, type Runtime } from './runtime';

/** Returns the app to its first launch. Publishing the change overwrites the widget snapshot. */
export function deleteAllData(runtime: Runtime): void {
  runtime.files.deleteTemporaryFiles();
  commitChange(runtime, deleteRecords);
  runtime.restAlerts.cancelRest().catch(logDeviceError);
  runtime.restAlerts.replaceReminders([]).catch(logDeviceError);
  runtime.keyValueStore.clearAll();
  publishChange(runtime);
  purgeDeletedRows(runtime.database);
}

import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/services/appServices';
import type { Database } from '@/services/database';

import { loadReadModel, type ReadModel } from './readModel';

/** The first argument of every operation. */
export type Runtime = AppServices & { database: Database; readModelStore: StoreApi<ReadModel> };

/** Reloads the read model, which updates the screens, the widgets and the reminders. */
export function publishChange(runtime: Runtime): void {
  runtime.readModelStore.setState(loadReadModel(runtime.database, runtime), true);
}

/** Runs `write` in one transaction, then publishes the change. `write` must be synchronous. */
export function commitChange(runtime: Runtime, write: (transaction: Database) => void): void {
  runtime.database.transaction(write);
  publishChange(runtime);
}

/** Logs the failure of a device call that the user's work does not depend on. */
export function logDeviceError(error: unknown): void {
  console.warn('Device call failed:', error);
}

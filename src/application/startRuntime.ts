import { createStore } from 'zustand/vanilla';

import { prepareDatabase } from '@/data/prepareDatabase';
import type { AppServices } from '@/services/appServices';

import { loadReadModel } from './readModel';
import { logDeviceError, type Runtime } from './runtime';
import { abandonExpiredSession } from './sessionLifecycle';

/** Opens the database and clears what a terminated process left behind. */
export async function startRuntime(services: AppServices): Promise<Runtime> {
  const database = services.openDatabase();
  await prepareDatabase(database);
  const runtime = {
    ...services,
    database,
    readModelStore: createStore(() => loadReadModel(database, services)),
  };
  runtime.restAlerts.cancelRest().catch(logDeviceError);
  abandonExpiredSession(runtime);
  return runtime;
}

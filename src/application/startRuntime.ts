import { createStore } from 'zustand/vanilla';

import { prepareDatabase } from '@/data/prepareDatabase';
import type { AppServices } from '@/services/appServices';

import { loadReadModel } from './readModel';
import { logDeviceError, type Runtime } from './runtime';
import { abandonExpiredSession } from './sessionLifecycle';

/** Opens the database, cancels a stale rest alert and abandons an expired session. */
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

import { useEffect } from 'react';

import { syncDevice } from '@/application/syncDevice';

import { useReadModel } from './useReadModel';
import { useRuntime } from './useRuntime';

/** Calls `syncDevice` at launch and after every change, once the screens have rendered it. */
export function useDeviceSync(): void {
  const runtime = useRuntime();
  const readModel = useReadModel();

  useEffect(() => {
    const timeout = setTimeout(() => syncDevice(runtime, readModel), 0);
    return () => clearTimeout(timeout);
  }, [runtime, readModel]);
}

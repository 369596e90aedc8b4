import { useCallback, useEffect, useState } from 'react';

import type { Runtime } from '@/application/runtime';
import { startRuntime } from '@/application/startRuntime';
import type { AppServices } from '@/services/appServices';

type Startup =
  | { status: 'pending' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; runtime: Runtime };

export function useStartup(services: AppServices): Startup {
  const [result, setResult] = useState<Runtime | 'pending' | 'failed'>('pending');

  const runStartup = useCallback(() => {
    startRuntime(services).then(setResult, (error: unknown) => {
      console.warn('Startup failed:', error);
      setResult('failed');
    });
  }, [services]);

  useEffect(runStartup, [runStartup]);

  if (result === 'pending') return { status: result };
  return result === 'failed'
    ? { status: result, retry: runStartup }
    : { status: 'ready', runtime: result };
}

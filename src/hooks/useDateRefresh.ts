import { useEffect } from 'react';
import { AppState } from 'react-native';

import { publishChange } from '@/application/runtime';
import { shiftDate, toTimestamp } from '@/domain/localDate';

import { useReadModel } from './useReadModel';
import { useRuntime } from './useRuntime';

/** Reloads the read model at midnight and in the foreground, where the date or the time zone may have changed. */
export function useDateRefresh(): void {
  const runtime = useRuntime();
  const readModel = useReadModel();

  useEffect(() => {
    const delayMs = toTimestamp(shiftDate(readModel.today, 1)) - runtime.clock.now();
    const timeout = setTimeout(() => publishChange(runtime), delayMs);
    return () => clearTimeout(timeout);
  }, [runtime, readModel]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') publishChange(runtime);
    });
    return () => subscription.remove();
  }, [runtime]);
}

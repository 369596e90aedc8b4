import { useEffect, useState } from 'react';

import { logDeviceError } from '@/application/runtime';

import { useRuntime } from './useRuntime';

/** Undefined until the device has answered. */
export function useHasProximitySensor(): boolean | undefined {
  const { proximitySource } = useRuntime();
  const [hasSensor, setHasSensor] = useState<boolean>();

  useEffect(() => {
    proximitySource.isAvailable().then(setHasSensor, (error: unknown) => {
      logDeviceError(error);
      setHasSensor(false);
    });
  }, [proximitySource]);

  return hasSensor;
}

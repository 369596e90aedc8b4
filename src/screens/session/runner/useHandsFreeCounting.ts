import { useCallback, useEffect, useRef, useState } from 'react';

import { detectRep, INITIAL_REP_DETECTOR } from '@/domain/session/repDetector';
import { useRuntime } from '@/hooks/useRuntime';

import { useSession } from '../sessionContext';

const SENSOR_TIMEOUT_MS = 10_000;

type HandsFreeCounting = {
  /** True when the sensor has not read near within the timeout. */
  hasSensorTimedOut: boolean;
  isSensorCovered: () => boolean;
};

/** Counts reps from the proximity sensor while `isListening`. Readings stay in memory. */
export function useHandsFreeCounting(isListening: boolean): HandsFreeCounting {
  const { proximitySource } = useRuntime();
  const dispatch = useSession(session => session.dispatch);
  const detectorRef = useRef(INITIAL_REP_DETECTOR);
  const [hasSensorTimedOut, setHasSensorTimedOut] = useState(false);

  useEffect(() => {
    if (!isListening) return;
    const timeout = setTimeout(() => setHasSensorTimedOut(true), SENSOR_TIMEOUT_MS);
    const unsubscribe = proximitySource.subscribe(reading => {
      const { detector, isRep } = detectRep(detectorRef.current, reading);
      detectorRef.current = detector;
      if (isRep) dispatch({ type: 'countRep' });
      if (!reading.isNear) return;
      clearTimeout(timeout);
      setHasSensorTimedOut(false);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      detectorRef.current = INITIAL_REP_DETECTOR;
      setHasSensorTimedOut(false);
    };
  }, [dispatch, isListening, proximitySource]);

  return {
    hasSensorTimedOut,
    isSensorCovered: useCallback(() => detectorRef.current.nearSince !== null, []),
  };
}

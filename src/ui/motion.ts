import { createContext, use, useEffect } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';

import { durationsMs } from './tokens';

/** True when the system setting or the app's own switch asks for reduced motion. */
export const ReducedMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}

const DEFAULT_TIMING = { duration: durationsMs.medium };

/** A shared value that eases to `target`, or jumps to it under reduced motion. `timing` must be a constant. */
export function useEasedValue(
  target: number,
  timing: WithTimingConfig = DEFAULT_TIMING,
): SharedValue<number> {
  const isMotionReduced = useIsMotionReduced();
  const value = useSharedValue(target);
  useEffect(() => {
    value.set(isMotionReduced ? target : withTiming(target, timing));
  }, [isMotionReduced, target, timing, value]);
  return value;
}

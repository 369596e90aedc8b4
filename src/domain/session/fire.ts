import { getCurrentTarget, getCurrentValue, type SessionState } from './state';

/** The fire reaches full intensity at this fraction of the target past the goal. */
const FULL_INTENSITY_FRACTION = 0.25;

function isFireSet({ kind, method, targets, results }: SessionState): boolean {
  const isLastSet = results.length === targets.length - 1;
  return kind === 'test' || (kind === 'train' && method === 'CLIMB' && isLastSet);
}

/** The reps or seconds past the goal on the last CLIMB set or a test; 0 on any other set. */
export function getFireExcess(state: SessionState): number {
  return isFireSet(state) ? Math.max(0, getCurrentValue(state) - getCurrentTarget(state)) : 0;
}

/** From 0 (no fire) to 1. */
export function getFireIntensity(state: SessionState): number {
  const fullExcess = Math.max(1, FULL_INTENSITY_FRACTION * getCurrentTarget(state));
  return Math.min(1, getFireExcess(state) / fullExcess);
}

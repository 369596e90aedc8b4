import type { Unit } from '../activity';
import { isInRange, sumValues } from '../numbers';
import type { SetResult } from '../session/session';
import { sumTargets, type SetTarget } from './targets';

export const DEFAULT_SEC_PER_REP = 2.5;
export const PACE_SESSION_COUNT = 5;

/** A set outside this range was interrupted or typed in, so it does not measure pace. */
export const SEC_PER_REP_RANGE = { min: 0.5, max: 10 };

type TimedSet = Pick<SetResult, 'actual' | 'durationSec'>;

function isMeasuredSet({ actual, durationSec }: TimedSet): boolean {
  return isInRange(durationSec / actual, SEC_PER_REP_RANGE);
}

/** The mean of each session's seconds per rep. */
export function calculateSecPerRep(setsBySession: TimedSet[][]): number {
  const sessionPaces = setsBySession
    .map(sets => sets.filter(isMeasuredSet))
    .filter(sets => sets.length > 0)
    .map(
      sets => sumValues(sets.map(set => set.durationSec)) / sumValues(sets.map(set => set.actual)),
    );
  if (sessionPaces.length === 0) return DEFAULT_SEC_PER_REP;
  return sumValues(sessionPaces) / sessionPaces.length;
}

export function estimateMinutes(sets: SetTarget[], unit: Unit, secPerRep: number): number {
  const workSec = sumTargets(sets) * (unit === 'reps' ? secPerRep : 1);
  const restSec = sumValues(sets.map(set => set.restSec));
  return Math.max(1, Math.round((workSec + restSec) / 60));
}

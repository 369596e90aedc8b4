import { sumTargets } from '../plan/targets';
import { getDurationSec, summarizeResults, type Session, type SetResult } from '../session/session';
import type { SessionState } from '../session/state';

/** A session that has ended, with the sets that were performed. */
export type SessionRecord = { session: Session; results: SetResult[] };

/** The record of a session on Finish, with the corrections and the rating made so far. */
export function buildFinishedRecord(
  session: Session,
  { results, phase }: SessionState,
): SessionRecord {
  const rating = phase.name === 'finished' ? phase.rating : null;
  return {
    session: { ...session, ...summarizeResults(results), endedAt: phase.startedAt, rating },
    results,
  };
}

export function getRecordedDurationSec({ startedAt, endedAt }: Session): number {
  return getDurationSec(startedAt, endedAt ?? startedAt);
}

/** The reps or seconds by which the total exceeds the sum of all targets. Find Max has no goal. */
export function getExcessOverGoal({ kind, total, targets }: Session): number {
  return kind === 'max' ? 0 : Math.max(0, total - sumTargets(targets));
}

/** How far a test moved the baseline, which was its goal. Null unless a test set the baseline. */
export function getBaselineChange({ kind, newBaseline, targets }: Session): number | null {
  return kind === 'test' && newBaseline !== null ? newBaseline - sumTargets(targets) : null;
}

import type { Method } from '../activity';
import type { LocalDate } from '../localDate';
import { sumValues } from '../numbers';
import type { SetTarget } from '../plan/targets';

export const SESSION_KINDS = ['train', 'test', 'max'] as const;
export const RECORDED_STATUSES = ['done', 'abandoned'] as const;
export const SESSION_STATUSES = ['active', ...RECORDED_STATUSES] as const;
export const RATINGS = ['easy', 'good', 'hard'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];
export type SessionStatus = (typeof SESSION_STATUSES)[number];
export type Rating = (typeof RATINGS)[number];

/** Valid values of `SetResult.actual`, in reps or seconds. */
export const RESULT_RANGE = { min: 0, max: 999 };

export type SetResult = {
  /** Zero-based position in the session. */
  order: number;
  target: number;
  actual: number;
  /** The rest after this set. */
  restTakenSec: number;
  durationSec: number;
};

export type Session = {
  id: string;
  activityId: string;
  kind: SessionKind;
  status: SessionStatus;
  method: Method;
  /** The local date on which the session started. */
  date: LocalDate;
  startedAt: number;
  endedAt: number | null;
  rating: Rating | null;
  total: number;
  bestSet: number;
  planIndex: number;
  blockNumber: number;
  /** The targets that the session started with. */
  targets: SetTarget[];
  /** The baseline that this test or Find Max set, if it set one. */
  newBaseline: number | null;
};

export function summarizeResults(results: SetResult[]): Pick<Session, 'total' | 'bestSet'> {
  const actuals = results.map(result => result.actual);
  return { total: sumValues(actuals), bestSet: Math.max(0, ...actuals) };
}

/** Whole seconds from `startedAt` to `endedAt`; 0 if the device's clock was set back. */
export function getDurationSec(startedAt: number, endedAt: number): number {
  return Math.max(0, Math.round((endedAt - startedAt) / 1000));
}

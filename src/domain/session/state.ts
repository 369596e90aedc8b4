import type { Method, Unit } from '../activity';
import { clampToRange } from '../numbers';
import type { SetTarget } from '../plan/targets';
import { RESULT_RANGE, type Rating, type SessionKind, type SetResult } from './session';

/** The checkpoint of a running session. It is stored as JSON, so its shape is a data format. */
export type Phase = { startedAt: number } & (
  | { name: 'ready' }
  | { name: 'countdown'; endsAt: number }
  /** `count` is null until a rep is counted or a number is typed. */
  | { name: 'counting'; count: number | null }
  | { name: 'holding'; wasInterrupted: boolean }
  | { name: 'confirmingHold'; heldSec: number }
  | { name: 'resting'; endsAt: number }
  | { name: 'finished'; rating: Rating | null }
);

export type SessionState = {
  kind: SessionKind;
  unit: Unit;
  method: Method;
  targets: SetTarget[];
  results: SetResult[];
  phase: Phase;
  /** The timestamp of the latest event. */
  now: number;
};

export const COUNTDOWN_SEC = 3;
export const REST_RANGE_SEC = { min: 0, max: 300 };

const PRIMARY_ACTION_LOCK_MS = 500;
const SESSION_EXPIRY_MS = 12 * 60 * 60 * 1000;

/** The target of the running set, or of the next set during a rest. 0 when there is no goal. */
export function getCurrentTarget({ targets, results }: SessionState): number {
  return targets[results.length]?.target ?? 0;
}

/** The reps or whole seconds of the running set. */
export function getCurrentValue({ phase, now }: SessionState): number {
  switch (phase.name) {
    case 'counting':
      return phase.count ?? 0;
    case 'holding':
      return clampToRange(Math.floor((now - phase.startedAt) / 1000), RESULT_RANGE);
    case 'confirmingHold':
      return phase.heldSec;
    default:
      return 0;
  }
}

/** The seconds left of a rest or a countdown, rounded up. */
export function getRemainingSec({ phase, now }: SessionState): number {
  return 'endsAt' in phase ? Math.ceil((phase.endsAt - now) / 1000) : 0;
}

/** The delay until the displayed time changes, or null when the phase shows no timer. */
export function getTickDelayMs({ phase }: SessionState, now: number): number | null {
  if ('endsAt' in phase) return Math.max(0, ((phase.endsAt - now - 1) % 1000) + 1);
  if (phase.name === 'holding') return 1000 - (Math.max(0, now - phase.startedAt) % 1000);
  return null;
}

/** The primary buttons of consecutive phases share a position, so a double tap must act once. */
export function isPrimaryActionLocked({ phase }: SessionState, at: number): boolean {
  return at >= phase.startedAt && at - phase.startedAt < PRIMARY_ACTION_LOCK_MS;
}

/** A finished session never expires: it waits for its rating. */
export function isSessionExpired(startedAt: number, phase: Phase, now: number): boolean {
  return phase.name !== 'finished' && now - startedAt > SESSION_EXPIRY_MS;
}

import { getFireExcess } from './fire';
import type { SessionEvent } from './reducer';
import { getCurrentTarget, getCurrentValue, getRemainingSec, type SessionState } from './state';

const VOICE_CUES = ['one', 'two', 'three'] as const;

export type Cue =
  | (typeof VOICE_CUES)[number]
  | 'rep'
  | 'pastGoal'
  | 'goal'
  | 'setStart'
  | 'setDone'
  | 'sessionDone';

/** A timed cue that is later than this passed in the background and is dropped. */
const MAX_CUE_DELAY_MS = 500;

export function isVoiceCue(cue: Cue): boolean {
  return VOICE_CUES.some(voiceCue => voiceCue === cue);
}

function isCueDue(dueAt: number, previous: SessionState, next: SessionState): boolean {
  return previous.now < dueAt && dueAt <= next.now && next.now - dueAt <= MAX_CUE_DELAY_MS;
}

/** Whether "3, 2, 1" leads into the next set. A hold has its countdown after START instead. */
export function hasSpokenCountdown({ phase, method, unit }: SessionState): boolean {
  return (
    phase.name === 'countdown' ||
    (phase.name === 'resting' && method === 'CLIMB' && unit === 'reps')
  );
}

function getRepCue(state: SessionState): Cue {
  if (getFireExcess(state) > 0) return 'pastGoal';
  return getCurrentValue(state) === getCurrentTarget(state) ? 'goal' : 'rep';
}

function getTransitionCue(previous: SessionState, next: SessionState): Cue | null {
  if (next.results.length > previous.results.length) {
    return next.phase.name === 'finished' ? 'sessionDone' : 'setDone';
  }
  if (next.phase.name === 'countdown') return 'three';
  if (next.phase.name === 'confirmingHold') return null;
  const isLate = 'endsAt' in previous.phase && next.now - previous.phase.endsAt > MAX_CUE_DELAY_MS;
  return isLate ? null : 'setStart';
}

function getTimerCue(previous: SessionState, next: SessionState): Cue | null {
  const { phase } = next;
  if (phase.name === 'holding') {
    return isCueDue(phase.startedAt + getCurrentTarget(next) * 1000, previous, next)
      ? 'goal'
      : null;
  }
  if (!('endsAt' in phase) || !hasSpokenCountdown(next)) return null;
  const remainingSec = getRemainingSec(next);
  const isDue = isCueDue(phase.endsAt - remainingSec * 1000, previous, next);
  return isDue ? (VOICE_CUES[remainingSec - 1] ?? null) : null;
}

/** The cue that marks the step from `previous` to `next`, if any. */
export function getCue(
  previous: SessionState,
  next: SessionState,
  event: SessionEvent,
): Cue | null {
  if (event.type === 'interrupt') return null;
  if (event.type === 'countRep' && getCurrentValue(next) > getCurrentValue(previous))
    return getRepCue(next);
  return next.phase.name === previous.phase.name
    ? getTimerCue(previous, next)
    : getTransitionCue(previous, next);
}

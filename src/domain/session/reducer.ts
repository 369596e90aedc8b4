import { clampToRange } from '../numbers';
import { getDurationSec, RESULT_RANGE, type Rating } from './session';
import {
  COUNTDOWN_SEC,
  getCurrentTarget,
  getCurrentValue,
  isPrimaryActionLocked,
  REST_RANGE_SEC,
  type Phase,
  type SessionState,
} from './state';

export type SessionAction =
  | { type: 'tick' }
  /** The app left the foreground or was terminated. */
  | { type: 'interrupt' }
  | { type: 'startSet' }
  | { type: 'countRep' }
  | { type: 'undoRep' }
  | { type: 'enterValue'; value: number }
  /** "Set done", Stop, or the confirmation of an interrupted hold. */
  | { type: 'completeSet' }
  | { type: 'adjustRest'; deltaSec: number }
  | { type: 'skipRest' }
  | { type: 'correctResult'; order: number; actual: number }
  | { type: 'rate'; rating: Rating };

export type SessionEvent = SessionAction & { at: number };

type PhaseOf<Name extends Phase['name']> = Extract<Phase, { name: Name }>;

function enterWorkPhase(state: SessionState): SessionState {
  const startedAt = state.now;
  const phase: Phase =
    state.unit === 'reps'
      ? { name: 'counting', startedAt, count: null }
      : { name: 'holding', startedAt, wasInterrupted: false };
  return { ...state, phase };
}

function recordSet(state: SessionState, actual: number, durationSec: number): SessionState {
  const { now, targets } = state;
  const order = state.results.length;
  const result = { order, target: getCurrentTarget(state), actual, durationSec, restTakenSec: 0 };
  const restSec = targets[order]?.restSec ?? 0;
  const phase: Phase =
    order === targets.length - 1
      ? { name: 'finished', startedAt: now, rating: null }
      : { name: 'resting', startedAt: now, endsAt: now + restSec * 1000 };
  return { ...state, results: [...state.results, result], phase };
}

function endRest(state: SessionState, endedAt: number): SessionState {
  const restTakenSec = getDurationSec(state.phase.startedAt, endedAt);
  const results = state.results.map(result =>
    result.order === state.results.length - 1 ? { ...result, restTakenSec } : result,
  );
  return state.unit === 'reps'
    ? enterWorkPhase({ ...state, results })
    : { ...state, results, phase: { name: 'ready', startedAt: state.now } };
}

function stopHold(state: SessionState, phase: PhaseOf<'holding'>): SessionState {
  const heldSec = getCurrentValue(state);
  return phase.wasInterrupted
    ? { ...state, phase: { name: 'confirmingHold', startedAt: state.now, heldSec } }
    : recordSet(state, heldSec, heldSec);
}

function applyDeadlines(state: SessionState): SessionState {
  const { phase, now } = state;
  if (phase.name === 'resting' && now >= phase.endsAt) return endRest(state, phase.endsAt);
  if (phase.name === 'countdown' && now >= phase.endsAt) return enterWorkPhase(state);
  if (phase.name === 'holding' && getCurrentValue(state) === RESULT_RANGE.max)
    return stopHold(state, phase);
  return state;
}

function interruptSession(state: SessionState): SessionState {
  const { phase } = state;
  if (phase.name === 'holding') return { ...state, phase: { ...phase, wasInterrupted: true } };
  // A hold must not start while the app is in the background.
  if (phase.name === 'countdown' && state.unit === 'seconds') {
    return { ...state, phase: { name: 'ready', startedAt: state.now } };
  }
  return state;
}

function startSet(state: SessionState): SessionState {
  const { now } = state;
  if (state.method === 'SURGE') return enterWorkPhase(state);
  return {
    ...state,
    phase: { name: 'countdown', startedAt: now, endsAt: now + COUNTDOWN_SEC * 1000 },
  };
}

function reduceCounting(
  state: SessionState,
  phase: PhaseOf<'counting'>,
  event: SessionEvent,
): SessionState {
  const setCount = (count: number | null): SessionState => ({
    ...state,
    phase: { ...phase, count },
  });
  const count = phase.count ?? 0;
  switch (event.type) {
    case 'countRep':
      return setCount(clampToRange(count + 1, RESULT_RANGE));
    case 'undoRep':
      return count === 0 ? state : setCount(count - 1 || null);
    case 'enterValue':
      return setCount(clampToRange(event.value, RESULT_RANGE));
    case 'completeSet': {
      // An all-out set has no target to assume, so it needs a count.
      if (phase.count === null && state.kind !== 'train') return state;
      const durationSec = Math.max(0, state.now - phase.startedAt) / 1000;
      return recordSet(state, phase.count ?? getCurrentTarget(state), durationSec);
    }
    default:
      return state;
  }
}

function reduceResting(
  state: SessionState,
  phase: PhaseOf<'resting'>,
  event: SessionEvent,
): SessionState {
  if (event.type === 'skipRest') return endRest(state, state.now);
  if (event.type !== 'adjustRest') return state;
  const latestEnd = state.now + REST_RANGE_SEC.max * 1000;
  const endsAt = clampToRange(phase.endsAt + event.deltaSec * 1000, {
    min: state.now,
    max: latestEnd,
  });
  return applyDeadlines({ ...state, phase: { ...phase, endsAt } });
}

function reduceConfirmingHold(
  state: SessionState,
  phase: PhaseOf<'confirmingHold'>,
  event: SessionEvent,
): SessionState {
  if (event.type === 'completeSet') return recordSet(state, phase.heldSec, phase.heldSec);
  if (event.type !== 'enterValue') return state;
  return { ...state, phase: { ...phase, heldSec: clampToRange(event.value, RESULT_RANGE) } };
}

function reducePhase(state: SessionState, event: SessionEvent): SessionState {
  const { phase } = state;
  switch (phase.name) {
    case 'ready':
      return event.type === 'startSet' ? startSet(state) : state;
    case 'countdown':
      // A rep before the countdown ends starts the set early instead of being lost.
      return event.type === 'countRep' && state.unit === 'reps'
        ? reducePhase(enterWorkPhase(state), event)
        : state;
    case 'counting':
      return reduceCounting(state, phase, event);
    case 'holding':
      return event.type === 'completeSet' ? stopHold(state, phase) : state;
    case 'confirmingHold':
      return reduceConfirmingHold(state, phase, event);
    case 'resting':
      return reduceResting(state, phase, event);
    case 'finished':
      return event.type === 'rate'
        ? { ...state, phase: { ...phase, rating: event.rating } }
        : state;
  }
}

function correctResult(state: SessionState, order: number, value: number): SessionState {
  const actual = clampToRange(value, RESULT_RANGE);
  return {
    ...state,
    results: state.results.map(result => (result.order === order ? { ...result, actual } : result)),
  };
}

/** Whether the second tap of a double tap can produce `event`. Sets in reps start without a tap. */
function isPrimaryAction({ unit, phase }: SessionState, event: SessionEvent): boolean {
  if (event.type === 'startSet') return unit === 'seconds';
  if (event.type === 'countRep') return phase.name === 'countdown';
  return event.type === 'completeSet' || event.type === 'skipRest';
}

/** Applies the deadlines that passed before `event.at`, then the event. An event that does not fit the phase is ignored. */
export function reduceSession(previousState: SessionState, event: SessionEvent): SessionState {
  const timedState = { ...previousState, now: event.at };
  if (event.type === 'interrupt') return interruptSession(timedState);

  const state = applyDeadlines(timedState);
  if (event.type === 'correctResult') return correctResult(state, event.order, event.actual);
  if (isPrimaryAction(state, event) && isPrimaryActionLocked(state, event.at)) return state;
  return reducePhase(state, event);
}

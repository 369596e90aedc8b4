import { buildAllOutTargets, buildSetTargets } from '@/domain/plan/targets';
import { getCue } from '@/domain/session/cues';
import { reduceSession } from '@/domain/session/reducer';

/** A session at baseline 20 that is ready at time 0. */
export function buildSessionState({ kind = 'train', unit = 'reps', method = 'CLIMB' } = {}) {
  const targets =
    kind === 'train'
      ? buildSetTargets({ method, unit, baseline: 20, factorPercent: 100, defaultRestSec: 60 })
      : buildAllOutTargets(kind === 'test' ? 20 : 0);
  return {
    kind,
    unit,
    method,
    targets,
    results: [],
    phase: { name: 'ready', startedAt: 0 },
    now: 0,
  };
}

/**
 * Applies `steps` and returns the final state with the cues on the way. A step is an action type
 * or an action, and happens `afterMs` (by default 1 s) after the previous one.
 */
export function runSteps(initialState, steps) {
  let state = initialState;
  const cues = [];
  for (const step of steps) {
    const { afterMs = 1000, ...action } = typeof step === 'string' ? { type: step } : step;
    const event = { ...action, at: state.now + afterMs };
    const nextState = reduceSession(state, event);
    const cue = getCue(state, nextState, event);
    if (cue) cues.push(cue);
    state = nextState;
  }
  return { state, cues };
}

export const repeatStep = (step, count) => Array(count).fill(step);

/** Starts a CLIMB set and ticks through its countdown. */
export const COUNTDOWN_STEPS = ['startSet', 'tick', 'tick', 'tick'];

/** A CLIMB session in reps at the start of set `setNumber`. */
export function buildCountingState(setNumber = 1, options = {}) {
  const earlierSets = repeatStep(['completeSet', 'skipRest'], setNumber - 1).flat();
  return runSteps(buildSessionState(options), [...COUNTDOWN_STEPS, ...earlierSets]).state;
}

import { isVoiceCue, type Cue } from '@/domain/session/cues';
import type { HapticName } from '@/services/feedback';

import type { Runtime } from './runtime';

const CUE_HAPTICS: Record<Cue, HapticName> = {
  rep: 'light',
  pastGoal: 'heavy',
  goal: 'success',
  setStart: 'heavy',
  setDone: 'success',
  sessionDone: 'success',
  three: 'selection',
  two: 'selection',
  one: 'selection',
};

export function triggerHaptic(runtime: Runtime, name: HapticName): void {
  if (runtime.readModelStore.getState().preferences.haptics) runtime.haptics.trigger(name);
}

export function playCue(runtime: Runtime, cue: Cue): void {
  const { sound, voice } = runtime.readModelStore.getState().preferences;
  if (isVoiceCue(cue) ? voice : sound) runtime.audio.play(cue);
  triggerHaptic(runtime, CUE_HAPTICS[cue]);
}

import type { Cue } from '@/domain/session/cues';

/** `play` returns at once and never throws. */
export type Audio = { play: (cue: Cue) => void };

export type HapticName = 'selection' | 'light' | 'heavy' | 'success';

/** `trigger` returns at once and never throws. */
export type Haptics = { trigger: (name: HapticName) => void };

/** `activate` keeps the screen on and returns the function that restores auto-lock. */
export type KeepAwake = { activate: () => () => void };

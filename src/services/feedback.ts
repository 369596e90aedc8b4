export type ToneName = 'rep' | 'pastGoal' | 'goal' | 'setStart' | 'setDone' | 'sessionDone';
export type VoiceClipName = 'three' | 'two' | 'one';
export type SoundName = ToneName | VoiceClipName;

/** `play` returns at once and never throws. */
export type Audio = { play: (name: SoundName) => void };

export type HapticName = 'selection' | 'light' | 'heavy' | 'success';

/** `trigger` returns at once and never throws. */
export type Haptics = { trigger: (name: HapticName) => void };

/** `activate` keeps the screen on and returns the function that restores auto-lock. */
export type KeepAwake = { activate: () => () => void };

import type { Cue } from '@/domain/session/cues';

import goal from './goal.wav';
import one from './one.wav';
import pastGoal from './past-goal.wav';
import rep from './rep.wav';
import sessionDone from './session-done.wav';
import setDone from './set-done.wav';
import setStart from './set-start.wav';
import three from './three.wav';
import two from './two.wav';

export const SOUND_ASSETS: Record<Cue, number> = {
  rep,
  pastGoal,
  goal,
  setStart,
  setDone,
  sessionDone,
  three,
  two,
  one,
};

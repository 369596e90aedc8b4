import { Asset } from 'expo-asset';

import type { Cue } from '@/domain/session/cues';
import type { Audio } from '@/services/feedback';

import { SOUND_ASSETS } from '../../assets/sounds';

export function createBrowserAudio(): Audio {
  const players = new Map<Cue, HTMLAudioElement>();
  return {
    play: cue => {
      const player = players.get(cue) ?? new window.Audio(Asset.fromModule(SOUND_ASSETS[cue]).uri);
      players.set(cue, player);
      player.currentTime = 0;
      // A browser refuses to play before the first click on the page.
      player.play().catch(() => undefined);
    },
  };
}

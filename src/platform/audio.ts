import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { Cue } from '@/domain/session/cues';
import type { Audio } from '@/services/feedback';

import { SOUND_ASSETS } from '../../assets/sounds';

// A rep can start before the previous rep's clip ends, and a player has one playback position.
const REP_PLAYER_COUNT = 3;

type PlayerPool = Generator<AudioPlayer, never>;

function* cyclePlayers(players: AudioPlayer[]): PlayerPool {
  while (true) yield* players;
}

/** Preloads `playerCount` players of one clip. The pool yields them in round-robin order. */
function createPlayerPool(assetId: number, playerCount = 1): PlayerPool {
  const players = Array.from({ length: playerCount }, () =>
    // Without this option, iOS deactivates the audio session after each clip.
    createAudioPlayer(assetId, { keepAudioSessionActive: true }),
  );
  return cyclePlayers(players);
}

export function createAudio(): Audio {
  const audioModeReady = setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  }).catch(console.warn);

  const playerPools: Record<Cue, PlayerPool> = {
    rep: createPlayerPool(SOUND_ASSETS.rep, REP_PLAYER_COUNT),
    pastGoal: createPlayerPool(SOUND_ASSETS.pastGoal, REP_PLAYER_COUNT),
    goal: createPlayerPool(SOUND_ASSETS.goal),
    setStart: createPlayerPool(SOUND_ASSETS.setStart),
    setDone: createPlayerPool(SOUND_ASSETS.setDone),
    sessionDone: createPlayerPool(SOUND_ASSETS.sessionDone),
    three: createPlayerPool(SOUND_ASSETS.three),
    two: createPlayerPool(SOUND_ASSETS.two),
    one: createPlayerPool(SOUND_ASSETS.one),
  };

  async function playCue(cue: Cue): Promise<void> {
    const player = playerPools[cue].next().value;
    // Playback in the default audio mode would stop the user's music.
    await audioModeReady;
    await player.seekTo(0, 0, 0);
    player.play();
  }

  return { play: cue => void playCue(cue).catch(console.warn) };
}

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudio } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const waitForPlayback = () => new Promise(resolve => setTimeout(resolve));

let audioMode;
let playbacks;

beforeEach(() => {
  audioMode = null;
  playbacks = [];
  setAudioModeAsync.mockImplementation(async mode => {
    await new Promise(resolve => setTimeout(resolve));
    audioMode = mode;
  });
  // A player stays at the end of its clip after playback.
  createAudioPlayer.mockImplementation((_, options) => {
    let isAtEnd = false;
    const player = {
      seekTo: async seconds => {
        await Promise.resolve();
        isAtEnd = seconds !== 0;
      },
      play: () => {
        if (!isAtEnd) playbacks.push({ player, audioMode, options });
        isAtEnd = true;
      },
    };
    return player;
  });
});

afterEach(() => jest.restoreAllMocks());

test('mixes with music, even for a cue that is requested before the audio mode is set', async () => {
  createAudio().play('rep');
  await waitForPlayback();
  expect(playbacks).toMatchObject([
    { audioMode: { interruptionMode: 'mixWithOthers' }, options: { keepAudioSessionActive: true } },
  ]);
});

test('plays in silent mode', async () => {
  createAudio().play('three');
  await waitForPlayback();
  expect(playbacks).toMatchObject([{ audioMode: { playsInSilentMode: true } }]);
});

test('replays a clip that has ended', async () => {
  const audio = createAudio();
  audio.play('setDone');
  await waitForPlayback();
  audio.play('setDone');
  await waitForPlayback();
  expect(playbacks).toHaveLength(2);
});

test.each(['rep', 'pastGoal'])('plays three overlapping "%s" cues on three players', async cue => {
  const audio = createAudio();
  audio.play(cue);
  audio.play(cue);
  audio.play(cue);
  await waitForPlayback();
  expect(new Set(playbacks.map(({ player }) => player)).size).toBe(3);
});

test('logs a playback failure instead of throwing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('Audio session activation failed');
  createAudioPlayer.mockReturnValue({ seekTo: () => Promise.reject(error) });
  createAudio().play('rep');
  await waitForPlayback();
  expect(warn).toHaveBeenCalledWith(error);
});

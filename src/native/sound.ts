import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { SoundService, Tone } from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import { getToneResourceName } from './toneFiles';

/** Above the longest tone. iOS never calls back when it refuses to play. */
const PLAYBACK_TIMEOUT_MS = 3_000;

type Category = Parameters<typeof Sound.setCategory>[0];

/** Mixing leaves the audio focus alone. Without it, the tone would stop the driver's music. */
function selectAndroidStream(isCallActive: boolean): void {
  // The library implements "Voice", but its types omit it.
  const category: string = isCallActive ? 'Voice' : 'Playback';
  Sound.setCategory(category as Category, true);
}

function loadPlayer(tone: Tone): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const player = new Sound(getToneResourceName(tone), Sound.MAIN_BUNDLE, (error: unknown) => {
      if (error) {
        reject(new Error(`Cannot load tone "${tone}": ${JSON.stringify(error)}`));
      } else {
        resolve(player);
      }
    });
  });
}

function playToEnd(player: Sound, tone: Tone): Promise<void> {
  return new Promise((resolve, reject) => {
    player.play(isSuccess => {
      if (isSuccess) {
        resolve();
      } else {
        reject(new Error(`Cannot play tone "${tone}"`));
      }
    });
  });
}

/**
 * On iOS, AppDelegate sets the session's category. `Sound.setCategory` must not be called there:
 * it adds an option that is invalid for playback.
 */
export function createSoundService(): SoundService {
  let playerCount = 0;

  // Each tone has its own player: iOS replays a retained one on every change of audio route.
  function releasePlayer(player: Sound): void {
    player.release();
    playerCount -= 1;
    // iOS keeps other audio lowered until the session is deactivated.
    if (Platform.OS === 'ios' && playerCount === 0) {
      Sound.setActive(false);
    }
  }

  return {
    playTone: async (tone, { volume, isCallActive }) => {
      if (Platform.OS === 'android') {
        selectAndroidStream(isCallActive);
      }
      const player = await rejectAfterTimeout(loadPlayer(tone), PLAYBACK_TIMEOUT_MS, 'Tone load');
      playerCount += 1;
      try {
        player.setVolume(volume);
        await rejectAfterTimeout(playToEnd(player, tone), PLAYBACK_TIMEOUT_MS, 'Tone playback');
      } finally {
        releasePlayer(player);
      }
    },
  };
}

import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { SoundService, Tone } from '../shared/services';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import type { AudioSession } from './audioSession';
import { getToneResourceName } from './toneFiles';

/** Above the longest tone. iOS never calls back when it refuses to play. */
const PLAYBACK_TIMEOUT_MS = 4_000;

/** The library implements this method, but its types omit it. */
type Player = Sound & { getSystemVolume: (callback: (mediaVolume: number) => void) => void };

type Category = Parameters<typeof Sound.setCategory>[0];

/** Without the mixing flag, the library takes permanent audio focus, which stops music. */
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

/** A player reports success at a media volume of 0, and while Android mutes the app. */
async function assertAudible(player: Sound, hasFocus: boolean): Promise<void> {
  if (!hasFocus) {
    throw new Error('Audio focus was refused outside a call');
  }
  const mediaVolume = await new Promise(resolve => (player as Player).getSystemVolume(resolve));
  if (mediaVolume === 0) {
    throw new Error('The media volume is 0');
  }
}

/**
 * On iOS, AppDelegate sets the session's category. `Sound.setCategory` must not be called there:
 * it adds an option that is invalid for playback.
 */
export function createSoundService(session: AudioSession): SoundService {
  return {
    playTone: (tone, { volume, isCallActive }) =>
      session.runWhileActive(async hasFocus => {
        if (Platform.OS === 'android') {
          selectAndroidStream(isCallActive);
        }
        // Each tone has its own player: iOS replays a retained one on every change of audio route.
        const player = await rejectAfterTimeout(loadPlayer(tone), PLAYBACK_TIMEOUT_MS, 'Tone load');
        try {
          // A call holds the focus, and has a volume of its own.
          if (!isCallActive) {
            await assertAudible(player, hasFocus);
          }
          player.setVolume(volume);
          await rejectAfterTimeout(playToEnd(player, tone), PLAYBACK_TIMEOUT_MS, 'Tone playback');
        } finally {
          player.release();
        }
      }),
  };
}

import Sound from 'react-native-sound';

import NativeAudioAndroid from './specs/NativeAudioAndroid';

/** Deactivating the iOS session is asynchronous, and would stop a phrase that follows its tone. */
const IOS_DEACTIVATION_DELAY_MS = 300;

/** The only owner of Android's audio focus and the iOS audio session. Both lower other audio. */
export interface AudioSession {
  /** Keeps the session active until `play` has ended. Calls may overlap. */
  runWhileActive: (play: (hasFocus: boolean) => Promise<void>) => Promise<void>;
}

/** iOS activates a mixing session without asking other apps, and reports no result. */
async function activateSession(): Promise<boolean> {
  if (NativeAudioAndroid) {
    return NativeAudioAndroid.requestFocus();
  }
  Sound.setActive(true);
  return true;
}

export function createAudioSession(): AudioSession {
  let playbackCount = 0;
  let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

  function deactivateSession(): void {
    if (NativeAudioAndroid) {
      // Without a timer, because Android may have paused timers.
      NativeAudioAndroid.abandonFocus();
    } else {
      deactivationTimer = setTimeout(() => Sound.setActive(false), IOS_DEACTIVATION_DELAY_MS);
    }
  }

  return {
    runWhileActive: async play => {
      clearTimeout(deactivationTimer);
      playbackCount += 1;
      try {
        await play(await activateSession());
      } finally {
        playbackCount -= 1;
        if (playbackCount === 0) {
          deactivateSession();
        }
      }
    },
  };
}

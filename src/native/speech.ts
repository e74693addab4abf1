import Speech, { type EventProps } from '@mhpdev/react-native-speech';
import { type EventSubscription, Platform } from 'react-native';

import type { SpeechService } from '../shared/services';
import type { Language } from '../shared/types/language';
import { rejectAfterTimeout } from '../shared/utils/rejectAfterTimeout';
import type { AudioSession } from './audioSession';

/** Above the longest phrase, with the start of the speech engine. */
export const SPEECH_TIMEOUT_MS = 12_000;

const LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', it: 'it-IT' };

/** The library defaults to 0.5 on both platforms, which is half speed on Android. */
function getNormalRate(): number {
  return Platform.OS === 'ios' ? 0.5 : 1;
}

async function speakToEnd(text: string): Promise<void> {
  let subscriptions: EventSubscription[] = [];
  const utteranceId = Speech.speak(text);
  const completion = new Promise<void>((resolve, reject) => {
    // An event can arrive before `utteranceId` resolves.
    function createListener(onEnd: () => void): (event: EventProps) => void {
      return event => {
        utteranceId.then(id => id === event.id && onEnd(), reject);
      };
    }

    utteranceId.catch(reject);
    subscriptions = [
      Speech.onFinish(createListener(resolve)),
      Speech.onStopped(createListener(resolve)),
      Speech.onError(createListener(() => reject(new Error('The speech engine failed')))),
    ];
  });
  try {
    await rejectAfterTimeout(completion, SPEECH_TIMEOUT_MS, 'Speech');
  } catch (error) {
    await Speech.stop();
    throw error;
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export function createSpeechService(session: AudioSession): SpeechService {
  return {
    speak: async (text, { language, volume }) => {
      const voices = await rejectAfterTimeout(
        Speech.getAvailableVoices(language),
        SPEECH_TIMEOUT_MS,
        'Voice lookup',
      );
      if (voices.length === 0) {
        throw new Error(`No voice is installed for language "${language}"`);
      }
      // Android ignores a volume that is passed to `speak`.
      Speech.configure({
        language: LANGUAGE_TAGS[language],
        volume,
        rate: getNormalRate(),
        // With ducking, the library deactivates the session after each phrase, even during a tone.
        ducking: false,
      });
      await session.runWhileActive(() => speakToEnd(text));
    },
  };
}

import checkpointToneUrl from '../../../src/assets/sounds/checkpoint_alert.wav';
import hazardToneUrl from '../../../src/assets/sounds/hazard_alert.wav';
import overspeedToneUrl from '../../../src/assets/sounds/overspeed_alert.wav';
import type { SoundService, SpeechService, Tone } from '../../../src/shared/services';

const TONE_URLS: Record<Tone, string> = {
  checkpoint: checkpointToneUrl,
  overspeed: overspeedToneUrl,
  hazard: hazardToneUrl,
};

export const browserSound: SoundService = {
  playTone: (tone, { volume }) =>
    new Promise((resolve, reject) => {
      const audio = new Audio(TONE_URLS[tone]);
      audio.volume = volume;
      audio.onended = () => resolve();
      audio.play().catch(reject);
    }),
};

export const browserSpeech: SpeechService = {
  speak: (text, { language, volume }) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = language;
      utterance.volume = volume;
      utterance.onend = () => resolve();
      utterance.onerror = event => reject(new Error(`Speech synthesis failed: ${event.error}`));
      speechSynthesis.speak(utterance);
    }),
};

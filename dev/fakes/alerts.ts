import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CallStateService,
  LocalNotification,
  NotificationChannel,
  NotificationService,
  SoundService,
  SpeechService,
  Tone,
  VibrationService,
} from '../../src/shared/services';
import type { Language } from '../../src/shared/types/language';
import { type Failable, runUnlessFailing } from './failure';

interface FakeSound extends SoundService, Failable {
  playedTones: { tone: Tone; volume: number; isCallActive: boolean }[];
  /** The time until `playTone` resolves. */
  toneDurationMs: number;
  /** The phone's media volume, 0 to 1. A tone outside a call fails at 0. */
  mediaVolume: number;
}

export function createFakeSound(): FakeSound {
  const sound: FakeSound = {
    shouldFail: false,
    playedTones: [],
    toneDurationMs: 0,
    mediaVolume: 0.5,
    playTone: async (tone, options) => {
      if (sound.mediaVolume === 0 && !options.isCallActive) {
        throw new Error('The media volume is 0');
      }
      await runUnlessFailing(sound, 'playTone', () => sound.playedTones.push({ tone, ...options }));
      await new Promise(resolve => setTimeout(resolve, sound.toneDurationMs));
    },
  };
  return sound;
}

interface FakeSpeech extends SpeechService, Failable {
  utterances: { text: string; language: Language; volume: number }[];
  /** The time until `speak` resolves. */
  durationMs: number;
}

export function createFakeSpeech(): FakeSpeech {
  const speech: FakeSpeech = {
    shouldFail: false,
    utterances: [],
    durationMs: 0,
    speak: async (text, options) => {
      await runUnlessFailing(speech, 'speak', () => speech.utterances.push({ text, ...options }));
      await new Promise(resolve => setTimeout(resolve, speech.durationMs));
    },
  };
  return speech;
}

interface FakeVibration extends VibrationService {
  vibrationCount: number;
}

export function createFakeVibration(): FakeVibration {
  const vibration: FakeVibration = {
    vibrationCount: 0,
    vibrate: () => {
      vibration.vibrationCount += 1;
    },
  };
  return vibration;
}

interface FakeNotifications extends NotificationService, Failable {
  /** The notifications that are on screen now. */
  state: StoreApi<LocalNotification[]>;
  getVisible: () => LocalNotification[];
  /** Every notification ever shown, in order. */
  history: LocalNotification[];
  channelNames: Record<NotificationChannel, string> | null;
}

export function createFakeNotifications(): FakeNotifications {
  const state = createStore<LocalNotification[]>(() => []);

  function getVisibleExcept(id: string): LocalNotification[] {
    return state.getState().filter(notification => notification.id !== id);
  }

  const notifications: FakeNotifications = {
    shouldFail: false,
    state,
    getVisible: state.getState,
    history: [],
    channelNames: null,
    createChannels: names =>
      runUnlessFailing(notifications, 'createChannels', () => {
        notifications.channelNames = names;
      }),
    showNotification: notification =>
      runUnlessFailing(notifications, 'showNotification', () => {
        notifications.history.push(notification);
        state.setState([...getVisibleExcept(notification.id), notification], true);
      }),
    cancelNotification: id =>
      runUnlessFailing(notifications, 'cancelNotification', () => {
        state.setState(getVisibleExcept(id), true);
      }),
  };
  return notifications;
}

interface FakeCallState extends CallStateService, Failable {
  state: StoreApi<boolean>;
  setCallActive: (isCallActive: boolean) => void;
}

export function createFakeCallState(): FakeCallState {
  const state = createStore<boolean>(() => false);
  const callState: FakeCallState = {
    shouldFail: false,
    state,
    setCallActive: isCallActive => state.setState(isCallActive),
    isCallActive: () => runUnlessFailing(callState, 'isCallActive', state.getState),
  };
  return callState;
}

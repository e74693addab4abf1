import type { Language } from '../types/language';

export type Tone = 'checkpoint' | 'overspeed' | 'hazard';

export interface SoundService {
  /** Resolves when the tone has ended, and rejects when it cannot be heard. `volume` is 0 to 1. */
  playTone: (tone: Tone, options: { volume: number; isCallActive: boolean }) => Promise<void>;
}

export interface SpeechService {
  /** Lowers other audio while speaking. Resolves at the end, and rejects without a voice. */
  speak: (text: string, options: { language: Language; volume: number }) => Promise<void>;
}

export interface VibrationService {
  vibrate: () => void;
}

/**
 * A tone's channel plays that tone, and `notice` the phone's notification sound.
 * Every channel but `status` vibrates and shows a banner.
 */
export type NotificationChannel = Tone | 'notice' | 'silent' | 'status';

export interface LocalNotification {
  /** Showing an `id` again replaces the notification, and alerts again. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
}

export interface NotificationService {
  /** Creates the Android channels, or renames them after a change of language. */
  createChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
}

export interface CallStateService {
  /** Includes a call that is ringing or being screened. */
  isCallActive: () => Promise<boolean>;
}

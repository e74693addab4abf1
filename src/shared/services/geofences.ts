import type { Coordinates } from '../types/geo';
import type { LocalNotification } from './alerts';
import type { Unsubscribe } from './device';

export interface Geofence extends Coordinates {
  id: string;
  radiusM: number;
  /** The boundary crossing that wakes the app. */
  transition: 'entry' | 'exit';
}

/** The phone stores these, because a wake-up begins before the app's code has loaded. */
export interface WakeUpNotifications {
  ongoing: { title: string; body: string };
  /** Shown when the phone does not let the app run. A tap opens the app. */
  fallback: Omit<LocalNotification, 'id'>;
}

/** Geofences stay registered after the process ends, a reboot or an update. They use no GPS. */
export interface GeofenceService {
  /** Replaces all geofences. iOS accepts 20. Rejects when the phone cannot monitor them. */
  setGeofences: (geofences: Geofence[], notifications: WakeUpNotifications) => Promise<void>;
  /** The phone's cached position, from any source. Reading it does not start GPS. */
  getLastPosition: () => Promise<Coordinates | null>;
  /**
   * Calls `listener` at each wake-up, including the one that launched the process. On Android the
   * foreground service is then running, until `ForegroundService.stop`.
   */
  subscribeToWakeUps: (listener: () => void) => Unsubscribe;
  /** Cancels the fallback notification, which iOS otherwise shows 60 s after a wake-up. */
  finishWakeUp: () => void;
}

import type { Coordinates } from '../types/geo';
import type { LocalNotification } from './alerts';
import type { Unsubscribe } from './device';

export interface Geofence extends Coordinates {
  id: string;
  radiusM: number;
  /** The boundary crossing that wakes the app. */
  transition: 'entry' | 'exit';
}

export type StoredNotification = Omit<LocalNotification, 'id'>;

/** The phone stores these, and shows them without running JavaScript. A tap opens the app. */
export interface GeofenceNotifications {
  ongoing: { title: string; body: string };
  /** The phone did not let a wake-up run the app. */
  fallback: StoredNotification;
  /** Precise location is no longer allowed all the time, so no geofence can wake the app. */
  permissionLost: StoredNotification;
  /** Android will soon reset the unopened app's permissions, or iOS has not let it check them. */
  reminder: StoredNotification;
}

/** Geofences stay registered after the process ends, a reboot or an update. They use no GPS. */
export interface GeofenceService {
  /**
   * Replaces all geofences. iOS accepts 20. Rejects when the phone cannot monitor them. While there
   * are any, the phone checks the location permission periodically.
   */
  setGeofences: (geofences: Geofence[], notifications: GeofenceNotifications) => Promise<void>;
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

import type { Fix } from '../types/geo';
import type { Unsubscribe } from './device';

export interface LocationListener {
  onFix: (fix: Fix) => void;
  /** The phone's location switch is off. The watch may deliver nothing until it is recreated. */
  onSwitchedOff: () => void;
}

export interface LocationService {
  /** Delivers about one fix a second. At most one watch may be active. */
  watchPosition: (listener: LocationListener) => Unsubscribe;
}

/** `denied` can be requested again; `blocked` can be changed only in the phone's settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  location: PermissionStatus | 'approximate';
  backgroundLocation: PermissionStatus;
  notifications: PermissionStatus;
}

export type PermissionName = keyof Permissions;

export interface PermissionService {
  /** Android never reports `blocked` here: only `requestPermission` reveals it. */
  checkPermissions: () => Promise<Permissions>;
  requestPermission: (name: PermissionName) => Promise<Permissions[PermissionName]>;
  /** Opens the phone's settings for the app, its notifications, location or Battery Saver. */
  openSettings: (page: 'app' | 'notifications' | 'location' | 'batterySaver') => Promise<void>;
}

export interface PowerRestrictions {
  /** Battery Saver is on, in a mode that stops GPS while the screen is off. */
  isBatterySaverOn: boolean;
  /** The user has restricted the app's battery use, so Android stops its foreground service. */
  isBackgroundRestricted: boolean;
}

export interface PowerService {
  checkRestrictions: () => Promise<PowerRestrictions>;
}

export interface OngoingNotification {
  title: string;
  body: string;
  stopLabel: string;
}

export interface ForegroundServiceListener {
  /** The service has ended, whether the app or the system stopped it. */
  onDestroyed: () => void;
  /** The user pressed the notification's Stop action. The service is still running. */
  onStopPressed: () => void;
}

/**
 * Keeps location updates and timers running in the background on Android. iOS needs no service.
 * Calls of `start` and `stop` must not overlap.
 */
export interface ForegroundService {
  /**
   * Starts the service, or updates its notification if it is running. Rejects when Android refuses,
   * as it does in the background except just after the app was visible, or after a geofence event.
   */
  start: (notification: OngoingNotification) => Promise<void>;
  stop: () => Promise<void>;
  subscribe: (listener: ForegroundServiceListener) => Unsubscribe;
}

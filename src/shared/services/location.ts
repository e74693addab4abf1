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
  /** Opens the phone's settings for the app, its notifications, or the location switch. */
  openSettings: (page: 'app' | 'notifications' | 'location') => Promise<void>;
}

export interface ForegroundService {
  /**
   * Keeps location updates and timers running in the background, with an ongoing notification.
   * Call it only while the app is visible. Rejects when the service cannot start.
   * Both methods are idempotent, and do nothing on iOS, which needs no service.
   */
  start: (notification: { title: string; body: string }) => Promise<void>;
  stop: () => Promise<void>;
}

import type { TestPhone } from './testPhone';

export interface LocationActivity {
  isWatching: boolean;
  isServiceRunning: boolean;
}

export const ACTIVE: LocationActivity = { isWatching: true, isServiceRunning: true };
export const WATCH_ONLY: LocationActivity = { isWatching: true, isServiceRunning: false };
export const STOPPED: LocationActivity = { isWatching: false, isServiceRunning: false };

/** Whether the location watch and the foreground service run. */
export function getLocationActivity({ fakes }: TestPhone): LocationActivity {
  return {
    isWatching: fakes.location.isWatching(),
    isServiceRunning: fakes.foregroundService.isRunning,
  };
}

import type { Permissions } from '../../shared/services';

export interface LocationConditions {
  permissions: Permissions;
  backgroundAlerts: boolean;
  isForeground: boolean;
  /** The app has been idle in the background for too long. */
  isPaused: boolean;
}

export function canAlertInBackground({
  permissions,
  backgroundAlerts,
  isPaused,
}: Omit<LocationConditions, 'isForeground'>): boolean {
  const isPermitted =
    permissions.location === 'granted' && permissions.backgroundLocation === 'granted';
  return isPermitted && backgroundAlerts && !isPaused;
}

/** An approximate fix cannot pass the on-road test, but still helps a rescue request. */
export function shouldWatchLocation(conditions: LocationConditions): boolean {
  const { location } = conditions.permissions;
  return conditions.isForeground
    ? location === 'granted' || location === 'approximate'
    : canAlertInBackground(conditions);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Permissions, Services } from '../shared/services';

const NO_PERMISSIONS: Permissions = {
  location: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
};

/** What the phone allows. It is never persisted, because it can change while the app is closed. */
export interface PermissionsState {
  permissions: Permissions;
  isLocationSwitchedOff: boolean;
  /** The foreground service did not start. Resetting this to false retries it. */
  hasBackgroundServiceFailed: boolean;
}

type PermissionServices = Pick<Services, 'permissions' | 'logger'>;

/** Resolves to `fallback` when the phone cannot be asked. */
export async function loadPermissions(
  { permissions, logger }: PermissionServices,
  fallback: Permissions,
): Promise<Permissions> {
  try {
    return await permissions.checkPermissions();
  } catch (error) {
    logger.warn('Cannot check permissions', error);
    return fallback;
  }
}

export async function createPermissionsStore(
  services: PermissionServices,
): Promise<StoreApi<PermissionsState>> {
  const permissions = await loadPermissions(services, NO_PERMISSIONS);
  return createStore<PermissionsState>(() => ({
    permissions,
    isLocationSwitchedOff: false,
    hasBackgroundServiceFailed: false,
  }));
}

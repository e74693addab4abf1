import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Permissions, PowerRestrictions, Services } from '../shared/services';

const NO_PERMISSIONS: Permissions = {
  location: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
};

/** What the phone allows. It is never persisted, because it can change while the app is closed. */
export interface PermissionsState extends PowerRestrictions {
  permissions: Permissions;
  isLocationSwitchedOff: boolean;
  /** The foreground service did not start. Resetting this to false retries it. */
  hasBackgroundServiceFailed: boolean;
  /** The geofences could not be registered. Resetting this to false retries it. */
  hasAutomaticStartFailed: boolean;
  /** The disclosure that precedes a request for background location is waiting for an answer. */
  isDisclosureOpen: boolean;
}

type PermissionServices = Pick<Services, 'permissions' | 'power' | 'logger'>;

/** Resolves to `fallback` when the native call fails. */
async function loadPermissions(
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

/** Keeps the known permissions when the native call fails. */
export async function refreshPermissions(
  services: PermissionServices,
  store: StoreApi<PermissionsState>,
): Promise<void> {
  const permissions = await loadPermissions(services, store.getState().permissions);
  if (!shallow(permissions, store.getState().permissions)) {
    store.setState({ permissions });
  }
}

/** Keeps the known restrictions when the native call fails. */
export async function refreshPowerRestrictions(
  { power, logger }: PermissionServices,
  store: StoreApi<PermissionsState>,
): Promise<void> {
  try {
    store.setState(await power.checkRestrictions());
  } catch (error) {
    logger.warn('Cannot check power restrictions', error);
  }
}

export async function createPermissionsStore(
  services: PermissionServices,
): Promise<StoreApi<PermissionsState>> {
  const permissions = await loadPermissions(services, NO_PERMISSIONS);
  const store = createStore<PermissionsState>(() => ({
    permissions,
    isLocationSwitchedOff: false,
    isBatterySaverOn: false,
    isBackgroundRestricted: false,
    hasBackgroundServiceFailed: false,
    hasAutomaticStartFailed: false,
    isDisclosureOpen: false,
  }));
  await refreshPowerRestrictions(services, store);
  return store;
}

import { shallow } from 'zustand/vanilla/shallow';

import type { PermissionName, Permissions } from '../shared/services';
import type { AlertLimitation } from '../shared/types/alertLimitation';
import { loadPermissions } from '../store/permissionsStore';
import { refreshQuery } from '../store/queries';
import type { RuntimeContext } from './context';

/** A request that ends sooner than this was answered by the phone, without showing a dialog. */
const MIN_DIALOG_DURATION_MS = 500;

type Status = Permissions[PermissionName];

/** Neither promise rejects: a failure is logged, and the store keeps the known state. */
export interface PermissionsController {
  requestPermission: (name: PermissionName) => Promise<Status>;
  /** Asks for the permission, opens the phone's settings, or retries what failed. */
  resolveLimitation: (limitation: AlertLimitation) => Promise<void>;
  stop: () => void;
}

export function startPermissions({ services, store }: RuntimeContext): PermissionsController {
  function getPermissions(): Permissions {
    return store.permissions.getState().permissions;
  }

  async function refreshPermissions(): Promise<void> {
    const permissions = await loadPermissions(services, getPermissions());
    if (!shallow(permissions, getPermissions())) {
      store.permissions.setState({ permissions });
    }
  }

  async function requestPermission(name: PermissionName): Promise<Status> {
    try {
      const status = await services.permissions.requestPermission(name);
      // One answer can change several permissions.
      await refreshPermissions();
      return status;
    } catch (error) {
      services.logger.warn(`Cannot request permission "${name}"`, error);
      return getPermissions()[name];
    }
  }

  /** Opens the settings only when no dialog could be shown, never right after a refusal. */
  async function obtainPermission(name: PermissionName): Promise<void> {
    const requestedAtMs = Date.now();
    const status = getPermissions()[name] === 'blocked' ? 'blocked' : await requestPermission(name);
    const wasDialogShown = Date.now() - requestedAtMs >= MIN_DIALOG_DURATION_MS;
    if (!wasDialogShown && (status === 'blocked' || status === 'approximate')) {
      await services.permissions.openSettings(name === 'notifications' ? 'notifications' : 'app');
    }
  }

  /** Both platforms grant background location only on top of foreground location. */
  async function obtainBackgroundLocation(): Promise<void> {
    if (getPermissions().location !== 'granted') {
      await obtainPermission('location');
    }
    const { location, backgroundLocation } = getPermissions();
    if (location === 'granted' && backgroundLocation !== 'granted') {
      await obtainPermission('backgroundLocation');
    }
  }

  const resolvers: Record<AlertLimitation, () => Promise<void> | void> = {
    location_denied: () => obtainPermission('location'),
    location_approximate: () => obtainPermission('location'),
    location_switched_off: () => services.permissions.openSettings('location'),
    no_road_data: () => refreshQuery(store.queryClient, store.queries.staticData),
    background_location_denied: obtainBackgroundLocation,
    notifications_denied: () => obtainPermission('notifications'),
    background_service_failed: () =>
      store.permissions.setState({ hasBackgroundServiceFailed: false }),
  };

  async function resolveLimitation(limitation: AlertLimitation): Promise<void> {
    try {
      await resolvers[limitation]();
    } catch (error) {
      services.logger.warn(`Cannot resolve limitation "${limitation}"`, error);
    }
  }

  const stop = store.session.subscribe((session, previous) => {
    if (session.isForeground && !previous.isForeground) {
      void refreshPermissions();
    }
  });

  return { requestPermission, resolveLimitation, stop };
}

import type { PermissionName, Permissions } from '../shared/services';
import type { AlertLimitation } from '../shared/types/alertLimitation';
import { refreshPermissions, refreshPowerRestrictions } from '../store/permissionsStore';
import { refreshQuery } from '../store/queries';
import type { RuntimeContext } from './context';
import { attemptCall } from './driving/serviceCalls';

/** A request that ends sooner than this was answered by the phone, without showing a dialog. */
const MIN_DIALOG_DURATION_MS = 500;

type Status = Permissions[PermissionName];

/** No promise rejects: a failure is logged, and the store keeps the known state. */
export interface PermissionsController {
  requestPermission: (name: PermissionName) => Promise<Status>;
  /** Asks for the permission, opens the disclosure or the phone's settings, or retries what failed. */
  resolveLimitation: (limitation: AlertLimitation) => Promise<void>;
  /** Asks for background location. Google Play requires a disclosure directly before that. */
  acceptDisclosure: () => Promise<void>;
  declineDisclosure: () => void;
  stop: () => void;
}

export function startPermissions({ services, store }: RuntimeContext): PermissionsController {
  function getPermissions(): Permissions {
    return store.permissions.getState().permissions;
  }

  async function requestPermission(name: PermissionName): Promise<Status> {
    try {
      const status = await services.permissions.requestPermission(name);
      // One answer can change several permissions.
      await refreshPermissions(services, store.permissions);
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
    background_location_denied: () => store.permissions.setState({ isDisclosureOpen: true }),
    background_restricted: () => services.permissions.openSettings('app'),
    battery_saver_on: () => services.permissions.openSettings('batterySaver'),
    notifications_denied: () => obtainPermission('notifications'),
    background_service_failed: () =>
      store.permissions.setState({ hasBackgroundServiceFailed: false }),
    automatic_start_failed: () => store.permissions.setState({ hasAutomaticStartFailed: false }),
  };

  async function resolveLimitation(limitation: AlertLimitation): Promise<void> {
    await attemptCall(services.logger, `resolve limitation "${limitation}"`, resolvers[limitation]);
  }

  function closeDisclosure(): void {
    store.permissions.setState({ isDisclosureOpen: false });
  }

  async function acceptDisclosure(): Promise<void> {
    closeDisclosure();
    await attemptCall(services.logger, 'obtain background location', obtainBackgroundLocation);
  }

  const stop = store.session.subscribe((session, previous) => {
    if (session.isForeground && !previous.isForeground) {
      void refreshPermissions(services, store.permissions);
      void refreshPowerRestrictions(services, store.permissions);
    }
  });

  return {
    requestPermission,
    resolveLimitation,
    acceptDisclosure,
    declineDisclosure: closeDisclosure,
    stop,
  };
}

import { getDistanceBetweenM } from '../../src/domain/road/geometry';
import type {
  AppStateService,
  Geofence,
  GeofenceService,
  GeofenceNotifications,
  NotificationService,
  PermissionService,
} from '../../src/shared/services';
import type { Coordinates } from '../../src/shared/types/geo';
import { type Failable, runUnlessFailing } from './failure';
import type { FakeForegroundService } from './foregroundService';

const MAX_GEOFENCE_COUNT = 20;
const FALLBACK_NOTIFICATION_ID = 'geofence-fallback';
const PERMISSION_NOTIFICATION_ID = 'geofence-permission';

interface FakeGeofences extends GeofenceService, Failable {
  getRegistered: () => Geofence[];
  /** The time from a boundary crossing to its event. */
  eventDelayMs: number;
  /** Called at a wake-up that finds no process. */
  launchProcess: () => void;
  /** Moves the phone, whether or not the app is watching its position. */
  movePhone: (position: Coordinates) => void;
  /** One run of the periodic job, which needs no process. */
  runPermissionCheck: () => Promise<void>;
}

function isInside(geofence: Geofence, position: Coordinates): boolean {
  return getDistanceBetweenM(geofence, position) <= geofence.radiusM;
}

function hasCrossed(geofence: Geofence, from: Coordinates, to: Coordinates): boolean {
  const isEntry = geofence.transition === 'entry';
  return isInside(geofence, from) !== isEntry && isInside(geofence, to) === isEntry;
}

/** Android's geofences and their receiver. Only a boundary crossing causes an event. */
export function createFakeGeofences(
  service: FakeForegroundService,
  notifications: NotificationService,
  permissions: PermissionService,
  appState: AppStateService,
): FakeGeofences {
  // Read now, because the system's timers are not paused with the app's.
  const startSystemTimer = setTimeout;
  const listeners = new Set<() => void>();
  let registered: Geofence[] = [];
  let storedNotifications: GeofenceNotifications | undefined;
  let phonePosition: Coordinates | null = null;
  let hasUndeliveredWakeUp = false;
  let isPermissionLost = false;

  /** Resolves to true if the permission was lost since the previous call. */
  async function recordPermission(): Promise<boolean> {
    const { location, backgroundLocation } = await permissions.checkPermissions();
    const wasLost = isPermissionLost;
    isPermissionLost = location !== 'granted' || backgroundLocation !== 'granted';
    return isPermissionLost && !wasLost;
  }

  appState.subscribe(isForeground => {
    if (isForeground) {
      recordPermission().catch(() => undefined);
    }
  });

  function receiveEvent(): void {
    if (!storedNotifications || registered.length === 0 || service.isRunning) {
      return;
    }
    const { ongoing, fallback } = storedNotifications;
    if (service.shouldFail) {
      void notifications.showNotification({ ...fallback, id: FALLBACK_NOTIFICATION_ID });
      return;
    }
    service.startBySystem({ ...ongoing, stopLabel: '' });
    hasUndeliveredWakeUp = listeners.size === 0;
    if (hasUndeliveredWakeUp) {
      geofences.launchProcess();
    }
    listeners.forEach(listener => listener());
  }

  const geofences: FakeGeofences = {
    shouldFail: false,
    eventDelayMs: 0,
    launchProcess: () => undefined,
    getRegistered: () => registered,
    movePhone: position => {
      const previous = phonePosition ?? position;
      phonePosition = { lat: position.lat, lng: position.lng };
      if (registered.some(geofence => hasCrossed(geofence, previous, position))) {
        startSystemTimer(receiveEvent, geofences.eventDelayMs);
      }
    },
    runPermissionCheck: async () => {
      if (storedNotifications && registered.length > 0 && (await recordPermission())) {
        const { permissionLost } = storedNotifications;
        await notifications.showNotification({ ...permissionLost, id: PERMISSION_NOTIFICATION_ID });
      }
    },
    setGeofences: async (newGeofences, newNotifications) => {
      if (newGeofences.length > MAX_GEOFENCE_COUNT) {
        throw new Error(`${newGeofences.length} geofences exceed ${MAX_GEOFENCE_COUNT}`);
      }
      await runUnlessFailing(geofences, 'setGeofences', () => {
        registered = newGeofences;
        storedNotifications = newNotifications;
      });
    },
    getLastPosition: () => Promise.resolve(phonePosition),
    subscribeToWakeUps: listener => {
      listeners.add(listener);
      if (hasUndeliveredWakeUp) {
        hasUndeliveredWakeUp = false;
        listener();
      }
      return () => listeners.delete(listener);
    },
    finishWakeUp: () => {
      notifications.cancelNotification(FALLBACK_NOTIFICATION_ID).catch(() => undefined);
    },
  };
  return geofences;
}

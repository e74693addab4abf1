import {
  addExitGeofence,
  EXIT_RADIUS_M,
  getEntryGeofences,
  isNearRoad,
} from '../../domain/automaticStart/geofences';
import { getDistanceBetweenM } from '../../domain/road/geometry';
import { getRoadNetwork } from '../../domain/road/network';
import { canAlertInBackground } from '../../domain/tracking/locationPolicy';
import type { RoadSegment } from '../../shared/api/types';
import type { Geofence, GeofenceNotifications } from '../../shared/services';
import type { Coordinates } from '../../shared/types/geo';
import { combineUnsubscribes, type RuntimeContext } from '../context';
import { attemptCall, createTaskQueue } from '../driving/serviceCalls';
import { getLocationConditions } from './locationConditions';
import { getNoticeChannel } from './statusNotices';

interface GeofenceSync {
  /** Whether the settings and the permissions ask for automatic start. */
  isEnabled: () => boolean;
  /** Whether the settings ask for it, but the permissions that the app last read do not allow it. */
  lacksPermission: () => boolean;
  /** Whether a geofence will start alerts again after a pause. */
  isAutomaticStartActive: () => boolean;
  isNearRoad: (position: Coordinates) => boolean;
  /** Registers the geofences around the phone's position. Then calls `onRegistered`. */
  registerGeofences: (onRegistered?: () => void) => void;
  /** Keeps the exit geofence around a phone that is not driving, in case the process is killed. */
  followPosition: (position: Coordinates) => void;
  dispose: () => void;
}

/** Synchronises the phone's geofences with the road, the settings and the permissions. */
export function startGeofenceSync(context: RuntimeContext): GeofenceSync {
  const { services, store } = context;
  const enqueueTask = createTaskQueue(services.logger, 'register geofences');
  let segments: RoadSegment[] | undefined;
  let entryGeofences: Geofence[] = [];
  let followedPosition: Coordinates | undefined;

  function isSwitchedOn(): boolean {
    const { automaticStart, backgroundAlerts } = store.settings.getState();
    return automaticStart && backgroundAlerts;
  }

  function isEnabled(): boolean {
    return isSwitchedOn() && canAlertInBackground(getLocationConditions(store, false));
  }

  function getNotifications(): GeofenceNotifications {
    const texts = store.i18n.t('alertStatus', { returnObjects: true });
    const channel = getNoticeChannel(context);
    return {
      ongoing: texts.ongoing,
      fallback: { ...texts.fallback, channel },
      permissionLost: { ...texts.permissionLost, channel },
      reminder: { ...texts.reminder, channel: 'status' },
    };
  }

  /** Without the permission they stay, so that the phone's check sees its loss and its return. */
  async function replaceGeofences(): Promise<void> {
    if (!isSwitchedOn()) {
      await services.geofences.setGeofences([], getNotifications());
    } else if (isEnabled() && segments) {
      const position = (await services.geofences.getLastPosition()) ?? followedPosition ?? null;
      const geofences = addExitGeofence(entryGeofences, position);
      await services.geofences.setGeofences(geofences, getNotifications());
    }
  }

  function registerGeofences(onRegistered?: () => void): void {
    enqueueTask(async () => {
      const isRegistered = await attemptCall(services.logger, 'set geofences', replaceGeofences);
      store.permissions.setState({ hasAutomaticStartFailed: !isRegistered && isEnabled() });
      onRegistered?.();
    });
  }

  function handleChange(): void {
    registerGeofences();
  }

  function updateRoad(): void {
    const staticData = store.queryClient.getQueryData(store.queries.staticData.queryKey);
    if (staticData && staticData.segments !== segments) {
      segments = staticData.segments;
      entryGeofences = getEntryGeofences(getRoadNetwork(segments));
      registerGeofences();
    }
  }

  updateRoad();
  store.i18n.on('languageChanged', handleChange);
  return {
    isEnabled,
    lacksPermission: () => isSwitchedOn() && !isEnabled(),
    isAutomaticStartActive: () =>
      isEnabled() &&
      entryGeofences.length > 0 &&
      !store.permissions.getState().hasAutomaticStartFailed,
    isNearRoad: position => isNearRoad(entryGeofences, position),
    registerGeofences,
    followPosition: position => {
      const distanceM = followedPosition
        ? getDistanceBetweenM(followedPosition, position)
        : Infinity;
      if (distanceM > EXIT_RADIUS_M / 2 && isEnabled()) {
        followedPosition = position;
        registerGeofences();
      }
    },
    dispose: combineUnsubscribes(
      store.queryClient.getQueryCache().subscribe(updateRoad),
      // Android may have removed the geofences while alerts were paused.
      store.session.subscribe((session, previous) => {
        if (session.isForeground && !previous.isForeground) {
          registerGeofences();
        }
      }),
      store.settings.subscribe((settings, previous) => {
        const names = ['automaticStart', 'backgroundAlerts', 'soundOn'] as const;
        if (names.some(name => settings[name] !== previous[name])) {
          registerGeofences();
        }
      }),
      // Switching location off removes Android's geofences. Resetting the failure is a retry.
      store.permissions.subscribe((state, previous) => {
        if (
          state.permissions !== previous.permissions ||
          (previous.isLocationSwitchedOff && !state.isLocationSwitchedOff) ||
          (previous.hasAutomaticStartFailed && !state.hasAutomaticStartFailed)
        ) {
          registerGeofences();
        }
      }),
      () => store.i18n.off('languageChanged', handleChange),
    ),
  };
}

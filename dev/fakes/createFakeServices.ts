import type { MapComponents, Services } from '../../src/shared/services';
import {
  createFakeCallState,
  createFakeNotifications,
  createFakeSound,
  createFakeSpeech,
  createFakeVibration,
} from './alerts';
import {
  createFakeAppState,
  createFakeKeepAwake,
  createFakeLinking,
  createFakeLocale,
  createFakeLogger,
  createFakeNetwork,
  createFakeStorage,
} from './device';
import { createFakeForegroundService } from './foregroundService';
import { createFakeGeofences } from './geofences';
import { createFakeLocation, createFakePermissions } from './location';
import { createFakePhotos } from './photos';
import { createFakePower } from './power';
import { createFakeSocketServices } from './socket';

interface FakeServicesOptions extends Pick<Services, 'apiBaseUrl' | 'fetch'> {
  /** Null for a runtime that renders no screen. */
  map: MapComponents | null;
}

const EMPTY_MAP: MapComponents = { MapView: () => null, Polyline: () => null, Marker: () => null };

/**
 * An Android phone with the app in the foreground, online and in English, with every permission granted.
 * The return type is inferred, so that each service keeps its fake's controls.
 */
export function createFakeServices({ apiBaseUrl, fetch, map }: FakeServicesOptions) {
  const network = createFakeNetwork();
  const appState = createFakeAppState();
  const foregroundService = createFakeForegroundService(appState);
  const notifications = createFakeNotifications();
  const permissions = createFakePermissions();
  const geofences = createFakeGeofences(foregroundService, notifications, permissions, appState);
  const power = createFakePower();

  /** With the screen off, Android delivers fixes only to a foreground service. */
  function canDeliverFix(): boolean {
    const { isBatterySaverOn } = power.state.getState();
    return appState.isForeground() || (foregroundService.isRunning && !isBatterySaverOn);
  }

  function fetchWhenConnected(request: Request): Promise<Response> {
    return network.isConnected()
      ? fetch(request)
      : Promise.reject(new TypeError('Network request failed'));
  }

  return {
    apiBaseUrl,
    fetch: fetchWhenConnected,
    map: map ?? EMPTY_MAP,
    network,
    appState,
    callState: createFakeCallState(),
    foregroundService,
    geofences,
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    locale: createFakeLocale(),
    location: createFakeLocation({ canDeliverFix, onMove: geofences.movePhone }),
    logger: createFakeLogger(),
    notifications,
    permissions,
    photos: createFakePhotos(),
    power,
    sound: createFakeSound(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    vibration: createFakeVibration(),
    ...createFakeSocketServices(network),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

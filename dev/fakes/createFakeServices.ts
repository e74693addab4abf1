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
import { createFakeForegroundService, createFakeLocation, createFakePermissions } from './location';
import { createFakePhotos } from './photos';
import { createFakeSocketServices } from './socket';

interface FakeServicesOptions extends Pick<Services, 'apiBaseUrl' | 'fetch'> {
  /** Null for a runtime that renders no screen. */
  map: MapComponents | null;
}

const EMPTY_MAP: MapComponents = { MapView: () => null, Polyline: () => null, Marker: () => null };

/**
 * A phone in the foreground, online and in English, with every permission granted.
 * The return type is inferred, so that each service keeps its fake's controls.
 */
export function createFakeServices({ apiBaseUrl, fetch, map }: FakeServicesOptions) {
  const network = createFakeNetwork();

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
    appState: createFakeAppState(),
    callState: createFakeCallState(),
    foregroundService: createFakeForegroundService(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    locale: createFakeLocale(),
    location: createFakeLocation(),
    logger: createFakeLogger(),
    notifications: createFakeNotifications(),
    permissions: createFakePermissions(),
    photos: createFakePhotos(),
    sound: createFakeSound(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
    vibration: createFakeVibration(),
    ...createFakeSocketServices(network),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

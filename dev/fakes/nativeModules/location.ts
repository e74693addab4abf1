import { KMH_PER_MPS, SECOND_MS } from '../../../src/shared/constants/units';
import type { Geofence } from '../../../src/shared/services';
import type { UntimedFix } from '../../testing/simulatedDrive';
import { createModuleEvent, EVENT_EMITTER_METHODS, type Host } from './system';

const MAX_REGION_COUNT = 20;
const FALLBACK_NOTIFICATION_ID = 'geofenceFallback';
const DEFAULT_OPTIONS = { fallback: { title: 'Stored title', hasSound: true }, fallbackDelayS: 60 };

/** The geolocation library and the app's own geofencing module. */
export function createLocationModules(host: Host) {
  const { system } = host;
  const wakeUpEvent = createModuleEvent();
  let isObserving = false;
  let regions: Geofence[] = [];
  let options = DEFAULT_OPTIONS;
  let cancelFallback: (() => void) | null = null;

  const RNCGeolocation = {
    ...EVENT_EMITTER_METHODS,
    setConfiguration: () => undefined,
    startObserving: () => {
      isObserving = true;
    },
    stopObserving: () => {
      isObserving = false;
    },
  };

  const Geofencing = {
    setRegions: (newRegions: Geofence[], newOptions: typeof options) => {
      if (newRegions.length > MAX_REGION_COUNT) {
        return Promise.reject(new Error(`${newRegions.length} regions exceed the limit`));
      }
      regions = newRegions;
      options = newOptions;
      return Promise.resolve();
    },
    getLastPosition: () => Promise.resolve(system.position),
    hasPendingWakeUp: () => cancelFallback !== null,
    finishWakeUp: () => {
      cancelFallback?.();
      cancelFallback = null;
      system.notifications.delete(FALLBACK_NOTIFICATION_ID);
    },
    onWakeUp: wakeUpEvent.subscribe,
  };

  function showFallback(): void {
    const { title, hasSound } = options.fallback;
    system.notifications.set(FALLBACK_NOTIFICATION_ID, { title, hasSound });
  }

  return {
    isObserving: () => isObserving,
    getRegions: () => regions,
    /** What GeofenceMonitor.m does at a region event. */
    beginIosWakeUp: () => {
      cancelFallback = host.schedule(showFallback, options.fallbackDelayS * SECOND_MS);
      wakeUpEvent.emit();
    },
    deliverFix: ({ lat, lng, accuracyM, speedKmh, headingDeg }: UntimedFix) => {
      const speed = (speedKmh ?? 0) / KMH_PER_MPS;
      host.emitDeviceEvent('geolocationDidChange', {
        coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed, heading: headingDeg },
        timestamp: host.getNowMs(),
      });
    },
    modules: { RNCGeolocation, Geofencing },
  };
}

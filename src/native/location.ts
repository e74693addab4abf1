import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { KMH_PER_MPS } from '../shared/constants/units';
import type { LocationListener, LocationService, Unsubscribe } from '../shared/services';
import type { Fix } from '../shared/types/geo';

const FIX_INTERVAL_MS = 1_000;
export const MAX_FIRST_FIX_AGE_MS = 5_000;

/** An unknown speed or heading is negative on iOS and 0 on Android. */
function getMeasuredValue(value: number | null): number | null {
  const isUnknown = value === null || value < 0 || (value === 0 && Platform.OS === 'android');
  return isUnknown ? null : value;
}

function convertToFix({ coords, timestamp }: GeolocationResponse): Fix {
  const speedMps = getMeasuredValue(coords.speed);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speedKmh: speedMps === null ? null : speedMps * KMH_PER_MPS,
    headingDeg: getMeasuredValue(coords.heading),
  };
}

/**
 * iOS starts a watch with its cached position, whatever its age. Android does not, and its
 * timestamps are satellite time, which may differ from the phone's clock.
 */
function isCachedPosition({ timestamp }: GeolocationResponse): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIRST_FIX_AGE_MS;
}

/** iOS reports the switch as a denial, and uses POSITION_UNAVAILABLE for a gap in the signal. */
function isSwitchedOffError(error: GeolocationError): boolean {
  const code = Platform.OS === 'ios' ? error.PERMISSION_DENIED : error.POSITION_UNAVAILABLE;
  return error.code === code;
}

function watchPosition({ onFix, onSwitchedOff }: LocationListener): Unsubscribe {
  let hasDeliveredFix = false;

  function handlePosition(position: GeolocationResponse): void {
    const isValid = position.coords.accuracy > 0;
    if (isValid && (hasDeliveredFix || !isCachedPosition(position))) {
      hasDeliveredFix = true;
      onFix(convertToFix(position));
    }
  }

  // The other errors are a gap in the signal or a missing permission, which the runtime detects.
  function handleError(error: GeolocationError): void {
    if (isSwitchedOffError(error)) {
      onSwitchedOff();
    }
  }

  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  const watchId = Geolocation.watchPosition(handlePosition, handleError, {
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: FIX_INTERVAL_MS,
    maximumAge: 0,
  });
  return () => Geolocation.clearWatch(watchId);
}

/** `Geolocation.getCurrentPosition` must stay unused: on iOS it ends the active watch. */
export const location: LocationService = { watchPosition };

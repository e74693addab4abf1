import { Linking, Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings as openAppSettings,
  PERMISSIONS,
  type PermissionStatus as LibraryStatus,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type { Permissions, PermissionService, PermissionStatus } from '../shared/services';

type LocationStatus = Permissions['location'];

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'CheckpointAlerts';

/** iOS has no public link to these pages. */
const ANDROID_SETTINGS_ACTIONS: Record<string, string | undefined> = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  batterySaver: 'android.settings.BATTERY_SAVER_SETTINGS',
};

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Android ignores a request for the precise permission that omits the approximate one. */
async function getAndroidLocation(getStatuses: typeof checkMultiple): Promise<LocationStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await getStatuses([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  const preciseStatus = STATUSES[statuses[ACCESS_FINE_LOCATION]];
  const isApproximate =
    preciseStatus !== 'granted' && statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return isApproximate ? 'approximate' : preciseStatus;
}

async function checkIosLocation(): Promise<LocationStatus> {
  const status = STATUSES[await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  // `checkLocationAccuracy` rejects until location is authorised.
  const isApproximate = status === 'granted' && (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : status;
}

async function requestIosLocation(): Promise<LocationStatus> {
  if ((await checkIosLocation()) === 'approximate') {
    await requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY });
  } else {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  return checkIosLocation();
}

function checkLocation(): Promise<LocationStatus> {
  return Platform.OS === 'ios' ? checkIosLocation() : getAndroidLocation(checkMultiple);
}

function requestLocation(): Promise<LocationStatus> {
  return Platform.OS === 'ios' ? requestIosLocation() : getAndroidLocation(requestMultiple);
}

async function getBackgroundLocation(getStatus: typeof check): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    return STATUSES[await getStatus(PERMISSIONS.IOS.LOCATION_ALWAYS)];
  }
  const status = await getStatus(PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION);
  // Below Android 10 this permission does not exist, and background access needs none.
  return status === 'unavailable' ? 'granted' : STATUSES[status];
}

/** Both platforms grant background access only as an upgrade of foreground access. */
async function requestBackgroundLocation(): Promise<PermissionStatus> {
  const currentStatus = await checkLocation();
  const locationStatus = currentStatus === 'denied' ? await requestLocation() : currentStatus;
  if (locationStatus === 'denied' || locationStatus === 'blocked') {
    return locationStatus;
  }
  return getBackgroundLocation(request);
}

const REQUESTS = {
  location: requestLocation,
  backgroundLocation: requestBackgroundLocation,
  notifications: async () => STATUSES[(await requestNotifications(['alert', 'sound'])).status],
};

export const permissions: PermissionService = {
  checkPermissions: async () => ({
    location: await checkLocation(),
    backgroundLocation: await getBackgroundLocation(check),
    notifications: STATUSES[(await checkNotifications()).status],
  }),
  requestPermission: name => REQUESTS[name](),
  openSettings: page => {
    const androidAction = ANDROID_SETTINGS_ACTIONS[page];
    if (androidAction && Platform.OS === 'android') {
      return Linking.sendIntent(androidAction);
    }
    return openAppSettings(page === 'notifications' ? 'notifications' : 'application');
  },
};

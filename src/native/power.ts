import type { PowerService } from '../shared/services';
import NativeBackgroundStatusAndroid from './specs/NativeBackgroundStatusAndroid';

/**
 * The `LOCATION_MODE_` constants of `PowerManager` that stop or throttle GPS with the screen off.
 * NO_CHANGE (0) does not, and FOREGROUND_ONLY (3) exempts a foreground service.
 */
const SCREEN_OFF_LOCATION_MODES = [1, 2, 4];

export const power: PowerService = {
  checkRestrictions: async () => {
    const status = NativeBackgroundStatusAndroid;
    // Low Power Mode on iOS does not stop location updates.
    if (!status) {
      return { isBatterySaverOn: false, isBackgroundRestricted: false };
    }
    return {
      isBatterySaverOn: SCREEN_OFF_LOCATION_MODES.includes(await status.getLocationPowerSaveMode()),
      isBackgroundRestricted: await status.isBackgroundRestricted(),
    };
  },
};

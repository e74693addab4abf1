import { power } from './power';
import NativeBackgroundStatusAndroid from './specs/NativeBackgroundStatusAndroid';

jest.mock('./specs/NativeBackgroundStatusAndroid', () => ({
  getLocationPowerSaveMode: jest.fn(),
  isBackgroundRestricted: jest.fn(),
}));

it.each([
  ['NO_CHANGE', 0, false],
  ['GPS_DISABLED_WHEN_SCREEN_OFF', 1, true],
  ['ALL_DISABLED_WHEN_SCREEN_OFF', 2, true],
  ['FOREGROUND_ONLY', 3, false],
  ['THROTTLE_REQUESTS_WHEN_SCREEN_OFF', 4, true],
])('reads LOCATION_MODE_%s (%d) as a restriction: %s', async (_name, mode, isBatterySaverOn) => {
  jest.mocked(NativeBackgroundStatusAndroid!).getLocationPowerSaveMode.mockResolvedValue(mode);

  await expect(power.checkRestrictions()).resolves.toMatchObject({ isBatterySaverOn });
});

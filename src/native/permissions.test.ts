import { Linking, Platform } from 'react-native';
import * as library from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual<object>('react-native-permissions/mock'),
);

type Statuses = Partial<Record<library.Permission, library.PermissionStatus>>;

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_BACKGROUND_LOCATION } =
  library.PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS } = library.PERMISSIONS.IOS;
const mocked = jest.mocked(library);

/** Permissions start as `initial`, or denied. Requesting one applies its entry in `answers`. */
function setUpPermissions(initial: Statuses, answers: Statuses = {}): void {
  const statuses = { ...initial };

  function check(permission: library.Permission): Promise<library.PermissionStatus> {
    return Promise.resolve(statuses[permission] ?? 'denied');
  }

  function request(permission: library.Permission): Promise<library.PermissionStatus> {
    statuses[permission] = answers[permission] ?? statuses[permission];
    return check(permission);
  }

  function applyToEach(getStatus: typeof check): typeof library.checkMultiple {
    return async names => {
      const entries = await Promise.all(names.map(async name => [name, await getStatus(name)]));
      return Object.fromEntries(entries) as Required<Statuses>;
    };
  }

  mocked.check.mockImplementation(check);
  mocked.request.mockImplementation(request);
  mocked.checkMultiple.mockImplementation(applyToEach(check));
  mocked.requestMultiple.mockImplementation(applyToEach(request));
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('requests precise and approximate location together', async () => {
    setUpPermissions({});

    await permissions.requestPermission('location');

    expect(mocked.requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ] as const)('reads precise %s and approximate %s as %s', async (fine, coarse, expected) => {
    setUpPermissions({}, { [ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse });

    expect(await permissions.requestPermission('location')).toBe(expected);
  });

  it('treats background location as granted below Android 10', async () => {
    setUpPermissions({ [ACCESS_BACKGROUND_LOCATION]: 'unavailable' });

    expect((await permissions.checkPermissions()).backgroundLocation).toBe('granted');
  });

  it('does not request background location when location is refused', async () => {
    setUpPermissions({});

    expect(await permissions.requestPermission('backgroundLocation')).toBe('denied');
    expect(mocked.request).not.toHaveBeenCalled();
  });

  it('opens the system page of the location switch', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent');

    await permissions.openSettings('location');

    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    mocked.checkLocationAccuracy.mockResolvedValue('full');
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ] as const)(
    'reads location %s as %s without asking for its accuracy',
    async (status, expected) => {
      setUpPermissions({ [LOCATION_WHEN_IN_USE]: status });
      mocked.checkLocationAccuracy.mockRejectedValue(new Error('cannot_check_location_accuracy'));

      expect((await permissions.checkPermissions()).location).toBe(expected);
    },
  );

  it('reads reduced accuracy as approximate', async () => {
    setUpPermissions({ [LOCATION_WHEN_IN_USE]: 'granted' });
    mocked.checkLocationAccuracy.mockResolvedValue('reduced');

    expect((await permissions.checkPermissions()).location).toBe('approximate');
  });

  it('asks for full accuracy when location is approximate', async () => {
    setUpPermissions({ [LOCATION_WHEN_IN_USE]: 'granted' });
    mocked.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.requestPermission('location')).toBe('granted');
    expect(mocked.requestLocationAccuracy).toHaveBeenCalledTimes(1);
  });

  it('requests When In Use before Always', async () => {
    setUpPermissions({}, { [LOCATION_WHEN_IN_USE]: 'granted', [LOCATION_ALWAYS]: 'granted' });

    await permissions.requestPermission('backgroundLocation');

    expect(mocked.request.mock.calls).toEqual([[LOCATION_WHEN_IN_USE], [LOCATION_ALWAYS]]);
  });

  it("opens the app's settings for the location switch", async () => {
    await permissions.openSettings('location');

    expect(mocked.openSettings).toHaveBeenCalledWith('application');
  });
});

it('reports blocked notifications', async () => {
  mocked.requestNotifications.mockResolvedValue({ status: 'blocked', settings: {} });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});

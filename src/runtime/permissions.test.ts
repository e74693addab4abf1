import { DENIED_PERMISSIONS } from '../../dev/fakes/location';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../dev/testing/testPhone';
import type { Permissions } from '../shared/services';
import type { AlertLimitation } from '../shared/types/alertLimitation';

function getPermissions(phone: TestPhone): Permissions {
  return phone.runtime.store.permissions.getState().permissions;
}

function resolveLimitation(phone: TestPhone, limitation: AlertLimitation): Promise<void> {
  return phone.runAction(() => phone.runtime.permissions.resolveLimitation(limitation));
}

it('stores the answer to a request', async () => {
  const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });

  const status = await phone.runtime.permissions.requestPermission('location');

  expect(status).toBe('granted');
  expect(getPermissions(phone).location).toBe('granted');
});

it('resolves to the known status when a request fails', async () => {
  const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });
  phone.fakes.permissions.requestPermission = () => Promise.reject(new Error('No activity'));

  await expect(phone.runtime.permissions.requestPermission('location')).resolves.toBe('denied');
});

it('starts without permissions when they cannot be checked', async () => {
  const phone = await startTestRuntime({
    beforeLaunch: ({ fakes }) => {
      fakes.permissions.checkPermissions = () => Promise.reject(new Error('No module'));
    },
  });

  expect(getPermissions(phone)).toEqual(DENIED_PERMISSIONS);
});

it('checks again on foregrounding', async () => {
  const phone = await startTestRuntime();
  await phone.setForeground(false);
  phone.fakes.permissions.setPermissions({ notifications: 'blocked' });

  await phone.setForeground(true);

  expect(getPermissions(phone).notifications).toBe('blocked');
});

describe('resolveLimitation', () => {
  it.each([
    ['location_denied', ['location']],
    ['notifications_denied', ['notifications']],
  ] as const)('for %s asks for %j', async (limitation, expected) => {
    const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });

    await resolveLimitation(phone, limitation);

    expect(phone.fakes.permissions).toMatchObject({
      requestedNames: expected,
      openedSettingsPages: [],
    });
  });

  it.each([
    ['location_denied', { location: 'blocked' }, 'app'],
    ['background_restricted', {}, 'app'],
    ['battery_saver_on', {}, 'batterySaver'],
    ['notifications_denied', { notifications: 'blocked' }, 'notifications'],
    ['location_switched_off', {}, 'location'],
  ] as const)('for %s with %j opens the %s settings', async (limitation, permissions, page) => {
    const phone = await startTestRuntime({ permissions });

    await resolveLimitation(phone, limitation);

    expect(phone.fakes.permissions).toMatchObject({
      requestedNames: [],
      openedSettingsPages: [page],
    });
  });

  it.each(['blocked', 'approximate'] as const)(
    'opens the settings when the phone answers "%s" without a dialog',
    async answer => {
      const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });
      phone.fakes.permissions.answers.location = answer;

      await resolveLimitation(phone, 'location_denied');

      expect(phone.fakes.permissions.openedSettingsPages).toEqual(['app']);
    },
  );

  it('does not open the settings after the driver refuses in a dialog', async () => {
    const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });
    phone.fakes.permissions.requestPermission = () =>
      new Promise(resolve => setTimeout(() => resolve('blocked'), 1_000));

    await resolveLimitation(phone, 'location_denied');
    await phone.advanceTime(1_000);

    expect(phone.fakes.permissions.openedSettingsPages).toEqual([]);
  });

  it('fetches missing road data', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
    });
    const { queryClient, queries } = phone.runtime.store;
    phone.server.clearFaults();

    await resolveLimitation(phone, 'no_road_data');

    expect(queryClient.getQueryData(queries.staticData.queryKey)).toBeDefined();
  });

  it('does not reject when the settings cannot be opened', async () => {
    const phone = await startTestRuntime();
    phone.fakes.permissions.openSettings = () => Promise.reject(new Error('No activity'));

    await expect(
      phone.runtime.permissions.resolveLimitation('location_switched_off'),
    ).resolves.toBeUndefined();
  });
});

describe('the disclosure', () => {
  it('opens instead of a request for background location', async () => {
    const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });

    await resolveLimitation(phone, 'background_location_denied');

    expect(phone.runtime.store.permissions.getState().isDisclosureOpen).toBe(true);
    expect(phone.fakes.permissions.requestedNames).toEqual([]);
  });

  it('asks for location and then background location when accepted', async () => {
    const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });

    await phone.runAction(phone.runtime.permissions.acceptDisclosure);

    expect(phone.fakes.permissions.requestedNames).toEqual(['location', 'backgroundLocation']);
  });

  it('opens the app settings when accepted while the permission is blocked', async () => {
    const phone = await startTestRuntime({ permissions: { backgroundLocation: 'blocked' } });

    await phone.runAction(phone.runtime.permissions.acceptDisclosure);

    expect(phone.fakes.permissions.openedSettingsPages).toEqual(['app']);
  });
});

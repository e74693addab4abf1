import { ACTIVE, getLocationActivity, STOPPED } from '../../../dev/testing/locationActivity';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { MINUTE_MS } from '../../shared/constants/units';
import type { Permissions } from '../../shared/services';

const PERMISSION_LOST = { title: 'No alerts: location is not allowed', channel: 'notice' };

describe('the geofences', () => {
  it.each(['automaticStart', 'backgroundAlerts'] as const)(
    'are removed when %s is switched off',
    async name => {
      const phone = await startTestRuntime();
      expect(phone.fakes.geofences.getRegistered()).not.toEqual([]);

      await phone.runAction(() => phone.runtime.settings.changeSetting(name, false));

      expect(phone.fakes.geofences.getRegistered()).toEqual([]);
    },
  );

  it('are removed when the app is left right after automatic start is switched off', async () => {
    const phone = await startTestRuntime();

    await phone.runAction(() => {
      phone.runtime.settings.changeSetting('automaticStart', false);
      phone.fakes.appState.setForeground(false);
    });

    expect(phone.fakes.geofences.getRegistered()).toEqual([]);
  });

  it('are not registered before the permission is first granted', async () => {
    const phone = await startTestRuntime({ permissions: { backgroundLocation: 'denied' } });

    expect(phone.fakes.geofences.getRegistered()).toEqual([]);
  });

  it('surround a parked phone before the pause, in case the process is killed', async () => {
    const phone = await startTestRuntime();

    await phone.emitFix({ km: 10, offsetM: 2_000, speedKmh: 0 });

    expect(phone.fakes.geofences.getRegistered().at(-1)?.transition).toBe('exit');
  });

  describe('that cannot be registered', () => {
    const options: TestPhoneOptions = {
      beforeLaunch: ({ fakes }) => {
        fakes.geofences.shouldFail = true;
      },
    };

    it('keep alerts running for an hour, and then a notification says that they paused', async () => {
      const phone = await startTestRuntime(options);
      await phone.setForeground(false);

      await phone.advanceTime(59 * MINUTE_MS);
      expect(getLocationActivity(phone)).toEqual(ACTIVE);

      await phone.advanceTime(MINUTE_MS);
      expect(phone.fakes.notifications.getVisible()).toMatchObject([{ channel: 'status' }]);
    });

    it('are retried on request', async () => {
      const phone = await startTestRuntime(options);
      phone.fakes.geofences.shouldFail = false;

      await phone.runAction(() =>
        phone.runtime.permissions.resolveLimitation('automatic_start_failed'),
      );

      expect(phone.fakes.geofences.getRegistered()).not.toEqual([]);
    });
  });
});

describe.each<Partial<Permissions>>([
  { location: 'denied' },
  { location: 'approximate' },
  { backgroundLocation: 'denied' },
])('a permission that becomes %j while the app is closed', permissions => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startTestRuntime();
    await phone.setForeground(false);
    phone.fakes.permissions.setPermissions(permissions);
  });

  it("is announced by the phone's periodic check", async () => {
    await phone.fakes.geofences.runPermissionCheck();

    expect(phone.fakes.notifications.getVisible()).toMatchObject([PERMISSION_LOST]);
  });

  it('is still announced after the system has launched the process', async () => {
    phone.fakes.appState.setLaunchedBySystem();
    await phone.restart();

    await phone.fakes.geofences.runPermissionCheck();

    expect(phone.fakes.notifications.getVisible()).toMatchObject([PERMISSION_LOST]);
  });

  it('is not announced after the driver has opened the app', async () => {
    await phone.setForeground(true);

    await phone.fakes.geofences.runPermissionCheck();

    expect(phone.fakes.notifications.getVisible()).toEqual([]);
  });
});

describe.each<[string, (phone: TestPhone) => Promise<void>]>([
  [
    'the driver has opened the app',
    phone => phone.setForeground(true).then(() => phone.setForeground(false)),
  ],
  [
    'the system has launched the process',
    phone => {
      phone.fakes.appState.setLaunchedBySystem();
      return phone.restart();
    },
  ],
])('a wake-up after the permission was withdrawn and %s', (_name, startProcess) => {
  let phone: TestPhone;

  async function approachRoad(): Promise<void> {
    await phone.emitFix({ km: 10, offsetM: 2_000, speedKmh: 0 });
    await phone.advanceTime(0);
  }

  beforeEach(async () => {
    phone = await startTestRuntime();
    await phone.emitFix({ km: 10, offsetM: 15_000, speedKmh: 0 });
    await phone.setForeground(false);
    phone.fakes.permissions.setPermissions({ backgroundLocation: 'denied' });
    await startProcess(phone);
  });

  it("starts alerts if it was granted again in the phone's settings", async () => {
    phone.fakes.permissions.setPermissions({ backgroundLocation: 'granted' });

    await approachRoad();

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('pauses them again if no drive follows', async () => {
    phone.fakes.permissions.setPermissions({ backgroundLocation: 'granted' });
    await approachRoad();

    await phone.advanceTime(5 * MINUTE_MS);

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });

  it('starts nothing while it is missing', async () => {
    await approachRoad();

    expect(getLocationActivity(phone)).toEqual(STOPPED);
  });
});

import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { MINUTE_MS } from '../../shared/constants/units';

async function driveInBackground(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await startTestRuntime(options);
  await phone.setForeground(false);
  await phone.drive({ fromKm: 1, toKm: 1.2 });
  return phone;
}

function getNotices({ fakes }: TestPhone): string[] {
  return fakes.notifications.getVisible().map(({ title, channel }) => `${title} (${channel})`);
}

describe('a foreground service that does not run', () => {
  it('is announced when the phone is locked while the app is starting', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => {
        fakes.appState.setForeground(false);
        fakes.foregroundService.shouldFail = true;
      },
    });

    expect(getNotices(phone)).toEqual(['Alerts have stopped (notice)']);
  });

  it('is announced when the system stops it and refuses a restart', async () => {
    const phone = await driveInBackground();

    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    expect(getNotices(phone)).toEqual(['Alerts have stopped (notice)']);
  });

  it('is announced without sound when the alert sound is off', async () => {
    const phone = await driveInBackground({ settings: { soundOn: false } });

    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    expect(getNotices(phone)).toEqual(['Alerts have stopped (silent)']);
  });

  it('is started again by the next geofence, which removes the notice', async () => {
    const phone = await driveInBackground();
    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    await phone.drive({ fromKm: 1.2, toKm: 1.5 });

    expect(phone.fakes.foregroundService.isRunning).toBe(true);
    expect(getNotices(phone)).toEqual([]);
  });
});

describe('a gap in the fixes', () => {
  it('is announced once in 30 min on the road', async () => {
    const phone = await driveInBackground();

    await phone.advanceTime(30 * MINUTE_MS);

    expect(getNotices(phone)).toEqual(['No alerts: no GPS signal (notice)']);
    expect(phone.fakes.notifications.history).toHaveLength(1);
  });

  it('is not announced in a tunnel of 4 min', async () => {
    const phone = await driveInBackground();

    await phone.advanceTime(4 * MINUTE_MS);

    expect(getNotices(phone)).toEqual([]);
  });

  it('is not announced off the road, as in a building', async () => {
    const phone = await driveInBackground();
    await phone.leaveRoad();

    await phone.advanceTime(30 * MINUTE_MS);

    expect(getNotices(phone)).toEqual([]);
  });

  it('names Battery Saver after 1 min', async () => {
    const phone = await driveInBackground();
    phone.fakes.power.state.setState({ isBatterySaverOn: true });

    await phone.advanceTime(MINUTE_MS);

    expect(getNotices(phone)).toEqual(['No alerts: Battery Saver is on (notice)']);
  });

  it('names the location switch at once', async () => {
    const phone = await driveInBackground();

    await phone.runAction(() => phone.fakes.location.setSwitchedOn(false));

    expect(getNotices(phone)).toEqual(['No alerts: location is off (notice)']);
  });

  it('loses its notice at the next fix', async () => {
    const phone = await driveInBackground();
    await phone.advanceTime(5 * MINUTE_MS);

    await phone.emitFix({ km: 8 });

    expect(getNotices(phone)).toEqual([]);
  });
});

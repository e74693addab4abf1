import { createCheckpoint } from '../../../dev/testing/factories';
import {
  ACTIVE,
  getLocationActivity,
  STOPPED,
  WATCH_ONLY,
} from '../../../dev/testing/locationActivity';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { MINUTE_MS } from '../../shared/constants/units';

async function startInBackground(): Promise<TestPhone> {
  const phone = await startTestRuntime({ settings: { automaticStart: false } });
  await phone.setForeground(false);
  return phone;
}

function hasServiceFailed(phone: TestPhone): boolean {
  return phone.runtime.store.permissions.getState().hasBackgroundServiceFailed;
}

describe('the foreground service', () => {
  function startWithFailingService(): Promise<TestPhone> {
    return startTestRuntime({
      beforeLaunch: ({ fakes }) => {
        fakes.foregroundService.shouldFail = true;
      },
    });
  }

  it.each([true, false])(
    'follows a change of background alerts to %s at once',
    async backgroundAlerts => {
      const phone = await startTestRuntime({ settings: { backgroundAlerts: !backgroundAlerts } });

      await phone.runAction(() => phone.runtime.store.settings.setState({ backgroundAlerts }));

      expect(phone.fakes.foregroundService.isRunning).toBe(backgroundAlerts);
    },
  );

  it('starts when the phone is locked while the app is starting', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => fakes.appState.setForeground(false),
    });

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('does not start when the system launches the process for another reason', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => fakes.appState.setLaunchedBySystem(),
    });

    expect(getLocationActivity(phone)).toEqual(STOPPED);
    expect(phone.fakes.notifications.history).toEqual([]);
  });

  it('is restarted when the system stops it', async () => {
    const phone = await startInBackground();
    phone.fakes.foregroundService.canStartFromBackground = true;
    await phone.advanceTime(MINUTE_MS);

    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
  });

  it('is restarted on foregrounding after a refused restart', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(MINUTE_MS);
    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    await phone.setForeground(true);

    expect(getLocationActivity(phone)).toEqual(ACTIVE);
    expect(hasServiceFailed(phone)).toBe(false);
  });

  it('shows the next checkpoint in its notification', async () => {
    const phone = await startTestRuntime({ data: { checkpoints: [createCheckpoint({ km: 12 })] } });

    await phone.drive({ fromKm: 9.9, toKm: 10 });

    expect(phone.fakes.foregroundService.notification).toMatchObject({
      title: 'Fixed checkpoint in 2.0 km',
      stopLabel: 'Stop',
    });
  });

  it('shows no checkpoint after leaving the road', async () => {
    const phone = await startTestRuntime({ data: { checkpoints: [createCheckpoint({ km: 12 })] } });
    await phone.drive({ fromKm: 9.9, toKm: 10 });

    await phone.leaveRoad();

    expect(phone.fakes.foregroundService.notification?.title).toBe('Checkpoint alerts are on');
  });

  it('takes a new language for its notification', async () => {
    const phone = await startTestRuntime();

    await phone.runAction(() => phone.runtime.store.settings.setState({ language: 'it' }));

    expect(phone.fakes.foregroundService.notification?.title).toBe('Avvisi autovelox attivi');
  });

  it('records a failure to start', async () => {
    const phone = await startWithFailingService();

    expect(hasServiceFailed(phone)).toBe(true);
  });

  it('does not stop the watch when it fails to start', async () => {
    const phone = await startWithFailingService();

    expect(getLocationActivity(phone)).toEqual(WATCH_ONLY);
  });

  it.each([true, false])('is retried on request: failing again %s', async shouldFail => {
    const phone = await startWithFailingService();
    phone.fakes.foregroundService.shouldFail = shouldFail;

    await phone.runAction(() =>
      phone.runtime.permissions.resolveLimitation('background_service_failed'),
    );

    expect(phone.fakes.foregroundService.isRunning).toBe(!shouldFail);
    expect(hasServiceFailed(phone)).toBe(shouldFail);
  });
});

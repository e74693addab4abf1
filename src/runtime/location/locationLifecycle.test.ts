import { DENIED_PERMISSIONS } from '../../../dev/fakes/location';
import { createCheckpoint } from '../../../dev/testing/factories';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import type { PermissionsState } from '../../store/permissionsStore';

const ACTIVE = { isWatching: true, isServiceRunning: true };
const WATCH_ONLY = { isWatching: true, isServiceRunning: false };
const STOPPED = { isWatching: false, isServiceRunning: false };

function getActivity({ fakes }: TestPhone): typeof ACTIVE {
  return {
    isWatching: fakes.location.isWatching(),
    isServiceRunning: fakes.foregroundService.isRunning,
  };
}

function getPermissionsState(phone: TestPhone): PermissionsState {
  return phone.runtime.store.permissions.getState();
}

async function startInBackground(): Promise<TestPhone> {
  const phone = await startTestRuntime({ settings: { automaticStart: false } });
  await phone.setForeground(false);
  return phone;
}

it.each<[string, TestPhoneOptions, typeof ACTIVE, typeof ACTIVE]>([
  ['every permission', {}, ACTIVE, ACTIVE],
  ['notifications denied', { permissions: { notifications: 'denied' } }, ACTIVE, ACTIVE],
  ['background alerts off', { settings: { backgroundAlerts: false } }, WATCH_ONLY, STOPPED],
  [
    'background location denied',
    { permissions: { backgroundLocation: 'denied' } },
    WATCH_ONLY,
    STOPPED,
  ],
  ['approximate location', { permissions: { location: 'approximate' } }, WATCH_ONLY, STOPPED],
  ['location denied', { permissions: { location: 'denied' } }, STOPPED, STOPPED],
])('runs what is allowed with %s', async (_name, options, inForeground, inBackground) => {
  const phone = await startTestRuntime(options);
  expect(getActivity(phone)).toEqual(inForeground);

  await phone.setForeground(false);
  expect(getActivity(phone)).toEqual(inBackground);
});

describe('the location watch', () => {
  it('starts when the permission is granted', async () => {
    const phone = await startTestRuntime({ permissions: DENIED_PERMISSIONS });

    await phone.runAction(() => phone.runtime.permissions.requestPermission('location'));

    expect(getActivity(phone)).toEqual(WATCH_ONLY);
  });

  it('is recreated on foregrounding, without leaving the road', async () => {
    const phone = await startInBackground();
    await phone.drive({ fromKm: 10, toKm: 10.02 });
    const watchPosition = jest.spyOn(phone.fakes.location, 'watchPosition');

    await phone.setForeground(true);

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(phone.runtime.store.tracking.getState().position).not.toBeNull();
  });

  it('loses the position when it stops, so that no estimate alerts', async () => {
    const phone = await startTestRuntime({ settings: { backgroundAlerts: false } });
    await phone.drive({ fromKm: 10, toKm: 10.02 });

    await phone.setForeground(false);

    expect(phone.runtime.store.tracking.getState().signal).toBe('lost');
  });

  it('stops with the runtime', async () => {
    const phone = await startTestRuntime();

    await phone.runAction(phone.runtime.driving.stop);

    expect(getActivity(phone)).toEqual(STOPPED);
  });
});

describe('the location switch', () => {
  async function startSwitchedOff(options?: TestPhoneOptions): Promise<TestPhone> {
    return startTestRuntime({
      ...options,
      beforeLaunch: ({ fakes }) => fakes.location.setSwitchedOn(false),
    });
  }

  it('is reported as off for as long as it is', async () => {
    const phone = await startSwitchedOff();
    const reportedStates = new Set<boolean>();
    phone.runtime.store.permissions.subscribe(state =>
      reportedStates.add(state.isLocationSwitchedOff),
    );

    await phone.advanceTime(MINUTE_MS);

    expect(getPermissionsState(phone).isLocationSwitchedOff).toBe(true);
    expect(reportedStates).not.toContain(false);
  });

  it('is reported as on at the first fix', async () => {
    const phone = await startSwitchedOff();
    phone.fakes.location.setSwitchedOn(true);

    await phone.emitFix({});

    expect(getPermissionsState(phone).isLocationSwitchedOff).toBe(false);
  });

  it('is reported as on after a retry, even without a fix', async () => {
    const phone = await startSwitchedOff();
    phone.fakes.location.setSwitchedOn(true);

    await phone.advanceTime(12 * SECOND_MS);

    expect(getPermissionsState(phone).isLocationSwitchedOff).toBe(false);
  });

  it('is not reported as off while location is approximate', async () => {
    const phone = await startSwitchedOff({ permissions: { location: 'approximate' } });

    expect(getPermissionsState(phone).isLocationSwitchedOff).toBe(false);
  });
});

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

    expect(getActivity(phone)).toEqual(ACTIVE);
  });

  it('is left alone when the system launches the process for another reason', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes }) => fakes.appState.setLaunchedBySystem(),
    });

    expect(getActivity(phone)).toEqual(STOPPED);
    expect(phone.fakes.notifications.history).toEqual([]);
  });

  it('is restarted when the system stops it', async () => {
    const phone = await startInBackground();
    phone.fakes.foregroundService.canStartFromBackground = true;
    await phone.advanceTime(MINUTE_MS);

    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    expect(getActivity(phone)).toEqual(ACTIVE);
  });

  it('is restarted on foregrounding after a refused restart', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(MINUTE_MS);
    await phone.runAction(phone.fakes.foregroundService.stopBySystem);

    await phone.setForeground(true);

    expect(getActivity(phone)).toEqual(ACTIVE);
    expect(getPermissionsState(phone).hasBackgroundServiceFailed).toBe(false);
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

    expect(getPermissionsState(phone).hasBackgroundServiceFailed).toBe(true);
  });

  it('does not stop the watch when it fails to start', async () => {
    const phone = await startWithFailingService();

    expect(getActivity(phone)).toEqual(WATCH_ONLY);
  });

  it.each([true, false])('is retried on request: failing again %s', async shouldFail => {
    const phone = await startWithFailingService();
    phone.fakes.foregroundService.shouldFail = shouldFail;

    await phone.runAction(() =>
      phone.runtime.permissions.resolveLimitation('background_service_failed'),
    );

    expect(phone.fakes.foregroundService.isRunning).toBe(!shouldFail);
    expect(getPermissionsState(phone).hasBackgroundServiceFailed).toBe(shouldFail);
  });
});

describe('the pause without automatic start', () => {
  it('begins after 60 min in the background and off the road', async () => {
    const phone = await startInBackground();

    await phone.advanceTime(60 * MINUTE_MS - SECOND_MS);
    expect(getActivity(phone)).toEqual(ACTIVE);

    await phone.advanceTime(SECOND_MS);
    expect(getActivity(phone)).toEqual(STOPPED);
  });

  it('posts a notification', async () => {
    const phone = await startInBackground();

    await phone.advanceTime(60 * MINUTE_MS);

    expect(phone.fakes.notifications.getVisible()).toMatchObject([
      { channel: 'status', body: 'Checkpoint alerts paused. Tap to resume.' },
    ]);
  });

  it('counts from the time of leaving the road', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(59 * MINUTE_MS);
    await phone.drive({ fromKm: 10, toKm: 10.02 });
    await phone.advanceTime(2 * MINUTE_MS);
    await phone.leaveRoad();

    await phone.advanceTime(59 * MINUTE_MS);
    expect(getActivity(phone)).toEqual(ACTIVE);

    await phone.advanceTime(MINUTE_MS);
    expect(getActivity(phone)).toEqual(STOPPED);
  });

  it('does not begin in the foreground', async () => {
    const phone = await startInBackground();
    await phone.setForeground(true);

    await phone.advanceTime(61 * MINUTE_MS);

    expect(getActivity(phone)).toEqual(ACTIVE);
  });

  it('is not announced when background alerts are off', async () => {
    const phone = await startTestRuntime({ settings: { backgroundAlerts: false } });
    await phone.setForeground(false);

    await phone.advanceTime(61 * MINUTE_MS);

    expect(phone.fakes.notifications.history).toEqual([]);
  });

  it('ends on foregrounding', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(60 * MINUTE_MS);

    await phone.setForeground(true);

    expect(getActivity(phone)).toEqual(ACTIVE);
  });

  it('removes its notification on foregrounding', async () => {
    const phone = await startInBackground();
    await phone.advanceTime(60 * MINUTE_MS);

    await phone.setForeground(true);

    expect(phone.fakes.notifications.getVisible()).toEqual([]);
  });
});

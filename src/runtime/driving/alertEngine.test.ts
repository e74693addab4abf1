import { createCheckpoint, createEvent } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import type { Checkpoint } from '../../shared/api/types';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';
import type { AlertsState } from '../../store/alertsStore';
import { refreshQuery } from '../../store/queries';
import type { TrackingState } from '../../store/trackingStore';

function getTracking(phone: TestPhone): TrackingState {
  return phone.runtime.store.tracking.getState();
}

function getAlerts(phone: TestPhone): AlertsState {
  return phone.runtime.store.alerts.getState();
}

/** Enters the road at 90 km/h, and is at `km` afterwards. */
async function startAt(
  km: number,
  checkpoints: Checkpoint[] = [createCheckpoint({ km: 10 })],
): Promise<TestPhone> {
  const phone = await startTestRuntime({ data: { checkpoints } });
  await phone.drive({ fromKm: km - 0.025, toKm: km, speedKmh: 90 });
  return phone;
}

describe('in a tunnel', () => {
  it('alerts from the estimate', async () => {
    const phone = await startAt(9.31);

    await phone.advanceTime(8 * SECOND_MS);

    expect(getTracking(phone).signal).toBe('estimated');
    expect(getAlerts(phone).checkpointAlert?.distanceM).toBeCloseTo(490, 0);
  });

  it('keeps the last real fix', async () => {
    const phone = await startAt(9);
    const { lastFix } = getTracking(phone);

    await phone.advanceTime(8 * SECOND_MS);

    expect(getTracking(phone).lastFix).toBe(lastFix);
  });

  it('hides the overlay once the estimate expires', async () => {
    const phone = await startAt(2.2);

    await phone.advanceTime(301 * SECOND_MS);

    expect(getTones(phone)).toEqual(['checkpoint']);
    expect(getTracking(phone).signal).toBe('lost');
    expect(getAlerts(phone).checkpointAlert).toBeNull();
  });

  it('leaves the road after 10 min', async () => {
    const phone = await startAt(1);

    await phone.advanceTime(10 * MINUTE_MS);

    expect(getTracking(phone).position).toBeNull();
  });
});

describe('dismissal', () => {
  it('hides the overlay', async () => {
    const phone = await startAt(9.6);

    await phone.runAction(phone.runtime.driving.dismissCheckpointAlert);
    await phone.emitFix({ km: 9.62 });

    expect(getAlerts(phone).checkpointAlert).toBeNull();
  });

  it('keeps the second tone', async () => {
    const phone = await startAt(9.6);

    await phone.runAction(phone.runtime.driving.dismissCheckpointAlert);
    await phone.emitFix({ km: 9.9, speedKmh: 100 });

    expect(getTones(phone)).toEqual(['checkpoint', 'overspeed']);
  });

  it('reveals the next checkpoint', async () => {
    const phone = await startAt(9.75, [
      createCheckpoint({ km: 10 }),
      createCheckpoint({ km: 10.2 }),
    ]);

    await phone.runAction(phone.runtime.driving.dismissCheckpointAlert);

    expect(getAlerts(phone).checkpointAlert?.checkpoint.km).toBe(10.2);
  });

  it('hides a hazard card for the rest of the pass', async () => {
    const phone = await startAt(11);
    await phone.runAction(() => phone.server.publishEvent(createEvent({ startKm: 12 })));

    await phone.runAction(phone.runtime.driving.dismissHazardAlert);
    await phone.emitFix({ km: 11.02 });

    expect(getTones(phone)).toEqual(['hazard']);
    expect(getAlerts(phone).hazardAlert).toBeNull();
  });
});

describe('a change between two fixes', () => {
  it('applies a longer alert distance at once', async () => {
    const phone = await startAt(9.3);

    await phone.runAction(() => phone.runtime.store.settings.setState({ alertDistanceM: 800 }));

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it("clears a mobile checkpoint's overlay when mobile alerts are turned off", async () => {
    const phone = await startAt(9.6, [createCheckpoint({ km: 10, kind: 'mobile' })]);

    await phone.runAction(() => phone.runtime.store.settings.setState({ mobileAlerts: false }));

    expect(getAlerts(phone).checkpointAlert).toBeNull();
  });

  it('shows the overlay of a background alert on foregrounding', async () => {
    const phone = await startAt(9.49);
    await phone.setForeground(false);
    await phone.emitFix({ km: 9.51 });

    await phone.setForeground(true);

    expect(getAlerts(phone).checkpointAlert).not.toBeNull();
  });

  it('alerts for a checkpoint that was published during the drive', async () => {
    const phone = await startAt(8.2, []);
    phone.server.data.checkpoints = [createCheckpoint({ km: 10, kind: 'mobile' })];

    await phone.drive({ fromKm: 8.225, toKm: 9.8, speedKmh: 90 });

    expect(getTones(phone)).toEqual(['checkpoint']);
  });
});

describe('a feed version change during a pass', () => {
  function publishCheckpoints(phone: TestPhone, checkpoints: Checkpoint[]): Promise<void> {
    const { queryClient, queries } = phone.runtime.store;
    phone.server.data.checkpoints = checkpoints;
    return phone.runAction(() => refreshQuery(queryClient, queries.staticData));
  }

  it('keeps the overlay of an unchanged checkpoint', async () => {
    const phone = await startAt(9.6);

    await publishCheckpoints(phone, [createCheckpoint({ km: 10 }), createCheckpoint({ km: 20 })]);

    expect(getAlerts(phone).checkpointAlert?.checkpoint.km).toBe(10);
  });

  it('clears the overlay of a removed checkpoint', async () => {
    const phone = await startAt(9.6);

    await publishCheckpoints(phone, []);

    expect(getAlerts(phone).checkpointAlert).toBeNull();
  });

  it.each([
    { limitKmh: 80, expected: ['checkpoint', 'checkpoint'] },
    { limitKmh: 110, expected: ['checkpoint'] },
  ])(
    'alerts again only for a lower limit: 90 to $limitKmh km/h',
    async ({ limitKmh, expected }) => {
      const phone = await startAt(9.6);

      await publishCheckpoints(phone, [createCheckpoint({ km: 10, limitKmh })]);

      expect(getTones(phone)).toEqual(expected);
    },
  );

  it('alerts again for a checkpoint that was moved far ahead', async () => {
    const phone = await startAt(9.6, [createCheckpoint({ id: 'moved', km: 10 })]);
    await publishCheckpoints(phone, [createCheckpoint({ id: 'moved', km: 25 })]);
    await phone.emitFix({ km: 9.6, speedKmh: 0 });
    await phone.advanceTime(9 * MINUTE_MS);
    await phone.emitFix({ km: 20, speedKmh: 0 });
    await phone.advanceTime(MINUTE_MS);

    await phone.emitFix({ km: 24.6 });

    expect(getTones(phone)).toEqual(['checkpoint', 'checkpoint']);
  });
});

describe('storage', () => {
  it.each([
    { afterMs: 9 * MINUTE_MS, expected: 1 },
    { afterMs: 10 * MINUTE_MS, expected: 2 },
  ])('keeps the alert log across a restart of $afterMs ms', async ({ afterMs, expected }) => {
    const phone = await startAt(9.6);

    await phone.restart({ afterMs });
    await phone.drive({ fromKm: 9.6, toKm: 9.62 });

    expect(getTones(phone)).toHaveLength(expected);
  });

  it('is written once for an alert, not for each fix', async () => {
    const phone = await startAt(9.4);
    const setItem = jest.spyOn(phone.fakes.storage, 'setItem');

    await phone.drive({ fromKm: 9.42, toKm: 9.7 });

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['alertLog']);
  });
});

it("dates the last fix by the phone's clock, whatever its timestamp", async () => {
  const phone = await startTestRuntime();
  await phone.emitFix({ timestampMs: Date.now() - 5 * MINUTE_MS });
  const receivedAtMs = Date.now();

  await phone.advanceTime(5 * SECOND_MS);

  expect(getTracking(phone).lastFixReceivedAtMs).toBe(receivedAtMs);
});

it('publishes fixes while there is no road data', async () => {
  const phone = await startTestRuntime({
    beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
  });

  await phone.drive({ fromKm: 10, toKm: 10.05 });

  expect(getTracking(phone)).toMatchObject({ lastFix: { accuracyM: 5 }, position: null });
});

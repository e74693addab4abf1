import { createCheckpoint, createEvent, createFix } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { getKmEachSecond } from '../../../dev/testing/simulatedDrive';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import { MINUTE_MS, SECOND_MS } from '../../shared/constants/units';

const CHECKPOINT_DATA = { checkpoints: [createCheckpoint({ km: 10, limitKmh: 90 })] };
const ACCIDENT_DATA = { events: [createEvent({ startKm: 12 })] };

/** Drives at 90 km/h, which is 25 m a fix. `getErrorKm` gives how far ahead each fix is. */
async function emitDrive(
  phone: TestPhone,
  fromKm: number,
  toKm: number,
  getErrorKm?: (km: number) => number,
) {
  for (const km of getKmEachSecond(fromKm, toKm, 90)) {
    await phone.advanceTime(SECOND_MS);
    const fix = createFix({ km: km + (getErrorKm?.(km) ?? 0), speedKmh: 90 });
    await phone.runAction(() => phone.fakes.location.emitFix(fix));
  }
}

/** The ten fixes from km 9 to 9.225 are `errorKm` ahead. */
async function driveWithJump(phone: TestPhone, errorKm: number, toKm: number) {
  await emitDrive(phone, 8.95, toKm, km => (km > 8.99 && km < 9.24 ? errorKm : 0));
}

describe('an alert that fired at a wrong position', () => {
  it.each([
    { name: 'within the alert distance', errorKm: 0.5 },
    { name: 'past the checkpoint', errorKm: 0.8 },
  ])('fires again after ten fixes that lead $name', async ({ errorKm }) => {
    const phone = await startTestRuntime({ data: CHECKPOINT_DATA });
    await driveWithJump(phone, errorKm, 9.475);

    await emitDrive(phone, 9.5, 9.525);

    expect(getTones(phone)).toEqual(['checkpoint', 'checkpoint']);
  });

  it('fires again after an error that grew by 50 m a fix', async () => {
    const phone = await startTestRuntime({ data: CHECKPOINT_DATA });
    await emitDrive(phone, 8.95, 9.25, km => Math.max(0, km - 9) * 2);

    await emitDrive(phone, 9.275, 9.525);

    expect(getTones(phone)).toEqual(['checkpoint', 'checkpoint']);
  });

  it('fires again after a wrong first fix beyond a tunnel', async () => {
    const phone = await startTestRuntime({ data: CHECKPOINT_DATA });
    await emitDrive(phone, 7.975, 8);
    await phone.advanceTime(39 * SECOND_MS);
    await phone.emitFix({ km: 9.6, speedKmh: 90 });

    await emitDrive(phone, 9.025, 9.525);

    expect(getTones(phone)).toEqual(['checkpoint', 'checkpoint']);
  });

  it('fires again when it is a hazard warning', async () => {
    const phone = await startTestRuntime({ data: ACCIDENT_DATA });

    await driveWithJump(phone, 1, 10.025);

    expect(getTones(phone)).toEqual(['hazard', 'hazard']);
  });
});

describe('an alert that fired from an estimate', () => {
  /** The estimate alerts after 20 s, and passes the checkpoint after 40 s. */
  async function enterTunnel(durationMs: number) {
    const phone = await startTestRuntime({ data: CHECKPOINT_DATA });
    await emitDrive(phone, 8.975, 9);
    await phone.advanceTime(durationMs);
    return phone;
  }

  it.each([
    { name: 'before the alert distance', durationMs: 25 * SECOND_MS, km: 9.3 },
    { name: 'before a checkpoint that the estimate passed', durationMs: MINUTE_MS, km: 9.7 },
    { name: 'before it after the trip timed out', durationMs: 10 * MINUTE_MS, km: 9.7 },
  ])('fires again when the next fix is $name', async ({ durationMs, km }) => {
    const phone = await enterTunnel(durationMs);

    await emitDrive(phone, km, 9.75);

    expect(getTones(phone)).toEqual(['checkpoint', 'checkpoint']);
  });

  it('fires again after a restart in the tunnel', async () => {
    const phone = await enterTunnel(MINUTE_MS);
    await phone.restart();

    await emitDrive(phone, 9.45, 9.525);

    expect(getTones(phone)).toEqual(['checkpoint', 'checkpoint']);
  });

  it('does not fire again after a restart once fixes have confirmed it', async () => {
    const phone = await enterTunnel(25 * SECOND_MS);
    await emitDrive(phone, 9.65, 11.25);
    await phone.restart();

    await emitDrive(phone, 9.45, 9.525);

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it('fires once when the next fix is within 100 m of the estimate', async () => {
    const phone = await enterTunnel(25 * SECOND_MS);

    await emitDrive(phone, 9.575, 9.75);

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it('does not fire on a second pass, two minutes later', async () => {
    const phone = await enterTunnel(30 * SECOND_MS);
    await emitDrive(phone, 9.775, 10.05);
    await phone.leaveRoad();
    await phone.advanceTime(2 * MINUTE_MS);

    await emitDrive(phone, 9.3, 9.6);

    expect(getTones(phone)).toEqual(['checkpoint']);
  });
});

describe('an alert that fired at the true position', () => {
  it('does not fire again after ten fixes that lag behind', async () => {
    const phone = await startTestRuntime({
      data: { checkpoints: [createCheckpoint({ km: 9.5 })] },
    });
    await emitDrive(phone, 8.95, 9.025);

    await emitDrive(phone, 9.05, 9.275, () => -0.5);
    await emitDrive(phone, 9.3, 9.45);

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it('has its card again after wrong fixes beyond the checkpoint', async () => {
    const phone = await startTestRuntime({
      data: { checkpoints: [createCheckpoint({ km: 9.45 })] },
    });

    await driveWithJump(phone, 0.8, 9.4);

    expect(phone.runtime.store.alerts.getState().checkpointAlert?.distanceM).toBeCloseTo(50, 0);
  });

  it('has its card again after wrong fixes inside the hazard', async () => {
    const events = [createEvent({ type: 'queue', startKm: 10, endKm: 12 })];
    const phone = await startTestRuntime({ data: { events } });

    await driveWithJump(phone, 1.5, 9.4);

    expect(phone.runtime.store.alerts.getState().hazardAlert?.distanceM).toBeCloseTo(600, 0);
  });

  it('stays dismissed when the position is corrected', async () => {
    const phone = await startTestRuntime({ data: ACCIDENT_DATA });
    await emitDrive(phone, 10.475, 10.5);
    await phone.advanceTime(30 * SECOND_MS);
    await phone.runAction(phone.runtime.driving.dismissHazardAlert);

    await emitDrive(phone, 10.8, 10.825);

    expect(phone.runtime.store.alerts.getState().hazardAlert).toBeNull();
  });
});

it("keeps a zone's average through wrong fixes beyond its end", async () => {
  const checkpoints = [
    createCheckpoint({ kind: 'average_start', km: 8.98 }),
    createCheckpoint({ kind: 'average_end', km: 10 }),
  ];
  const phone = await startTestRuntime({ data: { checkpoints } });
  await emitDrive(phone, 8.925, 9.1);
  await emitDrive(phone, 9.125, 9.35, () => 1.5);

  await emitDrive(phone, 9.375, 9.6);

  expect(phone.runtime.store.tracking.getState().averageSpeedZone?.averageKmh).toBeCloseTo(90, 0);
});

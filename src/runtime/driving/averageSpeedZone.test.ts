import { createCheckpoint } from '../../../dev/testing/factories';
import { getTones } from '../../../dev/testing/phoneQueries';
import { startTestRuntime } from '../../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../../dev/testing/testPhone';
import type { AverageSpeedZone } from '../../domain/alerts/averageSpeed';
import type { Checkpoint, Direction } from '../../shared/api/types';
import { HOUR_MS, SECOND_MS } from '../../shared/constants/units';

function createZone(startKm: number, endKm: number, direction: Direction = 'W'): Checkpoint[] {
  return [
    createCheckpoint({
      id: `start-${startKm}`,
      kind: 'average_start',
      direction,
      km: startKm,
      limitKmh: 100,
    }),
    createCheckpoint({
      id: `end-${endKm}`,
      kind: 'average_end',
      direction,
      km: endKm,
      limitKmh: 100,
    }),
  ];
}

/** Drives at 90 km/h, which is 25 m a fix. */
async function startDrive(
  fromKm: number,
  toKm: number,
  checkpoints = createZone(10, 12),
): Promise<TestPhone> {
  const phone = await startTestRuntime({ data: { checkpoints } });
  await phone.drive({ fromKm, toKm, speedKmh: 90 });
  return phone;
}

function getZone(phone: TestPhone): AverageSpeedZone | null {
  return phone.runtime.store.tracking.getState().averageSpeedZone;
}

it('shows the average, the limit and the distance left', async () => {
  const zone = getZone(await startDrive(9.96, 10.26));

  expect(zone?.limitKmh).toBe(100);
  expect(zone?.averageKmh).toBeCloseTo(90, 0);
  expect(zone?.remainingM).toBeCloseTo(1_740, 0);
});

it('works in the direction of decreasing km', async () => {
  const zone = getZone(await startDrive(12.04, 11.74, createZone(12, 10, 'E')));

  expect(zone?.averageKmh).toBeCloseTo(90, 0);
  expect(zone?.remainingM).toBeCloseTo(1_740, 0);
});

it.each<[string, number, number, Checkpoint[]]>([
  ['before its start', 9.9, 9.975, createZone(10, 12)],
  ['after its end', 11.96, 12.01, createZone(10, 12)],
  ['in the other direction', 11.05, 11, createZone(10, 12)],
  ['when it has no end', 9.96, 10.06, createZone(10, 12).slice(0, 1)],
])('shows nothing %s', async (_name, fromKm, toKm, checkpoints) => {
  expect(getZone(await startDrive(fromKm, toKm, checkpoints))).toBeNull();
});

it('shows no average to a driver who joined inside', async () => {
  expect(getZone(await startDrive(11, 11.1))).toMatchObject({ limitKmh: 100, averageKmh: null });
});

it('clears on leaving the road', async () => {
  const phone = await startDrive(9.96, 10.06);

  await phone.leaveRoad();

  expect(getZone(phone)).toBeNull();
});

it('counts the time of a stop', async () => {
  const phone = await startDrive(9.95, 10.5);
  await phone.emitFix({ km: 10.5, speedKmh: 0 });

  await phone.advanceTime(19 * SECOND_MS);

  expect(getZone(phone)?.averageKmh).toBeCloseTo(45, 0);
});

it('corrects the estimate after a GPS gap', async () => {
  const phone = await startDrive(9.95, 10.25);
  await phone.advanceTime(29 * SECOND_MS);

  await phone.emitFix({ km: 10.5 });

  expect(getZone(phone)?.averageKmh).toBeCloseTo(45, 0);
});

it('times a start inside a GPS gap from the fixes, not from the estimate', async () => {
  const phone = await startDrive(9.7, 9.75);
  await phone.advanceTime(39 * SECOND_MS);

  await phone.emitFix({ km: 10.25 });

  expect(getZone(phone)?.averageKmh).toBeCloseTo(45, 0);
});

it('keeps the average when the clock is set back', async () => {
  const phone = await startDrive(9.95, 10.25);
  jest.setSystemTime(Date.now() - HOUR_MS);

  await phone.drive({ fromKm: 10.275, toKm: 10.5, speedKmh: 90 });

  expect(getZone(phone)?.averageKmh).toBeCloseTo(90, 0);
});

it('restarts the average where one zone ends and the next begins', async () => {
  const phone = await startDrive(9.95, 10.25, [...createZone(10.25, 12), ...createZone(10, 10.25)]);

  await phone.drive({ fromKm: 10.265, toKm: 10.4, speedKmh: 54 });

  expect(getZone(phone)?.averageKmh).toBeCloseTo(54, 0);
});

it('warns once in the background when the average is over the limit', async () => {
  const phone = await startTestRuntime({ data: { checkpoints: createZone(10, 13) } });
  await phone.setForeground(false);
  await phone.drive({ fromKm: 9.9, toKm: 9.99 });

  await phone.drive({ fromKm: 10.022, toKm: 11.5, speedKmh: 115 });

  expect(getTones(phone)).toEqual(['checkpoint', 'overspeed']);
  expect(phone.fakes.notifications.getVisible()).toMatchObject([
    { title: 'Slow down: average 115, limit 100 km/h' },
  ]);
});

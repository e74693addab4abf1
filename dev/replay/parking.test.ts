import { SECOND_MS } from '../../src/shared/constants/units';
import { createCheckpoint, createFix, type FixOptions } from '../testing/factories';
import { getKmEachSecond } from '../testing/simulatedDrive';
import { TEST_SEGMENTS } from '../testing/trackingFactories';
import { replayDrive } from './replayDrive';

const ROAD = { segments: TEST_SEGMENTS, checkpoints: [createCheckpoint({ km: 10 })] };

function createDrive(fromKm: number, toKm: number, speedKmh = 40): FixOptions[] {
  return getKmEachSecond(fromKm, toKm, speedKmh).map(km => ({ km, speedKmh }));
}

function createStop(km: number, offsetM: number, minuteCount: number): FixOptions[] {
  return Array.from({ length: minuteCount * 60 }, () => ({ km, offsetM, speedKmh: 0 }));
}

/** For each approach alert, the index of the phase in which it fired. */
async function getAlertPhases(...phases: FixOptions[][]): Promise<(number | undefined)[]> {
  const phaseIndexes = phases.flatMap((phase, index) => phase.map(() => index));
  const fixes = phases
    .flat()
    .map((options, index) => createFix({ ...options, timestampMs: index * SECOND_MS }));
  const events = await replayDrive(ROAD, fixes);
  return events
    .filter(({ type }) => type === 'approach_alert')
    .map(({ timestampMs }) => phaseIndexes[timestampMs / SECOND_MS]);
}

it('alerts on departure when drift put a parked car on the road, within the alert distance', async () => {
  const phases = await getAlertPhases(
    createDrive(9.4, 9.49),
    createStop(9.49, 30, 3),
    createStop(9.51, 10, 2),
    createStop(9.49, 30, 1),
    createDrive(9.49, 9.6),
  );

  expect(phases).toEqual([4]);
});

it('alerts again on departure when a car was parked for over 10 min after its alert', async () => {
  const phases = await getAlertPhases(
    createDrive(9.45, 9.6),
    createStop(9.6, 30, 7),
    createStop(9.6, 10, 2),
    createStop(9.6, 30, 4),
    createDrive(9.6, 9.7),
  );

  expect(phases).toEqual([0, 4]);
});

it('alerts once for a car that stands in a queue for over 10 min', async () => {
  const phases = await getAlertPhases(
    createDrive(9.45, 9.6),
    createStop(9.6, 0, 13),
    createDrive(9.6, 9.7),
  );

  expect(phases).toEqual([0]);
});

it('alerts by 440 m for a car that crawls at 2 km/h', async () => {
  const phases = await getAlertPhases(
    createDrive(9.3, 9.4),
    createStop(9.4, 0, 2),
    createDrive(9.4, 9.56, 2),
  );

  expect(phases).toEqual([2]);
});

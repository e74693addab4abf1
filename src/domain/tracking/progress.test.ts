import { createProgress, TEST_ROAD_INDEX } from '../../../dev/testing/trackingFactories';
import type { RoadPosition } from '../roadOrder';
import { getProgress, hasPassed, type Progress } from './progress';

function getProgressAfter(ageMs: number, position: Partial<RoadPosition> = {}): Progress {
  const { trip } = createProgress({ km: 10, speedKmh: 90, ...position });
  return getProgress(trip, TEST_ROAD_INDEX, ageMs);
}

it.each([
  { ageMs: 1_999, signal: 'measured', km: 10 },
  { ageMs: 2_000, signal: 'estimated', km: 10.05 },
  { ageMs: 60_000, signal: 'estimated', km: 11.5 },
  { ageMs: 61_000, signal: 'lost', km: 11.5 },
])('is $signal at km $km, $ageMs ms after a fix at 90 km/h', ({ ageMs, signal, km }) => {
  const progress = getProgressAfter(ageMs);

  expect(progress.signal).toBe(signal);
  expect(progress.position.km).toBeCloseTo(km, 3);
});

it('estimates in the driving direction', () => {
  expect(getProgressAfter(4_000, { direction: 'E' }).position.km).toBeCloseTo(9.9, 3);
});

it('does not estimate at 20 km/h', () => {
  expect(getProgressAfter(30_000, { speedKmh: 20 })).toMatchObject({
    signal: 'measured',
    position: { km: 10 },
  });
});

it('stops an estimate at the end of the road', () => {
  expect(getProgressAfter(30_000, { km: 29.9 }).position.km).toBeCloseTo(30, 3);
});

it('passes nothing by an estimate', () => {
  expect(hasPassed(getProgressAfter(30_000), 10.1)).toBe(false);
});

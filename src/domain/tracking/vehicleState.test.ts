import { createVehicleState, type VehicleOptions } from '../../../dev/testing/trackingFactories';
import { getVehicleState, hasPassed, type VehicleState } from './vehicleState';

function getStateAfter(ageMs: number, options: VehicleOptions = {}): VehicleState {
  const { trip } = createVehicleState({ km: 10, speedKmh: 90, ...options });
  return getVehicleState(trip, ageMs);
}

it.each([
  { ageMs: 1_999, signal: 'measured', km: 10 },
  { ageMs: 2_000, signal: 'estimated', km: 10.05 },
  { ageMs: 300_000, signal: 'estimated', km: 17.5 },
  { ageMs: 301_000, signal: 'lost', km: 17.5 },
])('is $signal at km $km, $ageMs ms after a fix at 90 km/h', ({ ageMs, signal, km }) => {
  const vehicle = getStateAfter(ageMs);

  expect(vehicle.signal).toBe(signal);
  expect(vehicle.position.km).toBeCloseTo(km, 3);
});

it('estimates in the driving direction', () => {
  expect(getStateAfter(4_000, { direction: 'E' }).position.km).toBeCloseTo(9.9, 3);
});

it('does not estimate at 20 km/h', () => {
  expect(getStateAfter(30_000, { speedKmh: 20 })).toMatchObject({
    signal: 'measured',
    position: { km: 10 },
  });
});

it('loses the signal after a minute at 20 km/h', () => {
  expect(getStateAfter(61_000, { speedKmh: 20 }).signal).toBe('lost');
});

it('stops an estimate at the end of the road', () => {
  expect(getStateAfter(30_000, { km: 29.9 }).position.km).toBeCloseTo(30, 3);
});

it('passes nothing by an estimate', () => {
  const point = { branch: null, direction: 'W', km: 10.1 } as const;

  expect(hasPassed(getStateAfter(30_000), point)).toBe(false);
});

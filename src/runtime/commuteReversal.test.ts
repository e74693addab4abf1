import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../dev/testing/testPhone';

/** From km 5 to km 10. */
const COMMUTE = { entry: 'Bravo', exit: 'Charlie' };
const SPEED_KMH = 130;

async function startCommuterPhone(): Promise<TestPhone> {
  const phone = await startTestRuntime();
  phone.runtime.commute.saveCommute(COMMUTE);
  return phone;
}

function getEntry(phone: TestPhone): string | undefined {
  return phone.runtime.store.commute.getState().junctions?.entry;
}

it('reverses when the driver takes the exit', async () => {
  const phone = await startCommuterPhone();
  await phone.drive({ fromKm: 8.5, toKm: 9.7, speedKmh: SPEED_KMH });

  await phone.leaveRoad();

  expect(getEntry(phone)).toBe('Charlie');
});

it('reverses once when the driver continues past the exit', async () => {
  const phone = await startCommuterPhone();

  await phone.drive({ fromKm: 8.5, toKm: 11.5, speedKmh: SPEED_KMH });
  await phone.leaveRoad();

  expect(getEntry(phone)).toBe('Charlie');
});

it('keeps the trip while the driver approaches the exit', async () => {
  const phone = await startCommuterPhone();

  await phone.drive({ fromKm: 8.5, toKm: 9.9, speedKmh: SPEED_KMH });

  expect(getEntry(phone)).toBe('Bravo');
});

it.each([
  ['leaves the road halfway', 7, 7.5],
  ['joins the road at the exit', 10, 10.5],
  ['drives the other way', 10.5, 9.5],
])('keeps the trip when the driver %s', async (_description, fromKm, toKm) => {
  const phone = await startCommuterPhone();
  await phone.drive({ fromKm, toKm, speedKmh: SPEED_KMH });

  await phone.leaveRoad();

  expect(getEntry(phone)).toBe('Bravo');
});

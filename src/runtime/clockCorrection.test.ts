import { createCheckpoint, createEvent, getIsoTime } from '../../dev/testing/factories';
import { getTones } from '../../dev/testing/phoneQueries';
import { setServerClockOffset } from '../../dev/testing/serverClock';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone } from '../../dev/testing/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../shared/constants/units';

/** The mobile checkpoint at km 10 is active for 30 min either side of `activeAfterMs`. */
function startWithOffset(offsetMs: number, activeAfterMs: number): Promise<TestPhone> {
  const checkpoint = createCheckpoint({
    kind: 'mobile',
    km: 10,
    activeFrom: getIsoTime(activeAfterMs - 30 * MINUTE_MS),
    activeTo: getIsoTime(activeAfterMs + 30 * MINUTE_MS),
  });
  return startTestRuntime({
    data: { checkpoints: [checkpoint] },
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, offsetMs),
  });
}

async function passCheckpoint(phone: TestPhone): Promise<string[]> {
  await phone.drive({ fromKm: 9.58, toKm: 9.6 });
  return getTones(phone);
}

describe.each([2 * HOUR_MS, -2 * HOUR_MS])('offline, with a stored offset of %d ms', offsetMs => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await startWithOffset(offsetMs, offsetMs);
    await phone.setOnline(false);
  });

  it("correcting the phone's clock resets the offset", async () => {
    jest.setSystemTime(Date.now() + offsetMs);

    await phone.advanceTime(5 * SECOND_MS);

    expect(phone.runtime.store.serverClock.getState().offsetMs).toBe(0);
  });

  it('another jump of the clock keeps the offset', async () => {
    jest.setSystemTime(Date.now() + 20 * MINUTE_MS);

    await phone.advanceTime(5 * SECOND_MS);

    expect(phone.runtime.store.serverClock.getState().offsetMs).toBe(offsetMs);
  });

  it('a mobile checkpoint alerts after a correction while the phone slept', async () => {
    jest.setSystemTime(Date.now() + offsetMs + 5 * MINUTE_MS);
    await phone.advanceTime(5 * SECOND_MS);

    expect(await passCheckpoint(phone)).toEqual(['checkpoint']);
  });

  it('a mobile checkpoint alerts after a correction while the app was closed', async () => {
    await phone.restart({ afterMs: offsetMs });

    expect(await passCheckpoint(phone)).toEqual(['checkpoint']);
  });

  it('a mobile checkpoint alerts while the clock stays wrong', async () => {
    await phone.restart({ afterMs: 20 * MINUTE_MS });

    expect(await passCheckpoint(phone)).toEqual(['checkpoint']);
  });
});

it('a temporary average speed zone is timed after a correction while the app was closed', async () => {
  const window = { activeFrom: getIsoTime(HOUR_MS), activeTo: getIsoTime(3 * HOUR_MS) };
  const checkpoints = [
    createCheckpoint({ kind: 'average_start', km: 10, ...window }),
    createCheckpoint({ kind: 'average_end', km: 14, ...window }),
  ];
  const phone = await startTestRuntime({
    data: { checkpoints },
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, 2 * HOUR_MS),
  });
  await phone.setOnline(false);
  await phone.restart({ afterMs: 2 * HOUR_MS });

  await phone.drive({ fromKm: 9.95, toKm: 10.1 });

  expect(phone.runtime.store.tracking.getState().averageSpeedZone).not.toBeNull();
});

it("online, a checkpoint that is active only on the phone's wrong clock is silent", async () => {
  const phone = await startWithOffset(2 * HOUR_MS, 0);

  expect(await passCheckpoint(phone)).toEqual([]);
});

it('a reply after a restart confirms the stored offset', async () => {
  const phone = await startWithOffset(2 * HOUR_MS, 0);

  await phone.restart();

  expect(await passCheckpoint(phone)).toEqual([]);
});

describe.each([2 * HOUR_MS, -2 * HOUR_MS])('a hazard cached at an offset of %d ms', offsetMs => {
  let phone: TestPhone;

  async function approachHazard(): Promise<string[]> {
    await phone.drive({ fromKm: 9.5, toKm: 9.6 });
    return getTones(phone);
  }

  beforeEach(async () => {
    const event = createEvent({ startKm: 10, endKm: 10, endsAt: getIsoTime(3 * HOUR_MS) });
    phone = await startTestRuntime({
      data: { events: [event], checkpoints: [] },
      beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, offsetMs),
    });
    await phone.setOnline(false);
  });

  it('warns after a correction while the app runs', async () => {
    jest.setSystemTime(Date.now() + offsetMs);
    await phone.advanceTime(2 * MINUTE_MS);

    expect(await approachHazard()).toEqual(['hazard']);
  });

  it('warns after a correction while the app was closed', async () => {
    await phone.restart({ afterMs: offsetMs });

    expect(await approachHazard()).toEqual(['hazard']);
  });

  it('warns while the clock stays wrong', async () => {
    await phone.restart({ afterMs: 20 * MINUTE_MS });

    expect(await approachHazard()).toEqual(['hazard']);
  });

  it.each([
    ['a corrected clock', offsetMs],
    ['the wrong clock', 0],
  ])('is silent 31 min later on %s', async (_name, correctionMs) => {
    await phone.restart({ afterMs: correctionMs + 31 * MINUTE_MS });

    expect(await approachHazard()).toEqual([]);
  });
});

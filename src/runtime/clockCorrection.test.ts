import { createCheckpoint, getIsoTime } from '../../dev/testing/factories';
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

it("online, a checkpoint that is active only on the phone's wrong clock is silent", async () => {
  const phone = await startWithOffset(2 * HOUR_MS, 0);

  expect(await passCheckpoint(phone)).toEqual([]);
});

it('a reply after a restart confirms the stored offset', async () => {
  const phone = await startWithOffset(2 * HOUR_MS, 0);

  await phone.restart();

  expect(await passCheckpoint(phone)).toEqual([]);
});

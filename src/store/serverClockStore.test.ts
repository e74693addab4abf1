import { getTones } from '../../dev/testing/phoneQueries';
import { createCheckpoint, createEvent, getIsoTime } from '../../dev/testing/factories';
import { setServerClockOffset } from '../../dev/testing/serverClock';
import { startTestRuntime } from '../../dev/testing/startTestRuntime';
import type { TestPhone, TestPhoneOptions } from '../../dev/testing/testPhone';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../shared/constants/units';

function startWithOffset(offsetMs: number, data?: TestPhoneOptions['data']): Promise<TestPhone> {
  return startTestRuntime({
    data,
    beforeLaunch: ({ fakes }) => setServerClockOffset(fakes, offsetMs),
  });
}

function getOffsetMs(phone: TestPhone): number {
  return phone.runtime.store.serverClock.getState().offsetMs;
}

describe('the offset', () => {
  it.each([
    [60 * SECOND_MS, 0],
    [-60 * SECOND_MS, 0],
    [61 * SECOND_MS, 61 * SECOND_MS],
    [-61 * SECOND_MS, -61 * SECOND_MS],
  ])('for a difference of %d ms is %d ms', async (differenceMs, expectedMs) => {
    expect(getOffsetMs(await startWithOffset(differenceMs))).toBe(expectedMs);
  });

  it('survives an offline restart', async () => {
    const phone = await startWithOffset(HOUR_MS);
    await phone.setOnline(false);

    await phone.restart();

    expect(getOffsetMs(phone)).toBe(HOUR_MS);
  });

  it('is not taken from an error reply', async () => {
    const phone = await startTestRuntime({
      beforeLaunch: ({ fakes, server }) => {
        setServerClockOffset(fakes, HOUR_MS);
        server.setFault({ type: 'refuse', status: 511 });
      },
    });

    expect(getOffsetMs(phone)).toBe(0);
  });
});

describe.each([HOUR_MS, -HOUR_MS])("with the server's clock %d ms after the phone's", offsetMs => {
  it("a mobile checkpoint alerts inside its window on the server's clock", async () => {
    const checkpoint = createCheckpoint({
      kind: 'mobile',
      km: 10,
      activeFrom: getIsoTime(offsetMs - 5 * MINUTE_MS),
      activeTo: getIsoTime(offsetMs + 5 * MINUTE_MS),
    });
    const phone = await startWithOffset(offsetMs, { checkpoints: [checkpoint] });

    await phone.drive({ fromKm: 9.58, toKm: 9.6 });

    expect(getTones(phone)).toEqual(['checkpoint']);
  });

  it('a newly fetched accident alerts', async () => {
    const event = createEvent({ startKm: 12 });
    const phone = await startWithOffset(offsetMs, { events: [event] });

    await phone.drive({ fromKm: 10.98, toKm: 11 });

    expect(getTones(phone)).toEqual(['hazard']);
  });
});

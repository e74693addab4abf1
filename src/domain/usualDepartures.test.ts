import { createEvent } from '../../dev/testing/factories';
import { createTestRoadSegments } from '../../dev/testing/testRoad';
import type { UsualTravelTimes } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import { findCommuteTrip } from './commute';
import { getRoadNetwork } from './road/network';
import {
  type Departure,
  findBetterDeparture,
  getDepartureTimesMs,
  getUsualDeparture,
} from './usualDepartures';

const TIME_ZONE = 'Europe/Rome';
const TUESDAY = 2;

/** A time on Tuesday 12 May 2026 in the road's time zone. */
function getTimeMs(time: string): number {
  return Date.parse(`2026-05-12T${time}:00+02:00`);
}

describe('getDepartureTimesMs', () => {
  it('puts now between the adjacent quarters of an hour', () => {
    const timesMs = getDepartureTimesMs(getTimeMs('08:12'), TIME_ZONE);

    expect(timesMs.slice(6, 9)).toEqual(['07:45', '08:12', '08:15'].map(getTimeMs));
  });

  it("starts no earlier than the road's midnight", () => {
    expect(getDepartureTimesMs(getTimeMs('00:40'), TIME_ZONE)[0]).toBe(getTimeMs('00:00'));
  });
});

describe('getUsualDeparture', () => {
  const { spans } = findCommuteTrip(getRoadNetwork(createTestRoadSegments()), {
    entry: 'Alpha',
    exit: 'Charlie',
  })!;

  /** The first section always takes 20 min. */
  function createDay(
    weekday: number,
    getSecondMinutes: (quarter: number) => number | null,
  ): UsualTravelTimes {
    return {
      weekday,
      sections: [
        { segmentId: 'w-alpha-bravo', minutes: Array.from({ length: 96 }, () => 20) },
        {
          segmentId: 'w-bravo-charlie',
          minutes: Array.from({ length: 96 }, (_, quarter) => getSecondMinutes(quarter)),
        },
      ],
    };
  }

  it('takes each section at the time that the car reaches it', () => {
    const day = createDay(TUESDAY, quarter => (quarter === 33 ? 12 : 3));

    expect(getUsualDeparture(spans, [day], getTimeMs('08:00'), TIME_ZONE).minutes).toBe(32);
  });

  it("uses the next weekday's times after midnight", () => {
    const days = [createDay(TUESDAY, () => 3), createDay(TUESDAY + 1, () => 7)];

    expect(getUsualDeparture(spans, days, getTimeMs('23:45'), TIME_ZONE).minutes).toBe(27);
  });

  it('has no minutes when one section has too little history', () => {
    const day = createDay(TUESDAY, () => null);

    expect(getUsualDeparture(spans, [day], getTimeMs('08:00'), TIME_ZONE).minutes).toBeNull();
  });
});

describe('findBetterDeparture', () => {
  const nowMs = getTimeMs('08:00');
  const input = { nowMs, liveMinutes: null, closures: [] };

  /** From 07:45, a quarter of an hour apart. */
  function createDepartures(...minutesList: number[]): Departure[] {
    return minutesList.map((minutes, index) => ({
      timeMs: nowMs + (index - 1) * 15 * MINUTE_MS,
      minutes,
    }));
  }

  it('is the earliest later one that saves 5 min', () => {
    const departures = createDepartures(10, 24, 20, 19, 15);

    expect(findBetterDeparture({ ...input, departures })).toEqual({
      timeMs: getTimeMs('08:30'),
      savedMinutes: 5,
    });
  });

  it("is none when today's traffic is already light", () => {
    const departures = createDepartures(24, 24, 18);

    expect(findBetterDeparture({ ...input, departures, liveMinutes: 19 })).toBeUndefined();
  });

  it("does not count today's extra delay as a saving", () => {
    const departures = createDepartures(24, 24, 23);

    expect(findBetterDeparture({ ...input, departures, liveMinutes: 50 })).toBeUndefined();
  });

  it('never leads into a planned closure', () => {
    const closure = createEvent({ type: 'closure', startedAt: '2026-05-12T08:25:00+02:00' });
    const departures = createDepartures(24, 24, 18);

    expect(findBetterDeparture({ ...input, departures, closures: [closure] })).toBeUndefined();
  });
});

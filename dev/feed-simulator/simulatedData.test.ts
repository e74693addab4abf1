import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/constants/units';
import { createEvent, createSegment, createServiceArea } from '../testing/factories';
import { createTestRoadSegments, TEST_ROAD } from '../testing/testRoad';
import { getForecasts, getFuelPrices } from './dailyData';
import { getMobileCheckpoint, getRecurringEvents } from './events';
import { getManualEvents, getManualSlowdowns } from './manualEntries';
import { getEventSlowdowns, getSensorReadings } from './sensors';

const NOW_MS = new Date('2026-05-12T08:00:00').getTime();
const segments = createTestRoadSegments();

describe('getRecurringEvents', () => {
  it.each([0, 7 * HOUR_MS, 400 * DAY_MS])('has active events after %d ms', elapsedMs => {
    const nowMs = NOW_MS + elapsedMs;

    const events = getRecurringEvents(segments, nowMs);

    const activeEvents = events.filter(
      event =>
        Date.parse(event.startedAt) <= nowMs && (!event.endsAt || Date.parse(event.endsAt) > nowMs),
    );
    expect(activeEvents.map(event => event.type)).toEqual(
      expect.arrayContaining(['accident', 'queue', 'roadwork']),
    );
  });

  it('has an event on the branch of a road that has one', () => {
    const forkedRoad = [
      ...segments,
      createSegment({ branch: 'North', direction: 'W', startKm: 0, endKm: 5 }),
      createSegment({ branch: 'North', direction: 'E', startKm: 5, endKm: 0 }),
    ];

    const branches = getRecurringEvents(forkedRoad, NOW_MS).map(event => event.branch);

    expect(branches).toContain('North');
  });

  it('keeps every event on a short road that does not start at km 0', () => {
    const shortRoad = [
      createSegment({ direction: 'E', startKm: 20, endKm: 22 }),
      createSegment({ direction: 'W', startKm: 22, endKm: 20 }),
    ];

    const kms = getRecurringEvents(shortRoad, NOW_MS).flatMap(event => [
      event.startKm,
      event.endKm,
    ]);

    expect([Math.min(...kms), Math.max(...kms)]).toEqual([20, 22]);
  });
});

describe('getSensorReadings', () => {
  const conditions = { segments, slowdowns: [], freeFlowSpeedKmh: 90, nowMs: NOW_MS };

  it('measures slow traffic only before an accident, and only in its direction', () => {
    const events = [createEvent({ direction: 'E', startKm: 12 })];

    const readings = getSensorReadings({
      ...conditions,
      slowdowns: getEventSlowdowns(segments, events),
    });

    const slowPoints = readings
      .filter(reading => reading.speedKmh < 80)
      .map(({ direction, km }) => `${direction} ${km}`);
    expect(slowPoints).toEqual(['E 13.75', 'E 13.25', 'E 12.75', 'E 12.25']);
  });

  it('drifts over time', () => {
    const [earlier] = getSensorReadings(conditions);

    const [later] = getSensorReadings({ ...conditions, nowMs: NOW_MS + 10 * MINUTE_MS });

    expect(later?.speedKmh).not.toBe(earlier?.speedKmh);
  });

  it('has a sensor in a very short segment', () => {
    const shortSegment = createSegment({ startKm: 1, endKm: 1.1 });

    const readings = getSensorReadings({ ...conditions, segments: [shortSegment] });

    expect(readings).toMatchObject([{ km: 1.05 }]);
  });
});

describe('getForecasts', () => {
  it("starts on today's date in the road's time zone", () => {
    const road = { ...TEST_ROAD, timeZone: 'Pacific/Kiritimati' };

    const [firstForecast] = getForecasts(road, Date.parse('2026-05-12T10:30:00Z'));

    expect(firstForecast?.date).toBe('2026-05-13');
  });
});

describe('manual entries', () => {
  const point = { branch: null, direction: 'W', km: 4 } as const;

  it('moves the tail of a sensor queue upstream', () => {
    const entries = [{ kind: 'sensor_queue', point, createdAtMs: NOW_MS } as const];

    const [slowdown] = getManualSlowdowns(segments, entries, NOW_MS + 2 * MINUTE_MS);

    expect(slowdown?.startKm).toBeCloseTo(3, 1);
  });

  it('puts a closed exit at the next junction', () => {
    const entries = [{ kind: 'exit_closure', point, createdAtMs: NOW_MS } as const];

    const [event] = getManualEvents(segments, entries);

    const segment = segments.find(({ direction, startKm }) => direction === 'W' && startKm === 0);
    expect(event).toMatchObject({ scope: 'exit', startKm: segment?.endKm });
  });
});

describe('the data that is part of the feed version', () => {
  const serviceAreas = [createServiceArea()];

  function getVersionedData(nowMs: number): unknown {
    return [getFuelPrices(serviceAreas, nowMs), getMobileCheckpoint(segments, nowMs)];
  }

  it('stays the same all day', () => {
    expect(getVersionedData(NOW_MS + 15 * HOUR_MS)).toEqual(getVersionedData(NOW_MS));
  });

  it('changes the next day', () => {
    expect(getVersionedData(NOW_MS + DAY_MS)).not.toEqual(getVersionedData(NOW_MS));
  });
});

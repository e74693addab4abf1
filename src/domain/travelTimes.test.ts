import { createSegment, createTravelTime } from '../../dev/testing/factories';
import { createTestRoadSegments } from '../../dev/testing/testRoad';
import type { TravelTime } from '../shared/api/types';
import { MINUTE_MS } from '../shared/constants/units';
import type { TravelTotal } from '../shared/types/traffic';
import { getSections, getTravelTotal, hasFeedStopped } from './travelTimes';

const UPDATED_AT = '2026-05-12T08:00:00Z';
const UPDATED_AT_MS = Date.parse(UPDATED_AT);

/** One section of the test road for each of `overrides`. Null stands for one that never had data. */
function getTotal(...overrides: (Partial<TravelTime> | null)[]): TravelTotal {
  const segments = createTestRoadSegments().slice(0, overrides.length);
  const travelTimes = segments.flatMap(({ id }, index) =>
    overrides[index]
      ? createTravelTime({ segmentId: id, updatedAt: UPDATED_AT, ...overrides[index] })
      : [],
  );
  return getTravelTotal(getSections(segments, travelTimes, UPDATED_AT_MS));
}

describe('getSections', () => {
  it.each([
    [15 * MINUTE_MS, 'free'],
    [15 * MINUTE_MS + 1, 'stale'],
  ])('gives a travel time aged %d ms the state %s', (ageMs, expectedState) => {
    const travelTimes = [createTravelTime({ updatedAt: UPDATED_AT })];

    const [section] = getSections([createSegment()], travelTimes, UPDATED_AT_MS + ageMs);

    expect(section?.state).toBe(expectedState);
  });

  it('marks a section without a travel time as stale', () => {
    expect(getSections([createSegment()], [], UPDATED_AT_MS)[0]?.state).toBe('stale');
  });
});

describe('getTravelTotal', () => {
  const stale = { minutes: 40, updatedAt: '2026-05-12T07:00:00Z' };

  it('adds the minutes and the delay', () => {
    expect(getTotal({ minutes: 3 }, { minutes: 10 })).toMatchObject({
      minutes: 13,
      delayMinutes: 7,
    });
  });

  it('adds the whole minutes that the rows show', () => {
    expect(getTotal({ minutes: 0.7 }, { minutes: 0.7 }, { minutes: 0.4 }).minutes).toBe(3);
  });

  it('counts a stale section at its free-flow time and flags it', () => {
    expect(getTotal({ minutes: 3 }, stale)).toMatchObject({ minutes: 6, hasStaleSection: true });
  });

  it('flags a closed section', () => {
    expect(getTotal({}, { speedState: 'closed' }).hasClosedSection).toBe(true);
  });

  it('has no minutes when every section is stale', () => {
    expect(getTotal(stale).minutes).toBeNull();
  });

  it("estimates a section that never had data at the others' free-flow speed", () => {
    expect(getTotal({ minutes: 10, freeFlowMinutes: 4 }, null)).toMatchObject({
      minutes: 14,
      delayMinutes: 6,
      hasStaleSection: true,
    });
  });
});

describe('hasFeedStopped', () => {
  const oldTime = createTravelTime({ updatedAt: '2026-05-12T07:00:00Z' });

  it('is true when every travel time was stale at the fetch', () => {
    expect(hasFeedStopped([oldTime], UPDATED_AT_MS)).toBe(true);
  });

  it('is false while one travel time is recent', () => {
    expect(
      hasFeedStopped([oldTime, createTravelTime({ updatedAt: UPDATED_AT })], UPDATED_AT_MS),
    ).toBe(false);
  });
});

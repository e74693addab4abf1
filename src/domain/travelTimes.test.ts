import { createSegment, createTravelTime } from '../../dev/testing/factories';
import { MINUTE_MS } from '../shared/constants/units';
import type { RoadSection, SectionState } from '../shared/types/traffic';
import { getSections, getTravelTotal, hasFeedStopped } from './travelTimes';

const UPDATED_AT = '2026-05-12T08:00:00Z';
const UPDATED_AT_MS = Date.parse(UPDATED_AT);

function createSection(state: SectionState, minutes: number): RoadSection {
  return {
    segment: createSegment(),
    state,
    travelTime: createTravelTime({ minutes, freeFlowMinutes: 3 }),
  };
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
  it('adds the minutes and the delay', () => {
    const total = getTravelTotal([createSection('free', 3), createSection('queued', 10)]);

    expect(total).toMatchObject({ minutes: 13, delayMinutes: 7 });
  });

  it('counts a stale section at its free-flow time and flags it', () => {
    const total = getTravelTotal([createSection('free', 3), createSection('stale', 40)]);

    expect(total).toMatchObject({ minutes: 6, hasStaleSection: true });
  });

  it('flags a closed section', () => {
    expect(
      getTravelTotal([createSection('free', 3), createSection('closed', 3)]).hasClosedSection,
    ).toBe(true);
  });

  it('has no minutes when every section is stale', () => {
    expect(getTravelTotal([createSection('stale', 3)]).minutes).toBeNull();
  });

  it('has no minutes when a section has never had a travel time', () => {
    const unmeasured = { ...createSection('stale', 3), travelTime: undefined };

    expect(getTravelTotal([createSection('free', 3), unmeasured]).minutes).toBeNull();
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

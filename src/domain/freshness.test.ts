import { createTravelTime, getIsoTime } from '../../dev/testing/factories';
import { HOUR_MS, MINUTE_MS } from '../shared/constants/units';
import { getRoadFreshness, type PollResult } from './freshness';

const NEVER_LOADED = { data: undefined, dataUpdatedAt: 0, isError: true };

function createPoll<Data>(data: Data, ageMs = 0): PollResult<Data> {
  return { data, dataUpdatedAt: Date.now() - ageMs, isError: false };
}

function getFreshness(overrides: Partial<Parameters<typeof getRoadFreshness>[0]> = {}) {
  return getRoadFreshness({
    feedStatus: createPoll({ staleSections: [] }),
    events: createPoll([]),
    travelTimes: createPoll([createTravelTime()]),
    isConnected: true,
    nowMs: Date.now(),
    serverClockOffsetMs: 0,
    ...overrides,
  });
}

it('is live after recent polls while every source publishes', () => {
  expect(getFreshness()).toMatchObject({ isLive: true, canReportNoEvents: true });
});

it.each([
  ['offline', { isConnected: false }],
  ['after a failed poll', { events: { ...createPoll([]), isError: true } }],
  ['after 29 min', { events: createPoll([], 29 * MINUTE_MS) }],
  ["without the feed's status", { feedStatus: NEVER_LOADED }],
])('has cached events %s', (_name, input) => {
  expect(getFreshness(input)).toMatchObject({ events: 'cached', isLive: false });
});

it.each([
  ['missing', { events: NEVER_LOADED }],
  ['expired', { events: createPoll([], 31 * MINUTE_MS) }],
  ['stopped', { feedStatus: createPoll({ staleSections: ['events'] }) }],
  ['stopped', { feedStatus: createPoll({ staleSections: ['sensorReadings'] }) }],
])('cannot report that there are no events while they are %s', (state, input) => {
  expect(getFreshness(input)).toMatchObject({ events: state, canReportNoEvents: false });
});

it('keeps travel times live when only the events have stopped', () => {
  const feedStatus = createPoll({ staleSections: ['events'] });

  expect(getFreshness({ feedStatus }).travelTimes).toBe('live');
});

it('keeps the listed events current when only the sensors have stopped', () => {
  const feedStatus = createPoll({ staleSections: ['sensorReadings'] });

  expect(getFreshness({ feedStatus }).isEventListOutdated).toBe(false);
});

it('ignores a stopped source of fuel prices', () => {
  const feedStatus = createPoll({ staleSections: ['fuelPrices'] });

  expect(getFreshness({ feedStatus }).isLive).toBe(true);
});

it('stays stopped when a new closure is the only recent travel time', () => {
  const travelTimes = createPoll([
    createTravelTime({ updatedAt: getIsoTime(-HOUR_MS) }),
    createTravelTime({ segmentId: 'w-bravo-charlie', speedState: 'closed' }),
  ]);

  expect(getFreshness({ travelTimes })).toMatchObject({ travelTimes: 'stopped', isLive: false });
});

it('has live events for an operator who publishes no travel times', () => {
  expect(getFreshness({ travelTimes: createPoll([]) }).events).toBe('live');
});

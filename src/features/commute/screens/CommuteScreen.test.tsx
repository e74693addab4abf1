import { screen } from '@testing-library/react-native';

import type { MockData } from '../../../../dev/mock-server/mockData';
import {
  createCamera,
  createCheckpoint,
  createEvent,
  createTravelTimes,
  getIsoTime,
} from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { TEST_ROAD } from '../../../../dev/testing/testRoad';
import type { TrafficEvent, UsualTravelTimes } from '../../../shared/api/types';
import { HOUR_MS, MINUTE_MS } from '../../../shared/constants/units';

/** The tests start on a Tuesday at 08:00, local time. */
const LOCAL_ROAD = { ...TEST_ROAD, timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
const COMMUTE_BUTTON = { name: /Bravo › Delta/ };
const BLOCKED_TEXT = 'If you leave now, you will meet a closure.';

/** Each section takes 8 min until 09:00, and 3 min from then. */
function createTuesdayTimes(): UsualTravelTimes {
  const minutes = Array.from({ length: 96 }, (_, quarter) => (quarter < 36 ? 8 : 3));
  return {
    weekday: 2,
    sections: ['w-bravo-charlie', 'w-charlie-delta'].map(segmentId => ({ segmentId, minutes })),
  };
}

function createNightClosure(overrides: Partial<TrafficEvent> = {}): TrafficEvent {
  const period = { startedAt: getIsoTime(14 * HOUR_MS), endsAt: getIsoTime(22 * HOUR_MS) };
  return createEvent({ type: 'closure', startKm: 5, endKm: 10, ...period, ...overrides });
}

/** The commute is from km 5 to km 15. */
async function renderHome(
  data: Partial<MockData> = {},
  failingPath?: string,
): Promise<RenderedApp> {
  const app = await renderApp({
    data: { road: LOCAL_ROAD, ...data },
    beforeLaunch: ({ server }) => {
      if (failingPath) {
        server.setFault({ type: 'unreachable' }, failingPath);
      }
    },
  });
  await app.runAction(() => app.runtime.commute.saveCommute({ entry: 'Bravo', exit: 'Delta' }));
  return app;
}

async function renderCommute(data?: Partial<MockData>, failingPath?: string): Promise<RenderedApp> {
  const app = await renderHome(data, failingPath);
  await app.press(COMMUTE_BUTTON.name);
  return app;
}

describe('on Home', () => {
  it('names a closure that is planned for tonight', async () => {
    await renderHome({ plannedEvents: [createNightClosure()] });

    expect(screen.getByText('no events · closed tonight at 22:00')).toBeOnTheScreen();
  });

  it('names a closed exit apart from the other events', async () => {
    const exitClosure = createEvent({ type: 'closure', scope: 'exit', startKm: 15 });

    await renderHome({ events: [createEvent({ startKm: 7 }), exitClosure] });

    expect(screen.getByText('1 closed exit · 1 accident')).toBeOnTheScreen();
  });

  it('names each kind of closure that blocks the trip', async () => {
    const exitClosure = createEvent({ type: 'closure', scope: 'exit', startKm: 15 });

    await renderHome({ events: [createEvent({ type: 'closure', startKm: 7 }), exitClosure] });

    expect(screen.getByText('1 closure · 1 closed exit')).toBeOnTheScreen();
  });

  it('names a closure that a wrong-way driver causes as a closure', async () => {
    const closure = createEvent({ type: 'closure', subtype: 'wrong_way_driver', startKm: 7 });

    await renderHome({ events: [closure] });

    expect(screen.getByText(/^1 closure/)).toBeOnTheScreen();
  });

  it('counts a planned closure that has started while offline', async () => {
    const closure = createNightClosure({ startedAt: getIsoTime(5 * MINUTE_MS) });
    const app = await renderHome({ plannedEvents: [closure] });
    await app.setOnline(false);

    await app.restart({ afterMs: 10 * MINUTE_MS });

    expect(screen.getByText(/^1 closure/)).toBeOnTheScreen();
  });

  it('says that planned closures are unknown when they failed to load', async () => {
    await renderHome({}, '/events/planned');

    expect(screen.getByText('no events · planned closures unknown')).toBeOnTheScreen();
  });

  it('downloads no changed plans while another screen covers it', async () => {
    const app = await renderHome();
    await app.press('More');
    app.server.data.plannedEvents = [createNightClosure()];

    await app.skipTime(3 * MINUTE_MS);

    expect(app.server.getRequests('/events/planned')).toHaveLength(1);
  });

  it('counts an average-speed zone as one checkpoint', async () => {
    const checkpoints = [
      createCheckpoint({ kind: 'average_start', km: 6 }),
      createCheckpoint({ kind: 'average_end', km: 9 }),
    ];

    await renderHome({ checkpoints });

    expect(screen.getByText('no events · 1 checkpoint')).toBeOnTheScreen();
  });

  it('keeps the delay beside a stale section', async () => {
    const travelTimes = createTravelTimes({
      'w-bravo-charlie': { minutes: 24 },
      'w-charlie-delta': { updatedAt: getIsoTime(-HOUR_MS) },
    });

    await renderHome({ travelTimes });

    expect(screen.getByRole('button', COMMUTE_BUTTON)).toHaveTextContent(
      /Partly estimated.*\+21 min/,
    );
  });

  it('does not say "no events" when the events failed to load', async () => {
    await renderHome({}, '/events');

    expect(screen.getByRole('button', COMMUTE_BUTTON)).not.toHaveTextContent(/no events/);
    expect(screen.getByRole('button', COMMUTE_BUTTON)).toHaveTextContent(/no recent event data/);
  });
});

describe('the trip', () => {
  it('gives the arrival time', async () => {
    await renderCommute({ travelTimes: createTravelTimes({ 'w-bravo-charlie': { minutes: 22 } }) });

    expect(screen.getByText('10 km · arrive about 08:25')).toBeOnTheScreen();
  });

  it('gives no arrival time while its exit is closed', async () => {
    await renderCommute({ events: [createEvent({ type: 'closure', scope: 'exit', startKm: 15 })] });

    expect(screen.getByText(BLOCKED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/arrive about/)).toBeNull();
  });

  it('gives no arrival time when a planned closure starts before the arrival', async () => {
    const closure = createNightClosure({ startedAt: getIsoTime(2 * MINUTE_MS) });

    await renderCommute({ plannedEvents: [closure] });

    expect(screen.getByText(BLOCKED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/arrive about/)).toBeNull();
  });

  it('gives the arrival time when a planned closure starts after it', async () => {
    await renderCommute({ plannedEvents: [createNightClosure()] });

    expect(screen.getByText(/arrive about/)).toBeOnTheScreen();
  });

  it("reverses with one tap, to the other direction's times", async () => {
    const app = await renderCommute({
      travelTimes: createTravelTimes({ 'e-delta-charlie': { minutes: 20 } }),
    });

    await app.press('Reverse my commute');

    expect(screen.getByText('Delta › Bravo')).toBeOnTheScreen();
    expect(screen.getByText('23 min')).toBeOnTheScreen();
  });

  it('lists an event with the delay of its section', async () => {
    await renderCommute({
      events: [createEvent({ startKm: 7 })],
      travelTimes: createTravelTimes({ 'w-bravo-charlie': { minutes: 10 } }),
    });

    expect(screen.getByRole('button', { name: /^Accident/ })).toHaveTextContent(/km 7.0 · \+7 min/);
  });

  it("counts a section's delay for only one of its events", async () => {
    await renderCommute({
      events: [createEvent({ type: 'queue', startKm: 6, endKm: 7 }), createEvent({ startKm: 7 })],
      travelTimes: createTravelTimes({ 'w-bravo-charlie': { minutes: 10 } }),
    });

    expect(screen.getByRole('button', { name: /^Queue/ })).not.toHaveTextContent(/min/);
  });

  it('lists only its own planned events', async () => {
    await renderCommute({
      plannedEvents: [createNightClosure(), createNightClosure({ startKm: 20, endKm: 25 })],
    });

    expect(screen.getByRole('button', { name: /^Closed tonight/ })).toHaveTextContent(
      /22:00–06:00 · Bravo › Charlie/,
    );
  });

  it('does not say that nothing is planned when that failed to load', async () => {
    await renderCommute({}, '/events/planned');

    expect(screen.getByText('Planned events could not be loaded.')).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing is planned/)).toBeNull();
  });

  it('shows only its own cameras', async () => {
    await renderCommute({
      cameras: [createCamera({ name: 'Inside', km: 8 }), createCamera({ name: 'Beyond', km: 18 })],
    });

    expect(screen.getByText('Inside')).toBeOnTheScreen();
    expect(screen.queryByText('Beyond')).toBeNull();
  });
});

describe('usual times', () => {
  it('suggests a better departure', async () => {
    const travelTimes = createTravelTimes({ 'w-bravo-charlie': { minutes: 15 } });

    await renderCommute({ travelTimes, usualTravelTimes: [createTuesdayTimes()] });

    expect(screen.getByText('Usually on Tuesdays')).toBeOnTheScreen();
    expect(screen.getByText('Leave at 09:00 to save about 10 min')).toBeOnTheScreen();
  });

  it('suggests no departure while a section of the trip is closed', async () => {
    const travelTimes = createTravelTimes({ 'w-bravo-charlie': { speedState: 'closed' } });

    await renderCommute({ travelTimes, usualTravelTimes: [createTuesdayTimes()] });

    expect(screen.getByText('Minutes for your trip, by departure time')).toBeOnTheScreen();
  });

  it('describes the chart to a screen reader', async () => {
    await renderCommute({ usualTravelTimes: [createTuesdayTimes()] });

    expect(screen.getByRole('img', { name: /08:00: 16 min.*09:00: 6 min/ })).toBeOnTheScreen();
  });

  it('says that there is too little history', async () => {
    await renderCommute();

    expect(screen.getByText(/too little history yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Usual minutes/ })).toBeNull();
  });

  it("does not report too little history when tomorrow's times failed to load", async () => {
    const data = { usualTravelTimes: [createTuesdayTimes()] };
    const app = await renderHome(data, '/traveltimes/usual/3');

    await app.restart({ afterMs: 15 * HOUR_MS });
    await app.press(COMMUTE_BUTTON.name);

    expect(screen.getByText('Minutes for your trip, by departure time')).toBeOnTheScreen();
  });

  it('recovers from a failed load', async () => {
    const app = await renderCommute(
      { usualTravelTimes: [createTuesdayTimes()] },
      '/traveltimes/usual/2',
    );
    app.server.clearFaults();

    await app.skipTime(MINUTE_MS);

    expect(screen.getByRole('img', { name: /^Usual minutes/ })).toBeOnTheScreen();
  });

  it('is downloaded once a day, also across a restart', async () => {
    const app = await renderCommute({ usualTravelTimes: [createTuesdayTimes()] });

    await app.restart({ afterMs: 9 * HOUR_MS });
    await app.press(COMMUTE_BUTTON.name);

    expect(app.server.getRequests('/traveltimes/usual/2')).toHaveLength(1);
  });
});

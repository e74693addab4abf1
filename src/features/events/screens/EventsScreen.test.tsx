import { screen } from '@testing-library/react-native';
import { RefreshControl, type RefreshControlProps, SectionList } from 'react-native';

import { createEvent, getIsoTime } from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import type { TrafficEvent } from '../../../shared/api/types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/constants/units';

function createEvents(): TrafficEvent[] {
  return [
    createEvent({ type: 'weather', direction: 'W', startKm: 25, description: 'Event C' }),
    createEvent({ type: 'queue', direction: 'E', startKm: 4, description: 'Event A' }),
    createEvent({ type: 'roadwork', startKm: 12, endKm: 14, description: 'Event B' }),
  ];
}

function renderEvents(events = createEvents()): Promise<RenderedApp> {
  return renderApp({ route: 'Events', data: { events } });
}

function getDescriptions(): unknown[] {
  return screen.queryAllByText(/^Event \w+$/).map(text => text.props.children as unknown);
}

function selectFilter(app: RenderedApp, name: string): Promise<void> {
  return app.press(screen.getByRole('radio', { name }));
}

afterEach(() => jest.restoreAllMocks());

it('acceptance check 7: in airplane mode, Events shows the cached list with its age and no error', async () => {
  const app = await renderApp({ data: { events: createEvents() } });
  await app.setOnline(false);
  await app.advanceTime(2 * MINUTE_MS);

  await app.press('Events');

  expect(getDescriptions()).toEqual(['Event A', 'Event B', 'Event C']);
  expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
  expect(screen.queryByText('Could not load')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('list', () => {
  it("shows an event's type, direction, km range, start time and description", async () => {
    await renderEvents([createEvent({ startKm: 12, endKm: 12.6 })]);

    expect(screen.getByText('Accident')).toBeOnTheScreen();
    expect(screen.getByText('Towards Westport · km 12.0–12.6')).toBeOnTheScreen();
    expect(screen.getByText('since 07:50')).toBeOnTheScreen();
    expect(screen.getByText('Right lane closed')).toBeOnTheScreen();
  });

  it("shows an event's end time", async () => {
    await renderEvents([createEvent({ endsAt: getIsoTime(4 * HOUR_MS) })]);

    expect(screen.getByText('Until 12:00. Right lane closed')).toBeOnTheScreen();
  });

  it('names an event by its scope', async () => {
    await renderEvents([createEvent({ type: 'closure', scope: 'exit' })]);

    expect(screen.getByText('Exit closed')).toBeOnTheScreen();
  });

  it('is in km order', async () => {
    await renderEvents();

    expect(getDescriptions()).toEqual(['Event A', 'Event B', 'Event C']);
  });

  it('opens the sheet of a pressed event on the map', async () => {
    const app = await renderEvents();

    await app.press(/Event B/);
    await app.finishAnimations();

    expect(screen.getByRole('heading', { name: 'Roadworks' })).toBeOnTheScreen();
    expect(app.map.getMarkers().map(marker => marker.image)).toContain('event_roadwork_selected');
  });

  it('refreshes when pulled', async () => {
    const app = await renderEvents([]);
    app.server.data.events = [createEvent({ description: 'Event D' })];
    const { onRefresh } = screen.UNSAFE_getByType(RefreshControl).props as RefreshControlProps;

    await app.runAction(() => onRefresh?.());

    expect(getDescriptions()).toEqual(['Event D']);
  });

  it('mounts only the first rows of 150 events', async () => {
    await renderEvents(
      Array.from({ length: 150 }, (_, index) => createEvent({ startKm: index / 5 })),
    );

    expect(screen.getAllByText('Accident').length).toBeLessThan(20);
  });
});

describe('filters', () => {
  it('filters by direction', async () => {
    const app = await renderEvents();

    await selectFilter(app, 'To Westport');

    expect(getDescriptions()).toEqual(['Event B', 'Event C']);
  });

  it('lists one direction in driving order', async () => {
    const app = await renderEvents([
      createEvent({ direction: 'E', startKm: 4, description: 'Event A' }),
      createEvent({ direction: 'E', startKm: 20, description: 'Event B' }),
    ]);

    await selectFilter(app, 'To Eastfield');

    expect(getDescriptions()).toEqual(['Event B', 'Event A']);
  });

  it('keeps the filters after showing an event on the map', async () => {
    const app = await renderEvents();
    await selectFilter(app, 'Queues');
    await app.press(/Event A/);

    await app.press(/3 active events/);

    expect(getDescriptions()).toEqual(['Event A']);
  });

  it('filters by type', async () => {
    const app = await renderEvents();

    await selectFilter(app, 'Queues');

    expect(getDescriptions()).toEqual(['Event A']);
  });

  it('does not say "No active events" when only the filter is empty', async () => {
    const app = await renderEvents();

    await selectFilter(app, 'Closures');

    expect(screen.getByText('The filters hide 3 active events.')).toBeOnTheScreen();
    expect(screen.queryByText('No active events')).toBeNull();
  });

  it('says how many events the filters hide below a list', async () => {
    const app = await renderEvents();

    await selectFilter(app, 'Queues');

    expect(screen.getByText('The filters hide 2 active events.')).toBeOnTheScreen();
  });

  it('clears an empty filter on request', async () => {
    const app = await renderEvents();
    await selectFilter(app, 'Closures');

    await app.press('Show all events');

    expect(getDescriptions()).toHaveLength(3);
  });
});

describe('on the road', () => {
  it('puts the events ahead first, nearest first', async () => {
    const app = await renderEvents();

    await app.drive({ fromKm: 9.9, toKm: 10 });

    expect(getDescriptions()).toEqual(['Event B', 'Event C', 'Event A']);
  });

  it('shows the distance to an event ahead', async () => {
    const app = await renderEvents();

    await app.drive({ fromKm: 9.9, toKm: 10 });

    expect(screen.getByRole('button', { name: /Roadworks/ })).toHaveTextContent(/2\.0 km/);
  });

  it('says "Now" inside an event', async () => {
    const app = await renderEvents();

    await app.drive({ fromKm: 12.9, toKm: 13 });

    expect(screen.getByRole('button', { name: /Roadworks/ })).toHaveTextContent(/Now/);
  });

  it('hides distances once the signal is lost', async () => {
    const app = await renderEvents();
    await app.drive({ fromKm: 0.9, toKm: 1 });

    await app.skipTime(6 * MINUTE_MS);

    expect(screen.getByText('Ahead of you')).toBeOnTheScreen();
    expect(screen.queryByText(/^[\d.]+ km$/)).toBeNull();
  });

  it('updates a distance without rendering the list again', async () => {
    const app = await renderEvents();
    await app.drive({ fromKm: 11.4, toKm: 11.5 });
    const renderList = jest.spyOn(SectionList.prototype, 'render');

    await app.emitFix({ km: 11.52 });

    expect(screen.getByText('480 m')).toBeOnTheScreen();
    expect(renderList).not.toHaveBeenCalled();
  });
});

describe('states', () => {
  it('says that there are no active events', async () => {
    await renderEvents([]);

    expect(screen.getByText('No active events')).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing is reported/)).toBeOnTheScreen();
  });

  it('does not present a cached empty list as current', async () => {
    const app = await renderEvents([]);

    await app.setOnline(false);

    expect(screen.getByText(/at the last update/)).toBeOnTheScreen();
  });

  it('does not say that there are no events while their source has stopped', async () => {
    await renderApp({ route: 'Events', data: { staleSections: ['events'] } });

    expect(screen.getByText("The operator's data has stopped updating")).toBeOnTheScreen();
    expect(screen.queryByText(/No active events|Live/)).toBeNull();
  });

  it('does not say that there are no events after 30 min offline', async () => {
    const app = await renderEvents([]);
    await app.setOnline(false);

    await app.restart({ afterMs: 31 * MINUTE_MS });

    expect(screen.getByText('No recent event data')).toBeOnTheScreen();
  });

  it('marks an old event', async () => {
    const app = await renderEvents([createEvent()]);
    await app.setOnline(false);

    await app.restart({ afterMs: 26 * HOUR_MS });

    expect(screen.getByText('May have ended')).toBeOnTheScreen();
  });

  it('reports a 503 as a server failure', async () => {
    await renderApp({
      route: 'Events',
      beforeLaunch: ({ server }) => server.setFault({ type: 'refuse', status: 503 }),
    });

    expect(screen.getByText(/The operator's server has a problem/)).toBeOnTheScreen();
  });

  it('says that the phone is offline when it is', async () => {
    await renderApp({
      route: 'Events',
      beforeLaunch: ({ fakes }) => fakes.network.setConnected(false),
    });

    expect(screen.getByText(/Your phone is offline/)).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderApp({
      route: 'Events',
      beforeLaunch: ({ server }) => server.setFault({ type: 'no_answer' }),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers a retry, not an empty list, with no cache and no network', async () => {
    await renderApp({
      route: 'Events',
      beforeLaunch: ({ server }) => server.setFault({ type: 'unreachable' }),
    });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('No active events')).toBeNull();
  });

  it('shows the cached list after a cold start in airplane mode a week later', async () => {
    const app = await renderEvents();
    await app.setOnline(false);

    await app.restart({ afterMs: 7 * DAY_MS });

    expect(getDescriptions()).toHaveLength(3);
    expect(screen.getByText('Last updated 12 May, 08:00')).toBeOnTheScreen();
  });
});

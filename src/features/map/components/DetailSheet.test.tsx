import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  createCamera,
  createCheckpoint,
  createEvent,
  createServiceArea,
  createTravelTimes,
  getIsoTime,
} from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../shared/constants/units';

type RenderOptions = Parameters<typeof renderApp>[0];

async function openSheet(markerName: RegExp, options: RenderOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.press(markerName);
  await app.finishAnimations();
  return app;
}

function openAccidentSheet(): Promise<RenderedApp> {
  return openSheet(/^Accident/, {
    data: {
      events: [createEvent({ startKm: 12, endKm: 12.6 })],
      cameras: [createCamera({ km: 11.5 })],
      travelTimes: createTravelTimes({ 'w-charlie-delta': { minutes: 10 } }),
    },
  });
}

function queryAccidentHeading(): ReturnType<typeof screen.queryByRole> {
  return screen.queryByRole('heading', { name: 'Accident' });
}

/** Returns the back-button listeners that are registered at any later time. */
function simulateAndroid(): Set<unknown> {
  const listeners = new Set<unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Android asks the newest listener first, until one handles the press. */
function pressBackButton(app: RenderedApp, listeners: Set<unknown>): Promise<void> {
  const newestFirst = [...listeners].reverse() as (() => boolean)[];
  return app.runAction(() => newestFirst.some(listener => listener()));
}

afterEach(() => jest.restoreAllMocks());

describe('content', () => {
  it("shows an event's section, description, range, start and delay", async () => {
    await openAccidentSheet();

    expect(screen.getByText('Towards Westport · Charlie › Delta')).toBeOnTheScreen();
    expect(screen.getByText('Right lane closed')).toBeOnTheScreen();
    expect(screen.getByText('12.0–12.6')).toBeOnTheScreen();
    expect(screen.getByText('07:50')).toBeOnTheScreen();
    expect(screen.getByText('+7 min')).toBeOnTheScreen();
  });

  it("gives no delay for an event when its section's time is stale", async () => {
    const staleTime = { minutes: 10, updatedAt: getIsoTime(-HOUR_MS) };
    const travelTimes = createTravelTimes({ 'w-charlie-delta': staleTime });

    await openSheet(/^Accident/, { data: { events: [createEvent()], travelTimes } });

    expect(screen.getByText('n/a')).toBeOnTheScreen();
  });

  it("opens an event's nearest camera", async () => {
    const app = await openAccidentSheet();

    await app.press(/Nearest camera/);

    expect(screen.getByRole('heading', { name: 'River Bridge' })).toBeOnTheScreen();
  });

  it("shows a checkpoint's kind and limit", async () => {
    const checkpoints = [createCheckpoint({ limitKmh: 70 })];

    await openSheet(/^Fixed checkpoint/, { data: { checkpoints } });

    expect(screen.getByRole('heading', { name: 'Fixed checkpoint' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Speed limit 70' })).toBeOnTheScreen();
  });

  it('warns that a mobile checkpoint will not alert', async () => {
    await openSheet(/^Mobile checkpoint/, {
      data: { checkpoints: [createCheckpoint({ kind: 'mobile' })] },
      settings: { mobileAlerts: false },
    });

    expect(screen.getByText(/Alerts for mobile checkpoints are off/)).toBeOnTheScreen();
  });

  it("shows the age of a camera's stale image", async () => {
    const cameras = [createCamera({ capturedAt: getIsoTime(-12 * MINUTE_MS) })];

    await openSheet(/^Camera River Bridge/, { data: { cameras } });

    expect(screen.getByText('12 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('says that a camera has no picture', async () => {
    await openSheet(/^Camera River Bridge/, {
      data: { cameras: [createCamera({ capturedAt: null })] },
    });

    expect(screen.getByText('No image')).toBeOnTheScreen();
  });

  it('gives the length of the zone that the alerts time', async () => {
    const checkpoints = [
      createCheckpoint({ kind: 'average_start', km: 1 }),
      createCheckpoint({ kind: 'average_start', km: 5 }),
      createCheckpoint({ id: 'end', kind: 'average_end', km: 9 }),
    ];

    await renderApp({
      data: { checkpoints },
      route: { name: 'Home', params: { selection: { kind: 'checkpoint', id: 'end' } } },
    });

    expect(screen.getByText('4.0 km')).toBeOnTheScreen();
  });

  it("shows a service area's prices and Navigate", async () => {
    await openSheet(/^Service area/, { data: { serviceAreas: [createServiceArea()] } });

    expect(screen.getByText('1.799')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Navigate' })).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('highlights and centres the marker', async () => {
    const app = await openAccidentSheet();

    const marker = app.map.getMarkers().find(({ image }) => image === 'event_accident_selected');
    expect(app.map.cameraMoves.at(-1)).toMatchObject({ center: marker?.coordinates });
  });

  it('keeps SOS on screen', async () => {
    await openAccidentSheet();

    expect(screen.getByRole('button', { name: /^SOS/ })).toBeEnabled();
  });
});

describe('closing', () => {
  it('returns to the whole road after Close', async () => {
    const app = await openAccidentSheet();

    await app.press('Close');

    expect(queryAccidentHeading()).toBeNull();
    expect(app.map.cameraMoves.at(-1)).toEqual(app.map.cameraMoves[0]);
  });

  it('closes on a press on the map', async () => {
    const app = await openAccidentSheet();

    await app.press(screen.getByTestId('map'));

    expect(queryAccidentHeading()).toBeNull();
  });

  it("closes on Android's back button", async () => {
    const listeners = simulateAndroid();
    const app = await openAccidentSheet();

    await pressBackButton(app, listeners);

    expect(queryAccidentHeading()).toBeNull();
  });

  it('leaves the back button to a screen opened from the sheet', async () => {
    const listeners = simulateAndroid();
    const app = await openAccidentSheet();
    await app.press(/Nearest camera/);

    await pressBackButton(app, listeners);

    expect(queryAccidentHeading()).toBeOnTheScreen();
  });

  it('closes with a message when the event is cleared', async () => {
    const app = await openAccidentSheet();
    app.server.data.events = [];

    await app.advanceTime(MINUTE_MS);

    expect(queryAccidentHeading()).toBeNull();
    expect(screen.getByText('This is no longer active')).toBeOnTheScreen();
  });
});

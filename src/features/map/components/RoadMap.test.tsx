import { screen } from '@testing-library/react-native';

import {
  createCamera,
  createCheckpoint,
  createEvent,
  createTravelTimes,
} from '../../../../dev/testing/factories';
import { renderApp, type RenderedApp } from '../../../../dev/testing/renderApp';
import { getTestRoadCoordinates } from '../../../../dev/testing/testRoad';
import { colors } from '../../../shared/constants/theme';
import { MINUTE_MS } from '../../../shared/constants/units';
import type { MapMarkerProps } from '../../../shared/services';

const SEGMENT_COUNT = 12;

function countPolylines({ map }: RenderedApp, color: string): number {
  return map.getPolylines().filter(polyline => polyline.color === color).length;
}

function findDriverMarker({ map }: RenderedApp): MapMarkerProps | undefined {
  return map.getMarkers().find(marker => marker.label === 'Your position');
}

function moveMapByGesture(app: RenderedApp, km: number, zoom: number): Promise<void> {
  const center = getTestRoadCoordinates('W', km);
  return app.runAction(() => app.map.getViewProps()?.onCameraChange({ center, zoom }, true));
}

function renderPopulatedHome(): Promise<RenderedApp> {
  return renderApp({
    data: {
      events: [createEvent({ type: 'roadwork', startKm: 20 })],
      checkpoints: [createCheckpoint({ km: 12 })],
      cameras: [createCamera({ km: 28 })],
    },
  });
}

describe('carriageways', () => {
  it('colours a section by its speed state', async () => {
    const travelTimes = createTravelTimes({ 'w-alpha-bravo': { speedState: 'queued' } });

    const app = await renderApp({ data: { travelTimes } });

    expect(countPolylines(app, colors.error)).toBe(1);
    expect(countPolylines(app, colors.success)).toBe(SEGMENT_COUNT - 1);
  });

  it('turns grey when the travel times become stale', async () => {
    const app = await renderApp();

    await app.restart({ afterMs: 16 * MINUTE_MS });

    expect(countPolylines(app, colors.textMuted)).toBe(SEGMENT_COUNT);
  });
});

describe('events', () => {
  const events = [
    createEvent({ type: 'accident', startKm: 12.2 }),
    createEvent({ type: 'closure', startKm: 12 }),
  ];

  it('gives colliding events one marker with their count', async () => {
    const app = await renderApp({ data: { events } });

    expect(app.map.getMarkers().map(({ image }) => image)).toEqual(['event_closure', 'count_2']);
  });

  it("lists a shared marker's other events in its sheet", async () => {
    const app = await renderApp({ data: { events } });

    await app.press('2 events here');

    expect(screen.getByRole('heading', { name: 'Closure' })).toBeOnTheScreen();
    expect(screen.getByText('Towards Westport · km 12.2')).toBeOnTheScreen();
  });

  it('draws an old event grey', async () => {
    const app = await renderApp({ data: { events: [createEvent()] } });
    await app.setOnline(false);

    await app.restart({ afterMs: 31 * MINUTE_MS });

    expect(app.map.getMarkers()[0]?.image).toBe('event_accident_outdated');
  });
});

describe('driver', () => {
  it('is an arrow that points along the carriageway', async () => {
    const app = await renderApp();

    await app.drive({ fromKm: 1, toKm: 1.1 });

    expect(findDriverMarker(app)?.image).toBe('driver_arrow');
    expect(findDriverMarker(app)?.rotationDeg).toBeCloseTo(270, 0);
  });

  it('is a dot at the fix while off the road with no heading', async () => {
    const app = await renderApp();

    await app.emitFix({ km: 5, offsetM: 900, speedKmh: 0, headingDeg: null });

    expect(findDriverMarker(app)).toMatchObject({
      image: 'driver_dot',
      coordinates: getTestRoadCoordinates('W', 5, 900),
    });
  });
});

describe('camera', () => {
  it('moves to the driver on request', async () => {
    const app = await renderApp();
    await app.emitFix({ km: 5 });

    await app.press('Show my position');

    expect(app.map.cameraMoves.at(-1)?.center).toEqual(getTestRoadCoordinates('W', 5));
  });

  it('says so when there is no position to move to', async () => {
    const app = await renderApp();

    await app.press('Show my position');

    expect(screen.getByText('Waiting for your position')).toBeOnTheScreen();
  });

  it('stays where a gesture left it', async () => {
    const app = await renderPopulatedHome();
    await app.finishAnimations();
    const moveCount = app.map.cameraMoves.length;

    await moveMapByGesture(app, 5, 14);
    await app.advanceTime(MINUTE_MS);

    expect(app.map.cameraMoves).toHaveLength(moveCount);
  });

  it('returns to the whole road on request', async () => {
    const app = await renderApp();
    const [roadCamera] = app.map.cameraMoves;
    await moveMapByGesture(app, 5, 14);

    await app.press('Show the whole road');

    expect(app.map.cameraMoves).toEqual([roadCamera, roadCamera]);
  });
});

describe('rendering cost', () => {
  it("renders only the driver's marker for a fix", async () => {
    const app = await renderPopulatedHome();
    await app.drive({ fromKm: 1, toKm: 1.1 });
    const { marker, polyline } = app.map.renderCounts;

    await app.emitFix({ km: 1.12 });

    expect(app.map.renderCounts).toEqual({ marker: marker + 1, polyline });
  });

  it('renders nothing for a fix while another screen covers Home', async () => {
    const app = await renderPopulatedHome();
    await app.drive({ fromKm: 1, toKm: 1.1 });
    await app.press('More');
    const renderCounts = { ...app.map.renderCounts };

    await app.emitFix({ km: 1.12 });

    expect(app.map.renderCounts).toEqual(renderCounts);
  });

  it('renders nothing for a fix in the background', async () => {
    const app = await renderPopulatedHome();
    await app.drive({ fromKm: 1, toKm: 1.1 });
    await app.setForeground(false);
    const renderCounts = { ...app.map.renderCounts };

    await app.emitFix({ km: 1.12 });

    expect(app.map.renderCounts).toEqual(renderCounts);
  });

  it('redraws only the section whose state a poll changed', async () => {
    const app = await renderPopulatedHome();
    await app.finishAnimations();
    const { marker, polyline } = app.map.renderCounts;
    app.server.data.travelTimes = createTravelTimes({
      'w-alpha-bravo': { speedState: 'slow' },
      'w-bravo-charlie': { minutes: 3.2 },
    });

    await app.advanceTime(MINUTE_MS);

    expect(app.map.renderCounts).toEqual({ marker, polyline: polyline + 1 });
  });

  it('mounts only the markers near the screen, out of hundreds', async () => {
    const cameras = Array.from({ length: 220 }, (_, index) => createCamera({ km: index / 8 }));
    const app = await renderApp({ data: { cameras } });

    await moveMapByGesture(app, 15, 16);

    expect(app.map.getMarkers().length).toBeGreaterThan(5);
    expect(app.map.getMarkers().length).toBeLessThan(30);
  });
});

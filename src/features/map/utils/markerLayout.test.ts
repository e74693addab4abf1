import fc from 'fast-check';

import {
  createCamera,
  createCheckpoint,
  createEvent,
  createServiceArea,
  createStaticData,
} from '../../../../dev/testing/factories';
import {
  createForkedTestRoadSegments,
  getTestRoadCoordinates,
  TEST_BRANCH,
} from '../../../../dev/testing/testRoad';
import { getRoadNetwork } from '../../../domain/road/network';
import type { StaticData, TrafficEvent } from '../../../shared/api/types';
import { MARKER_DIAMETERS_DP } from '../../../shared/constants/markerImages';
import { getDistanceDp } from '../../../shared/utils/mercator';
import { getMapItems } from './mapItems';
import { layOutMarkers, type PlacedMarker } from './markerLayout';

const OVERVIEW_ZOOM = 9;
const STREET_ZOOM = 13;

interface LayoutOptions extends Partial<StaticData> {
  events?: TrafficEvent[];
  zoom?: number;
  selectedId?: string;
}

function layOutItems({
  events = [],
  zoom = OVERVIEW_ZOOM,
  selectedId,
  ...overrides
}: LayoutOptions): PlacedMarker[] {
  const staticData = createStaticData(overrides);
  const items = getMapItems(staticData, events, [Date.now()]);
  const selectedItem = items.find(item => item.id === selectedId);
  return layOutMarkers({ items, selectedItem, network: getRoadNetwork(staticData.segments), zoom });
}

function getKinds(markers: PlacedMarker[]): string[] {
  return markers.map(marker => marker.item.kind);
}

function findOverlaps(markers: PlacedMarker[]): PlacedMarker[] {
  const getRadiusDp = ({ isSelected }: PlacedMarker) =>
    (isSelected ? MARKER_DIAMETERS_DP.selected : MARKER_DIAMETERS_DP.event) / 2;
  return markers.filter(first =>
    markers.some(
      second =>
        first !== second &&
        getDistanceDp(first.point, second.point) < getRadiusDp(first) + getRadiusDp(second),
    ),
  );
}

it('puts a westbound marker north of the road', () => {
  const [marker] = layOutItems({ cameras: [createCamera({ direction: 'W', km: 10 })] });

  expect(marker?.coordinates.lat).toBeGreaterThan(getTestRoadCoordinates('W', 10, 1_000).lat);
});

it('puts an eastbound marker south of the road', () => {
  const [marker] = layOutItems({ cameras: [createCamera({ direction: 'E', km: 10 })] });

  expect(marker?.coordinates.lat).toBeLessThan(getTestRoadCoordinates('E', 10, 1_000).lat);
});

it('shows the markers of both carriageways at one km', () => {
  const cameras = [createCamera({ direction: 'W' }), createCamera({ direction: 'E' })];

  expect(layOutItems({ cameras })).toHaveLength(2);
});

it('prefers an event to a checkpoint', () => {
  const markers = layOutItems({
    checkpoints: [createCheckpoint({ km: 10 })],
    events: [createEvent({ startKm: 11 })],
  });

  expect(getKinds(markers)).toEqual(['event']);
});

it('prefers a checkpoint to a service area', () => {
  const markers = layOutItems({
    serviceAreas: [createServiceArea()],
    checkpoints: [createCheckpoint()],
  });

  expect(getKinds(markers)).toEqual(['checkpoint']);
});

it('prefers a service area to a camera', () => {
  const markers = layOutItems({ cameras: [createCamera()], serviceAreas: [createServiceArea()] });

  expect(getKinds(markers)).toEqual(['serviceArea']);
});

it("gives two colliding events the more serious one's marker", () => {
  const events = [createEvent({ type: 'roadwork' }), createEvent({ type: 'accident' })];

  expect(layOutItems({ events })).toMatchObject([
    { item: { image: 'event_accident' }, groupedEventIds: [events[0]!.id] },
  ]);
});

it('puts an event on the branch beside the branch', () => {
  const events = [createEvent({ branch: TEST_BRANCH, startKm: 8 })];

  const [marker] = layOutItems({ segments: createForkedTestRoadSegments(), events });

  expect(marker?.roadCoordinates.lng).toBeCloseTo(
    getTestRoadCoordinates('W', 8, 0, TEST_BRANCH).lng,
  );
});

it('keeps a marker off the other arm of a fork', () => {
  // At km 25 the branch is 1 km, or 26 dp, to the right of the main line.
  const events = [createEvent({ startKm: 25 })];

  const [marker] = layOutItems({ segments: createForkedTestRoadSegments(), events, zoom: 11.5 });

  expect(marker?.coordinates.lat).toBeLessThan(getTestRoadCoordinates('W', 25, 500).lat);
});

it('keeps an event beside the selected item', () => {
  const markers = layOutItems({
    events: [createEvent({ startKm: 10 })],
    cameras: [createCamera({ id: 'selected', km: 10 })],
    selectedId: 'selected',
  });

  expect(getKinds(markers)).toEqual(['camera', 'event']);
});

it('shows more markers at a higher zoom', () => {
  const cameras = [10, 12, 14].map(km => createCamera({ km }));

  expect(layOutItems({ cameras, zoom: OVERVIEW_ZOOM })).toHaveLength(1);
  expect(layOutItems({ cameras, zoom: 12 })).toHaveLength(3);
});

it('stacks items that share a km once zoomed in', () => {
  const markers = layOutItems({
    events: [createEvent({ startKm: 10 })],
    checkpoints: [createCheckpoint({ km: 10 })],
    cameras: [createCamera({ km: 10 })],
    zoom: STREET_ZOOM,
  });

  expect(getKinds(markers)).toEqual(['event', 'checkpoint', 'camera']);
});

function checkRandomLayouts(
  check: (markers: PlacedMarker[], events: TrafficEvent[]) => void,
): void {
  const roadPoints = fc.array(
    fc.record({
      direction: fc.constantFrom('E' as const, 'W' as const),
      km: fc.double({ min: 0, max: 30, noNaN: true }),
    }),
    { maxLength: 60, size: 'max' },
  );
  const zooms = fc.double({ min: 6, max: 17, noNaN: true });

  fc.assert(
    fc.property(roadPoints, roadPoints, zooms, (eventPoints, cameraPoints, zoom) => {
      const events = eventPoints.map(({ direction, km }) =>
        createEvent({ direction, startKm: km }),
      );
      const cameras = cameraPoints.map(point => createCamera(point));

      const markers = layOutItems({ events, cameras, zoom, selectedId: cameras[0]?.id });

      check(markers, events);
    }),
    { seed: 1, numRuns: 50 },
  );
}

it('never overlaps two markers', () => {
  checkRandomLayouts(markers => expect(findOverlaps(markers)).toEqual([]));
});

it('never hides an event', () => {
  checkRandomLayouts((markers, events) => {
    const shownIds = markers
      .filter(({ item }) => item.kind === 'event')
      .flatMap(({ item, groupedEventIds }) => [item.id, ...groupedEventIds]);

    expect(shownIds).toHaveLength(events.length);
  });
});

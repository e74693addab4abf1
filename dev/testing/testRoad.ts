import CheapRuler from 'cheap-ruler';

import type { Direction, Road, RoadSegment } from '../../src/shared/api/types';
import { METRES_PER_KM } from '../../src/shared/constants/units';
import type { Coordinates } from '../../src/shared/types/geo';

/**
 * A straight east-west road, 30 km long, with a junction every 5 km.
 * km increases in direction W and decreases in direction E.
 */
export const TEST_ROAD: Road = {
  name: 'Test Expressway',
  attribution: 'Test data',
  provinces: ['Upland', 'Midland', 'Lowland'],
  destinations: { W: 'Westport', E: 'Eastfield' },
  branches: [],
  timeZone: 'Europe/Rome',
};

const JUNCTION_NAMES = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo', 'Foxtrot', 'Golf'];
const SECTION_LENGTH_KM = 5;
const CARRIAGEWAY_OFFSET_M = 4.5;
const ORIGIN: Coordinates = { lat: 45, lng: 10 };
const ruler = new CheapRuler(ORIGIN.lat, 'meters');

/** `offsetM` moves the point off the carriageway, to the driver's right. */
export function getTestRoadCoordinates(direction: Direction, km: number, offsetM = 0): Coordinates {
  const northSign = direction === 'W' ? 1 : -1;
  const northM = northSign * (CARRIAGEWAY_OFFSET_M + offsetM);
  const [lng, lat] = ruler.offset([ORIGIN.lng, ORIGIN.lat], -km * METRES_PER_KM, northM);
  return { lat, lng };
}

function createCarriagewaySegments(direction: Direction): RoadSegment[] {
  const junctions = JUNCTION_NAMES.map((name, index) => ({ name, km: index * SECTION_LENGTH_KM }));
  if (direction === 'E') {
    junctions.reverse();
  }
  return junctions.flatMap((start, index) => {
    const end = junctions[index + 1];
    if (!end) {
      return [];
    }
    return {
      id: `${direction}-${start.name}-${end.name}`.toLowerCase(),
      fromJunction: start.name,
      toJunction: end.name,
      branch: null,
      direction,
      startKm: start.km,
      endKm: end.km,
      polyline: [start, end].map(({ km }): [number, number] => {
        const { lat, lng } = getTestRoadCoordinates(direction, km);
        return [lat, lng];
      }),
    };
  });
}

/** Ids run from `w-alpha-bravo` to `w-foxtrot-golf`, then `e-golf-foxtrot` to `e-bravo-alpha`. */
export function createTestRoadSegments(): RoadSegment[] {
  return [...createCarriagewaySegments('W'), ...createCarriagewaySegments('E')];
}

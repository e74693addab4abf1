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

/** The branch of the forked test road. It leaves at Delta, km 15, and its km restart at 0. */
export const TEST_BRANCH = 'Harbour';

export const FORKED_TEST_ROAD: Road = {
  ...TEST_ROAD,
  branches: [{ name: TEST_BRANCH, destinations: { W: 'Harbour', E: 'Eastfield' } }],
};

const JUNCTION_NAMES = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo', 'Foxtrot', 'Golf'];
const BRANCH_JUNCTION_NAMES = ['Delta', 'Hotel', 'India'];
const FORK_KM = 15;
/** The branch turns right by this angle, so it is 10 m further from the main line every 100 m. */
const BRANCH_ANGLE_RAD = Math.asin(0.1);
const SECTION_LENGTH_KM = 5;
const CARRIAGEWAY_OFFSET_M = 4.5;
const ORIGIN: Coordinates = { lat: 45, lng: 10 };
const ruler = new CheapRuler(ORIGIN.lat, 'meters');

/** `offsetM` moves the point off the carriageway, to the driver's right. */
export function getTestRoadCoordinates(
  direction: Direction,
  km: number,
  offsetM = 0,
  branch: string | null = null,
): Coordinates {
  const westKm = branch ? FORK_KM + km * Math.cos(BRANCH_ANGLE_RAD) : km;
  const northKm = branch ? km * Math.sin(BRANCH_ANGLE_RAD) : 0;
  const northSign = direction === 'W' ? 1 : -1;
  const northM = northKm * METRES_PER_KM + northSign * (CARRIAGEWAY_OFFSET_M + offsetM);
  const [lng, lat] = ruler.offset([ORIGIN.lng, ORIGIN.lat], -westKm * METRES_PER_KM, northM);
  return { lat, lng };
}

function createCarriagewaySegments(direction: Direction, branch: string | null): RoadSegment[] {
  const names = branch ? BRANCH_JUNCTION_NAMES : JUNCTION_NAMES;
  const junctions = names.map((name, index) => ({ name, km: index * SECTION_LENGTH_KM }));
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
      branch,
      direction,
      startKm: start.km,
      endKm: end.km,
      polyline: [start, end].map(({ km }): [number, number] => {
        const { lat, lng } = getTestRoadCoordinates(direction, km, 0, branch);
        return [lat, lng];
      }),
    };
  });
}

function createLineSegments(branch: string | null): RoadSegment[] {
  return [...createCarriagewaySegments('W', branch), ...createCarriagewaySegments('E', branch)];
}

/** Ids run from `w-alpha-bravo` to `w-foxtrot-golf`, then `e-golf-foxtrot` to `e-bravo-alpha`. */
export function createTestRoadSegments(): RoadSegment[] {
  return createLineSegments(null);
}

/** Adds `w-delta-hotel`, `w-hotel-india`, `e-india-hotel` and `e-hotel-delta` on the branch. */
export function createForkedTestRoadSegments(): RoadSegment[] {
  return [...createLineSegments(null), ...createLineSegments(TEST_BRANCH)];
}

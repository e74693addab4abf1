import type { Geofence } from '../../shared/services';
import type { Coordinates } from '../../shared/types/geo';
import type { Carriageway } from '../road/carriageway';
import { getDistanceBetweenM, getLocationAt } from '../road/geometry';
import type { RoadNetwork } from '../road/network';

/** iOS monitors 20 regions, and one is the exit geofence. */
const MAX_ENTRY_GEOFENCE_COUNT = 18;
const MIN_SPACING_M = 2_000;
/** A phone reports an entry up to 2 min late, which is 3 km at 90 km/h. */
const APPROACH_MARGIN_M = 3_000;
export const EXIT_RADIUS_M = 200;
/** The phone's geofencing uses a coarse position, which may be inside when GPS is just outside. */
const BOUNDARY_TOLERANCE_M = 500;

type Circle = Omit<Geofence, 'id' | 'transition'>;

function getLengthM({ startM, endM }: Carriageway): number {
  return endM - startM;
}

/** One carriageway of the main line and of each branch. */
function getLines({ carriageways }: RoadNetwork): Carriageway[] {
  return [...new Map(carriageways.map(carriageway => [carriageway.branch, carriageway])).values()];
}

function getLineCircles(line: Carriageway, maxSpacingM: number): Circle[] {
  const count = Math.ceil(getLengthM(line) / maxSpacingM);
  const spacingM = getLengthM(line) / count;
  return Array.from({ length: count }, (_, index) => {
    const { lat, lng } = getLocationAt(line, line.startM + (index + 0.5) * spacingM);
    return { lat, lng, radiusM: Math.round(spacingM / 2 + APPROACH_MARGIN_M) };
  });
}

/** Overlapping circles that cover everything within `APPROACH_MARGIN_M` of the road. */
export function getEntryGeofences(network: RoadNetwork): Geofence[] {
  const lines = getLines(network);
  const totalLengthM = lines.reduce((sumM, line) => sumM + getLengthM(line), 0);
  // Each line rounds its count up, by less than one circle.
  const intervalCount = Math.max(1, MAX_ENTRY_GEOFENCE_COUNT - lines.length);
  const maxSpacingM = Math.max(MIN_SPACING_M, totalLengthM / intervalCount);
  return lines
    .flatMap(line => getLineCircles(line, maxSpacingM))
    .map((circle, index) => ({ ...circle, id: `entry-${index}`, transition: 'entry' }));
}

export function isNearRoad(entryGeofences: Geofence[], position: Coordinates): boolean {
  return entryGeofences.some(
    geofence => getDistanceBetweenM(geofence, position) <= geofence.radiusM + BOUNDARY_TOLERANCE_M,
  );
}

/** A phone that is already inside an entry geofence wakes the app by leaving `position`. */
export function addExitGeofence(
  entryGeofences: Geofence[],
  position: Coordinates | null,
): Geofence[] {
  if (!position || !isNearRoad(entryGeofences, position)) {
    return entryGeofences;
  }
  const { lat, lng } = position;
  return [...entryGeofences, { id: 'exit', lat, lng, radiusM: EXIT_RADIUS_M, transition: 'exit' }];
}

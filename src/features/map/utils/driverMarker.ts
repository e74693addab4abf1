import { getLocationAtKm, type RoadIndex } from '../../../domain/roadGeometry';
import type { Coordinates } from '../../../shared/types/geo';
import { unprojectPoint } from '../../../shared/utils/mercator';
import type { TrackingState } from '../../../store/trackingStore';
import { CARRIAGEWAY_OFFSET_DP } from './carriageways';
import { getOffsetPoint, getRoadside } from './roadside';

interface DriverLocation {
  coordinates: Coordinates;
  /** Null when the direction of travel is unknown. */
  headingDeg: number | null;
}

/** On the drawn carriageway while on the road, and otherwise at the last fix. */
export function getDriverLocation(
  { position, lastFix }: Pick<TrackingState, 'position' | 'lastFix'>,
  roadIndex: RoadIndex,
  zoom: number,
): DriverLocation | null {
  if (position) {
    const point = getOffsetPoint(getRoadside(roadIndex, position, zoom), CARRIAGEWAY_OFFSET_DP);
    const { bearingDeg } = getLocationAtKm(roadIndex, position);
    return { coordinates: unprojectPoint(point, zoom), headingDeg: bearingDeg };
  }
  if (lastFix) {
    return { coordinates: { lat: lastFix.lat, lng: lastFix.lng }, headingDeg: lastFix.headingDeg };
  }
  return null;
}

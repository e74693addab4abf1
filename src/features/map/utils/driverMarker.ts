import { findLocation } from '../../../domain/road/geometry';
import type { RoadNetwork } from '../../../domain/road/network';
import type { Coordinates } from '../../../shared/types/geo';
import { unprojectPoint } from '../../../shared/utils/mercator';
import type { TrackingState } from '../../../store/trackingStore';
import { CARRIAGEWAY_OFFSET_DP } from './carriageways';
import { findRoadAnchor, getOffsetPoint } from './roadAnchor';

interface DriverLocation {
  coordinates: Coordinates;
  /** Null when the direction of travel is unknown. */
  headingDeg: number | null;
}

/** On the drawn carriageway while on the road, and otherwise at the last fix. */
export function getDriverLocation(
  { position, lastFix }: Pick<TrackingState, 'position' | 'lastFix'>,
  network: RoadNetwork,
  zoom: number,
): DriverLocation | null {
  const anchor = position && findRoadAnchor(network, position, zoom);
  if (anchor) {
    const coordinates = unprojectPoint(getOffsetPoint(anchor, CARRIAGEWAY_OFFSET_DP), zoom);
    return { coordinates, headingDeg: findLocation(network, position)?.bearingDeg ?? null };
  }
  if (lastFix) {
    return { coordinates: { lat: lastFix.lat, lng: lastFix.lng }, headingDeg: lastFix.headingDeg };
  }
  return null;
}

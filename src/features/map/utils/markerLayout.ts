import type { RoadNetwork } from '../../../domain/road/network';
import type { RoadPoint } from '../../../domain/road/roadPoint';
import { MARKER_DIAMETERS_DP } from '../../../shared/constants/markerImages';
import type { Coordinates } from '../../../shared/types/geo';
import { type MapPoint, unprojectPoint } from '../../../shared/utils/mercator';
import { createCollisionGrid } from './collisionGrid';
import type { MapItem } from './mapItems';
import { getMarkerOffsetDp, ROAD_EDGE_DP } from './markerOffset';
import { findRoadAnchor, getOffsetPoint } from './roadAnchor';

/** The least distance from a marker's centre to any other. Minor kinds leave more room. */
const SPACINGS_DP: Record<MapItem['kind'], number> = {
  event: 36,
  checkpoint: 42,
  serviceArea: 48,
  camera: 48,
};
const SELECTED_SPACING_DP = 48;
const MAX_SPACING_DP = Math.max(SELECTED_SPACING_DP, ...Object.values(SPACINGS_DP));

/** Items at the same km never separate, so from this zoom they stack away from the road. */
const MIN_STACKING_ZOOM = 13;
const STACK_OFFSETS_DP = [0, 60, 120, 180];

export interface PlacedMarker {
  item: MapItem;
  isSelected: boolean;
  point: MapPoint;
  /** The marker's centre: `point` on the globe. */
  coordinates: Coordinates;
  /** Where the marker's stem meets the carriageway. */
  roadCoordinates: Coordinates;
  spacingDp: number;
  /** The less serious events that share this event's marker. */
  groupedEventIds: string[];
}

interface MarkerLayoutInput {
  /** Highest priority first. */
  items: MapItem[];
  selectedItem?: MapItem;
  network: RoadNetwork;
  zoom: number;
}

function getDiameterDp(item: MapItem, isSelected: boolean): number {
  if (isSelected) {
    return MARKER_DIAMETERS_DP.selected;
  }
  return item.kind === 'event' ? MARKER_DIAMETERS_DP.event : MARKER_DIAMETERS_DP.regular;
}

/** Events also stack during a selection, which separates those of a pressed shared marker. */
function getStackOffsetsDp(item: MapItem, { selectedItem, zoom }: MarkerLayoutInput): number[] {
  const canStack =
    zoom >= MIN_STACKING_ZOOM || (item.kind === 'event' && selectedItem !== undefined);
  return canStack ? STACK_OFFSETS_DP : [0];
}

/**
 * Puts each item beside its own carriageway. An event that would collide with another shares that
 * one's marker, and any other item that would collide is omitted. The selected item comes first.
 * Panning does not affect the result.
 */
export function layOutMarkers(input: MarkerLayoutInput): PlacedMarker[] {
  const { items, selectedItem, network, zoom } = input;
  const otherItems = items.filter(item => item !== selectedItem);

  const markers: PlacedMarker[] = [];
  const grid = createCollisionGrid<PlacedMarker>(MAX_SPACING_DP);
  for (const item of selectedItem ? [selectedItem, ...otherItems] : items) {
    const anchor = findRoadAnchor(network, item, zoom);
    if (!anchor) {
      continue;
    }
    const isSelected = item === selectedItem;
    const spacingDp = isSelected ? SELECTED_SPACING_DP : SPACINGS_DP[item.kind];
    const diameterDp = getDiameterDp(item, isSelected);
    const offsetDp = getMarkerOffsetDp({ network, branch: item.branch, anchor, diameterDp, zoom });
    const candidates = getStackOffsetsDp(item, input).map(stackOffsetDp =>
      getOffsetPoint(anchor, offsetDp + stackOffsetDp),
    );
    const point = candidates.find(candidate => !grid.findCollision(candidate, spacingDp));

    if (point) {
      const coordinates = unprojectPoint(point, zoom);
      const roadCoordinates = unprojectPoint(getOffsetPoint(anchor, ROAD_EDGE_DP), zoom);
      const marker: PlacedMarker = {
        item,
        isSelected,
        point,
        coordinates,
        roadCoordinates,
        spacingDp,
        groupedEventIds: [],
      };
      markers.push(marker);
      grid.addPoint(marker);
    } else if (item.kind === 'event') {
      const collisions = candidates.map(candidate => grid.findCollision(candidate, spacingDp));
      collisions.find(marker => marker?.item.kind === 'event')?.groupedEventIds.push(item.id);
    }
  }
  return markers;
}

/** Where `layOutMarkers` puts the selected item. */
export function findSelectedMarkerCoordinates(
  network: RoadNetwork,
  roadPoint: RoadPoint,
  zoom: number,
): Coordinates | undefined {
  const anchor = findRoadAnchor(network, roadPoint, zoom);
  if (!anchor) {
    return undefined;
  }
  const diameterDp = MARKER_DIAMETERS_DP.selected;
  const offsetDp = getMarkerOffsetDp({
    network,
    branch: roadPoint.branch,
    anchor,
    diameterDp,
    zoom,
  });
  return unprojectPoint(getOffsetPoint(anchor, offsetDp), zoom);
}

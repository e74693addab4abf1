import type { RoadIndex } from '../../../domain/roadGeometry';
import type { RoadPoint } from '../../../domain/roadOrder';
import { MARKER_DIAMETERS_DP } from '../../../shared/constants/markerImages';
import type { Coordinates } from '../../../shared/types/geo';
import { type MapPoint, unprojectPoint } from '../../../shared/utils/mercator';
import { CARRIAGEWAY_OFFSET_DP, CARRIAGEWAY_WIDTH_DP } from './carriageways';
import { createClearanceGrid } from './clearanceGrid';
import { SELECTION_MIN_ZOOM } from './mapCamera';
import type { MapItem } from './mapItems';
import { getOffsetPoint, getRoadside } from './roadside';

const ROAD_EDGE_DP = CARRIAGEWAY_OFFSET_DP + CARRIAGEWAY_WIDTH_DP / 2;
const STEM_LENGTH_DP = 7;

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
/** Events stack sooner, so that a selected neighbour never hides one. */
const MIN_EVENT_STACKING_ZOOM = SELECTION_MIN_ZOOM;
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
}

interface MarkerLayoutInput {
  /** Highest priority first. */
  items: MapItem[];
  selectedItem?: MapItem;
  roadIndex: RoadIndex;
  zoom: number;
}

function getMarkerOffsetDp(diameterDp: number): number {
  return ROAD_EDGE_DP + STEM_LENGTH_DP + diameterDp / 2;
}

function getDiameterDp(item: MapItem, isSelected: boolean): number {
  if (isSelected) {
    return MARKER_DIAMETERS_DP.selected;
  }
  return item.kind === 'event' ? MARKER_DIAMETERS_DP.event : MARKER_DIAMETERS_DP.regular;
}

function getStackOffsetsDp(item: MapItem, zoom: number): number[] {
  const minZoom = item.kind === 'event' ? MIN_EVENT_STACKING_ZOOM : MIN_STACKING_ZOOM;
  return zoom >= minZoom ? STACK_OFFSETS_DP : [0];
}

/**
 * Puts each item beside its own carriageway, and omits one that would crowd an item of higher
 * priority. The selected item is never omitted. Panning does not affect the result.
 */
export function layOutMarkers({
  items,
  selectedItem,
  roadIndex,
  zoom,
}: MarkerLayoutInput): PlacedMarker[] {
  const otherItems = items.filter(item => item !== selectedItem);

  const markers: PlacedMarker[] = [];
  const grid = createClearanceGrid(MAX_SPACING_DP);
  for (const item of selectedItem ? [selectedItem, ...otherItems] : items) {
    const isSelected = item === selectedItem;
    const spacingDp = isSelected ? SELECTED_SPACING_DP : SPACINGS_DP[item.kind];
    const roadside = getRoadside(roadIndex, item, zoom);
    const offsetDp = getMarkerOffsetDp(getDiameterDp(item, isSelected));
    const point = getStackOffsetsDp(item, zoom)
      .map(stackOffsetDp => getOffsetPoint(roadside, offsetDp + stackOffsetDp))
      .find(candidate => grid.hasClearance(candidate, spacingDp));

    if (point) {
      const coordinates = unprojectPoint(point, zoom);
      const roadCoordinates = unprojectPoint(getOffsetPoint(roadside, ROAD_EDGE_DP), zoom);
      const marker = { item, isSelected, point, coordinates, roadCoordinates, spacingDp };
      markers.push(marker);
      grid.addPoint(marker);
    }
  }
  return markers;
}

/** Where `layOutMarkers` puts the selected item. */
export function getSelectedMarkerCoordinates(
  roadIndex: RoadIndex,
  roadPoint: RoadPoint,
  zoom: number,
): Coordinates {
  const offsetDp = getMarkerOffsetDp(MARKER_DIAMETERS_DP.selected);
  return unprojectPoint(getOffsetPoint(getRoadside(roadIndex, roadPoint, zoom), offsetDp), zoom);
}

import type { TFunction } from 'i18next';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRoadIndex } from '../../../domain/roadGeometry';
import type { RoadPoint } from '../../../domain/roadOrder';
import type { Road, StaticData } from '../../../shared/api/types';
import type { ItemImageName } from '../../../shared/constants/markerImages';
import { colors } from '../../../shared/constants/theme';
import { useLocationLabel } from '../../../shared/hooks/useLocationLabel';
import type { MapComponents } from '../../../shared/services';
import type { Coordinates } from '../../../shared/types/geo';
import type { MapSelection } from '../../../shared/types/navigation';
import { projectCoordinates } from '../../../shared/utils/mercator';
import { isNearViewport, type Viewport } from '../utils/mapCamera';
import type { MapItem } from '../utils/mapItems';
import { layOutMarkers } from '../utils/markerLayout';
import { MARKER_LAYERS, POLYLINE_LAYERS } from './mapLayers';

const STEM_WIDTH_DP = 1.5;

/** Primitive and stable values only, so that a new layout redraws just the markers that it changed. */
interface ItemMarkerProps extends MapSelection, RoadPoint, Coordinates {
  map: MapComponents;
  road: Road;
  image: ItemImageName;
  name: string;
  isSelected: boolean;
  roadLat: number;
  roadLng: number;
  onPress: (selection: MapSelection) => void;
}

function ItemMarker(props: ItemMarkerProps): ReactElement {
  const { map, road, kind, id, direction, km, image, name, isSelected, onPress } = props;
  const locationLabel = useLocationLabel(road, { direction, km });
  const coordinates = { lat: props.lat, lng: props.lng };
  const layer = kind === 'event' ? MARKER_LAYERS.event : MARKER_LAYERS.item;
  return (
    <>
      <map.Polyline
        coordinates={[{ lat: props.roadLat, lng: props.roadLng }, coordinates]}
        color={colors.white}
        widthDp={STEM_WIDTH_DP}
        zIndex={POLYLINE_LAYERS.stem}
      />
      <map.Marker
        // Mounted again on selection, because Android reads `zIndex` only on mount.
        key={String(isSelected)}
        coordinates={coordinates}
        image={isSelected ? `${image}_selected` : image}
        label={`${name} · ${locationLabel}`}
        zIndex={isSelected ? MARKER_LAYERS.selected : layer}
        onPress={() => onPress({ kind, id })}
      />
    </>
  );
}

const MemoizedItemMarker = memo(ItemMarker);

function formatItemName({ kind, data }: MapItem, t: TFunction): string {
  switch (kind) {
    case 'event':
      return t(`common.eventType.${data.type}`);
    case 'checkpoint':
      return t('map.marker.checkpoint', {
        kind: t(`common.checkpointKind.${data.kind}`),
        limit: data.limitKmh,
      });
    default:
      return t(`map.marker.${kind}`, { name: data.name });
  }
}

interface ItemMarkersProps {
  map: MapComponents;
  staticData: StaticData;
  items: MapItem[];
  selectedItem: MapItem | undefined;
  center: Coordinates;
  zoom: number;
  viewport: Viewport;
  onPress: (selection: MapSelection) => void;
}

export function ItemMarkers({
  map,
  staticData,
  items,
  selectedItem,
  center,
  zoom,
  viewport,
  onPress,
}: ItemMarkersProps): ReactElement[] {
  const { t } = useTranslation();
  const roadIndex = getRoadIndex(staticData.segments);
  const markers = useMemo(
    () => layOutMarkers({ items, selectedItem, roadIndex, zoom }),
    [items, selectedItem, roadIndex, zoom],
  );
  const centerPoint = projectCoordinates(center, zoom);

  return markers
    .filter(marker => isNearViewport(marker.point, centerPoint, viewport))
    .map(({ item, isSelected, coordinates, roadCoordinates }) => (
      <MemoizedItemMarker
        key={`${item.kind}:${item.id}`}
        map={map}
        kind={item.kind}
        id={item.id}
        image={item.image}
        name={formatItemName(item, t)}
        road={staticData.road}
        direction={item.direction}
        km={item.km}
        isSelected={isSelected}
        lat={coordinates.lat}
        lng={coordinates.lng}
        roadLat={roadCoordinates.lat}
        roadLng={roadCoordinates.lng}
        onPress={onPress}
      />
    ));
}

import type { TFunction } from 'i18next';
import { type ReactElement, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoadNetwork } from '../../../domain/road/network';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import type { MapComponents } from '../../../shared/services';
import type { Coordinates } from '../../../shared/types/geo';
import type { MapSelection } from '../../../shared/types/navigation';
import { getEventName } from '../../../shared/utils/eventTexts';
import { projectCoordinates } from '../../../shared/utils/mercator';
import { isNearViewport, type Viewport } from '../utils/mapCamera';
import type { MapItem } from '../utils/mapItems';
import { layOutMarkers } from '../utils/markerLayout';
import { MemoizedItemMarker } from './ItemMarker';

function formatItemName({ kind, data }: MapItem, t: TFunction): string {
  switch (kind) {
    case 'event':
      return getEventName(data, t);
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
  network: RoadNetwork;
  items: MapItem[];
  selectedItem: MapItem | undefined;
  center: Coordinates;
  zoom: number;
  viewport: Viewport;
  onPress: (selection: MapSelection) => void;
}

export function ItemMarkers({
  map,
  network,
  items,
  selectedItem,
  center,
  zoom,
  viewport,
  onPress,
}: ItemMarkersProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatLocation } = useRoadLabels();
  const markers = useMemo(
    () => layOutMarkers({ items, selectedItem, network, zoom }),
    [items, selectedItem, network, zoom],
  );
  const centerPoint = projectCoordinates(center, zoom);

  // Read through a ref, so that `handlePress` stays the same for the memoized markers.
  const markersRef = useRef(markers);
  useLayoutEffect(() => {
    markersRef.current = markers;
  });
  const handlePress = useCallback(
    ({ kind, id }: MapSelection) => {
      const marker = markersRef.current.find(({ item }) => item.kind === kind && item.id === id);
      onPress({ kind, id, groupedEventIds: marker?.groupedEventIds });
    },
    [onPress],
  );

  return markers
    .filter(marker => isNearViewport(marker.point, centerPoint, viewport))
    .map(({ item, isSelected, coordinates, roadCoordinates, groupedEventIds }) => (
      <MemoizedItemMarker
        key={`${item.kind}:${item.id}`}
        map={map}
        kind={item.kind}
        id={item.id}
        image={item.image}
        label={`${formatItemName(item, t)} · ${formatLocation(item)}`}
        count={1 + groupedEventIds.length}
        isSelected={isSelected}
        lat={coordinates.lat}
        lng={coordinates.lng}
        roadLat={roadCoordinates.lat}
        roadLng={roadCoordinates.lng}
        onPress={handlePress}
      />
    ));
}

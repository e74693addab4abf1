import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCountImageName, type ItemImageName } from '../../../shared/constants/markerImages';
import { colors } from '../../../shared/constants/theme';
import type { MapComponents } from '../../../shared/services';
import type { Coordinates } from '../../../shared/types/geo';
import type { MapSelection } from '../../../shared/types/navigation';
import { MARKER_LAYERS, POLYLINE_LAYERS } from './mapLayers';

const STEM_WIDTH_DP = 1.5;

/** Primitive and stable values only, so that a new layout redraws just the markers that it changed. */
interface ItemMarkerProps extends Pick<MapSelection, 'kind' | 'id'>, Coordinates {
  map: MapComponents;
  image: ItemImageName;
  label: string;
  /** The number of items that share this marker. */
  count: number;
  isSelected: boolean;
  roadLat: number;
  roadLng: number;
  onPress: (selection: MapSelection) => void;
}

function ItemMarker(props: ItemMarkerProps): ReactElement {
  const { map, kind, id, image, label, count, isSelected, onPress } = props;
  const { t } = useTranslation();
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
        label={label}
        zIndex={isSelected ? MARKER_LAYERS.selected : layer}
        onPress={() => onPress({ kind, id })}
      />
      {count > 1 && (
        <map.Marker
          coordinates={coordinates}
          image={getCountImageName(count)}
          label={t('map.marker.count', { count })}
          zIndex={MARKER_LAYERS.count}
          // The badge's image covers the marker, and so receives its presses.
          onPress={() => onPress({ kind, id })}
        />
      )}
    </>
  );
}

export const MemoizedItemMarker = memo(ItemMarker);

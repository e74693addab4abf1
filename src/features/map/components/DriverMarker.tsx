import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoadNetwork } from '../../../domain/road/network';
import { useTracking } from '../../../hooks/useAppStore';
import type { MapComponents } from '../../../shared/services';
import { getDriverLocation } from '../utils/driverMarker';
import { MARKER_LAYERS } from './mapLayers';

interface DriverMarkerProps {
  map: MapComponents;
  network: RoadNetwork;
  zoom: number;
}

/** The only part of the map that renders for each fix. */
export function DriverMarker({ map, network, zoom }: DriverMarkerProps): ReactElement | null {
  const { t } = useTranslation();
  const tracking = useTracking(state => state);
  const location = getDriverLocation(tracking, network, zoom);

  if (!location) {
    return null;
  }
  return (
    <map.Marker
      coordinates={location.coordinates}
      image={location.headingDeg === null ? 'driver_dot' : 'driver_arrow'}
      rotationDeg={location.headingDeg ?? 0}
      label={t('map.marker.driver')}
      zIndex={MARKER_LAYERS.driver}
    />
  );
}

import type { ReactElement } from 'react';
import type { ImageSourcePropType } from 'react-native';

import type { MarkerImageName } from '../../constants/markerImages';
import type { MapComponents, MapMarkerProps } from '../../services/map';
import { SvgMapView } from './SvgMapView';
import { SvgLabel, SvgMarker, SvgPolyline } from './SvgOverlays';

/** The map of a build without a Maps key: the road and its markers, with no base map. */
export function createSvgMap(
  getMarkerSource: (image: MarkerImageName) => ImageSourcePropType,
): MapComponents {
  function Marker(props: MapMarkerProps): ReactElement {
    return <SvgMarker {...props} source={getMarkerSource(props.image)} />;
  }
  return { MapView: SvgMapView, Polyline: SvgPolyline, Marker, Label: SvgLabel };
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getRoadNetwork } from '../../../domain/road/network';
import { useSession } from '../../../hooks/useAppStore';
import type { StaticData } from '../../../shared/api/types';
import type { MapCamera, MapComponents } from '../../../shared/services';
import type { MapSelection } from '../../../shared/types/navigation';
import { type MapFocus, useMapCamera } from '../hooks/useMapCamera';
import { getLayoutZoom, type Viewport } from '../utils/mapCamera';
import type { MapItem } from '../utils/mapItems';
import { Carriageway } from './Carriageway';
import { DriverMarker } from './DriverMarker';
import { ItemMarkers } from './ItemMarkers';
import { JunctionLabels } from './JunctionLabels';

interface RoadMapProps {
  map: MapComponents;
  staticData: StaticData;
  items: MapItem[];
  selectedItem: MapItem | undefined;
  viewport: Viewport;
  focus: MapFocus;
  onGesture: () => void;
  onItemPress: (selection: MapSelection) => void;
  onMapPress: () => void;
}

export function RoadMap({
  map,
  staticData,
  items,
  selectedItem,
  viewport,
  focus,
  onGesture,
  onItemPress,
  onMapPress,
}: RoadMapProps): ReactElement {
  const { segments } = staticData;
  const network = getRoadNetwork(segments);
  const isFocused = useIsFocused();
  const isForeground = useSession(session => session.isForeground);
  const { mapRef, camera, setCamera } = useMapCamera({
    segments,
    viewport,
    focus,
    selectedPoint: selectedItem,
  });
  const zoom = getLayoutZoom(camera.zoom);

  function handleCameraChange(nextCamera: MapCamera, isGesture: boolean): void {
    setCamera(nextCamera);
    if (isGesture) {
      onGesture();
    }
  }

  return (
    <map.MapView
      ref={mapRef}
      initialCamera={camera}
      padding={viewport.padding}
      onCameraChange={handleCameraChange}
      onPress={onMapPress}
    >
      {network.carriageways.map(({ branch, direction, spans }) => (
        <Carriageway key={`${direction}:${branch}`} map={map} spans={spans} zoom={zoom} />
      ))}
      {map.Label && (
        <JunctionLabels Label={map.Label} Polyline={map.Polyline} network={network} zoom={zoom} />
      )}
      <ItemMarkers
        map={map}
        network={network}
        items={items}
        selectedItem={selectedItem}
        center={camera.center}
        zoom={zoom}
        viewport={viewport}
        onPress={onItemPress}
      />
      {/* Unmounted while Home is hidden, so that a fix then renders nothing. */}
      {isFocused && isForeground && <DriverMarker map={map} network={network} zoom={zoom} />}
    </map.MapView>
  );
}

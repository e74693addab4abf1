import { type ReactElement, useEffect, useId, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapCamera,
  MapComponents,
  MapMarkerProps,
  MapPolylineProps,
  MapViewProps,
} from '../../src/shared/services';

export interface FakeMap extends MapComponents {
  /** The props of what is mounted now. Calling `onCameraChange` simulates a gesture. */
  getViewProps: () => MapViewProps | undefined;
  getPolylines: () => MapPolylineProps[];
  getMarkers: () => MapMarkerProps[];
  cameraMoves: MapCamera[];
  /** The number of renders so far, by component. */
  renderCounts: { polyline: number; marker: number };
}

function useRecordedProps<Props>(propsById: Map<string, Props>, props: Props): void {
  const id = useId();
  useEffect(() => {
    propsById.set(id, props);
    return () => void propsById.delete(id);
  }, [propsById, id, props]);
}

/** A marker renders as a button or image named by its label. The map itself has the test id `map`. */
export function createFakeMap(): FakeMap {
  const views = new Map<string, MapViewProps>();
  const polylines = new Map<string, MapPolylineProps>();
  const markers = new Map<string, MapMarkerProps>();
  const cameraMoves: MapCamera[] = [];
  const renderCounts = { polyline: 0, marker: 0 };

  function MapView(props: MapViewProps): ReactElement {
    useRecordedProps(views, props);
    useImperativeHandle(props.ref, () => ({
      moveCamera: (camera, durationMs) => {
        cameraMoves.push(camera);
        setTimeout(() => props.onCameraChange(camera, false), durationMs);
      },
    }));
    return (
      <View>
        <Pressable testID="map" accessible={false} onPress={props.onPress} />
        {props.children}
      </View>
    );
  }

  function Polyline(props: MapPolylineProps): null {
    renderCounts.polyline += 1;
    useRecordedProps(polylines, props);
    return null;
  }

  function Marker(props: MapMarkerProps): ReactElement {
    renderCounts.marker += 1;
    useRecordedProps(markers, props);
    const role = props.onPress ? 'button' : 'img';
    return <Pressable role={role} aria-label={props.label} onPress={props.onPress} />;
  }

  return {
    MapView,
    Polyline,
    Marker,
    getViewProps: () => [...views.values()][0],
    getPolylines: () => [...polylines.values()],
    getMarkers: () => [...markers.values()],
    cameraMoves,
    renderCounts,
  };
}

import { useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { MapCamera, MapViewProps } from '../../services/map';
import type { MapPoint } from '../../utils/mercator';
import { panCamera, zoomCamera } from './projection';

const DOUBLE_TAP_ZOOM_FACTOR = 2;

interface CameraGestures {
  camera: MapCamera;
  setCamera: (camera: MapCamera) => void;
  gesture: ComposedGesture;
}

/** The camera of a map that pans by drag, and zooms by pinch or double tap. */
export function useCameraGestures(
  { initialCamera, onCameraChange }: Pick<MapViewProps, 'initialCamera' | 'onCameraChange'>,
  viewCenter: MapPoint,
): CameraGestures {
  const [camera, setRenderedCamera] = useState(initialCamera);
  // Several gesture events can arrive between two renders.
  const latestCameraRef = useRef(initialCamera);

  function setCamera(nextCamera: MapCamera): void {
    latestCameraRef.current = nextCamera;
    setRenderedCamera(nextCamera);
  }

  function zoomAt(x: number, y: number, factor: number): void {
    const focus = { x: x - viewCenter.x, y: y - viewCenter.y };
    setCamera(zoomCamera(latestCameraRef.current, factor, focus));
  }

  function reportCamera(): void {
    onCameraChange(latestCameraRef.current, true);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setCamera(panCamera(latestCameraRef.current, { x: changeX, y: changeY }));
    })
    .onEnd(reportCamera);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX, focalY, scaleChange }) => zoomAt(focalX, focalY, scaleChange))
    .onEnd(reportCamera);
  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(({ x, y }) => zoomAt(x, y, DOUBLE_TAP_ZOOM_FACTOR))
    .onEnd(reportCamera);

  return { camera, setCamera, gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch)) };
}

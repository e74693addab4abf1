import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';
import { Platform } from 'react-native';

import { MARKER_SOURCES } from '../../assets/markers';
import type { MapHandle, MapViewProps } from '../../shared/services';
import { googleMap } from '.';

const mockNativeMap = { setCamera: jest.fn(), animateCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');

  function MapView({ ref, ...props }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props: object) => <View testID="marker" {...props} />,
    Polyline: (props: object) => <View testID="polyline" {...props} />,
    PROVIDER_GOOGLE: 'google',
  };
});

const COORDINATES = { lat: 45, lng: 9 };
const LAT_LNG = { latitude: 45, longitude: 9 };
const TARGET_CAMERA = { center: COORDINATES, zoom: 12 };
const EXPECTED_CAMERA = { center: LAT_LNG, zoom: 12, heading: 0, pitch: 0 };

function renderMap(overrides: Partial<MapViewProps> = {}): MapHandle {
  const ref = createRef<MapHandle>();
  render(
    <googleMap.MapView
      ref={ref}
      initialCamera={{ center: COORDINATES, zoom: 9 }}
      padding={{ top: 100, bottom: 300 }}
      onCameraChange={jest.fn()}
      onPress={jest.fn()}
      {...overrides}
    >
      {null}
    </googleMap.MapView>,
  );
  return ref.current!;
}

function emitMapEvent(name: string, ...values: unknown[]): void {
  fireEvent(screen.getByTestId('map'), name, ...values);
}

function renderMarker(): void {
  render(<googleMap.Marker coordinates={COORDINATES} image="camera" label="Camera" zIndex={1} />);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('MapView', () => {
  it('is a dark, north-up Google map', () => {
    renderMap();

    expect(screen.getByTestId('map').props).toMatchObject({
      provider: 'google',
      userInterfaceStyle: 'dark',
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  it('sets its padding only once the map is ready', () => {
    renderMap();
    expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();

    emitMapEvent('mapReady');

    expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 100, bottom: 300 });
  });

  it('holds a camera move until the map is ready', () => {
    const map = renderMap();
    act(() => map.moveCamera(TARGET_CAMERA, 250));
    jest.runAllTimers();
    expect(mockNativeMap.animateCamera).not.toHaveBeenCalled();

    emitMapEvent('mapReady');
    jest.runAllTimers();

    expect(mockNativeMap.animateCamera).toHaveBeenCalledWith(EXPECTED_CAMERA, { duration: 250 });
  });

  it('does not animate a move of no duration', () => {
    const map = renderMap();
    emitMapEvent('mapReady');

    act(() => map.moveCamera(TARGET_CAMERA, 0));
    jest.runAllTimers();

    expect(mockNativeMap.setCamera.mock.calls).toEqual([[EXPECTED_CAMERA]]);
  });

  it('repeats the latest move when Android recreates the map', () => {
    const map = renderMap();
    emitMapEvent('mapReady');
    act(() => map.moveCamera(TARGET_CAMERA, 250));
    jest.runAllTimers();

    emitMapEvent('mapReady');
    jest.runAllTimers();

    expect(mockNativeMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  it('keeps the camera of a gesture when Android recreates the map', () => {
    const map = renderMap();
    emitMapEvent('mapReady');
    act(() => map.moveCamera(TARGET_CAMERA, 250));
    jest.runAllTimers();
    emitMapEvent('regionChangeComplete', { ...LAT_LNG, longitudeDelta: 1 }, { isGesture: true });

    emitMapEvent('mapReady');
    jest.runAllTimers();

    expect(mockNativeMap.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('reports the zoom of a region', () => {
    const onCameraChange = jest.fn();
    renderMap({ onCameraChange });
    emitMapEvent('layout', { nativeEvent: { layout: { width: 256 } } });

    const region = { ...LAT_LNG, longitudeDelta: 360 / 2 ** 12 };
    emitMapEvent('regionChangeComplete', region, { isGesture: true });

    expect(onCameraChange).toHaveBeenCalledWith(TARGET_CAMERA, true);
  });

  it("reports a press on the map, but not a marker's", () => {
    const onPress = jest.fn();
    renderMap({ onPress });

    emitMapEvent('press', { nativeEvent: { action: 'marker-press' } });
    emitMapEvent('press', { nativeEvent: { action: 'press' } });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('Marker', () => {
  it('is centred on its coordinates and does not track views', () => {
    renderMarker();

    expect(screen.getByTestId('marker').props).toMatchObject({
      coordinate: LAT_LNG,
      anchor: { x: 0.5, y: 0.5 },
      tracksViewChanges: false,
    });
  });

  it.each([
    ['android', 'image'],
    ['ios', 'icon'],
  ] as const)('passes its bitmap on %s as `%s`', (platform, propName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderMarker();

    expect(screen.getByTestId('marker')).toHaveProp(propName, MARKER_SOURCES.camera);
  });
});

it('draws a polyline with a plain stroke colour', () => {
  render(<googleMap.Polyline coordinates={[COORDINATES]} color="#2EE08A" widthDp={4} zIndex={1} />);

  expect(screen.getByTestId('polyline').props).toMatchObject({
    coordinates: [LAT_LNG],
    strokeColor: '#2EE08A',
    strokeWidth: 4,
  });
});

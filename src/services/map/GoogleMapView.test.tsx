import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { googleMapStyles } from './googleMapStyle';
import { GoogleMapView } from './GoogleMapView';

const mockNativeMap = { setCamera: jest.fn(), animateCamera: jest.fn() };
const mockRenderMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return createElement('View', { ...props, testID: 'native-map' });
    },
    Callout: (props) => createElement('View', { ...props, testID: 'native-callout' }),
    Marker(props) {
      mockRenderMarker();
      return createElement('View', { ...props, testID: 'native-marker' });
    },
  };
});

const CAMERA = { center: { lat: 41.14, lng: -8.61 }, zoom: 15 };

function buildMarker() {
  return {
    key: 'pin-1',
    lat: 41.14,
    lng: -8.61,
    size: 58,
    accessibilityLabel: 'Café',
    content: <View />,
  };
}

function renderMap(overrides = {}) {
  const props = {
    ref: createRef(),
    initialCamera: CAMERA,
    colorScheme: 'light',
    padding: { top: 100, bottom: 140 },
    markers: [buildMarker()],
    userPosition: null,
    isInteractive: true,
    onCameraChange: jest.fn(),
    onMarkerPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<GoogleMapView {...props} />);
  return props;
}

const getNativeMap = () => screen.getByTestId('native-map');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test.each(['light', 'dark'])('uses Google with the %s style', (colorScheme) => {
  renderMap({ colorScheme });
  expect(getNativeMap().props).toMatchObject({
    provider: 'google',
    customMapStyle: googleMapStyles[colorScheme],
  });
});

test('pads the map so that overlays leave the logo uncovered', () => {
  renderMap();
  fireEvent(getNativeMap(), 'mapReady');
  expect(getNativeMap().props.mapPadding).toMatchObject({ top: 100, bottom: 140 });
});

test('reports the right zoom for a negative longitudeDelta', () => {
  const { onCameraChange } = renderMap();
  fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: { width: 256 } } });
  const region = { latitude: -41, longitude: 174, latitudeDelta: 50, longitudeDelta: -315 };
  fireEvent(getNativeMap(), 'regionChangeComplete', region);
  expect(onCameraChange).toHaveBeenCalledWith(expect.objectContaining({ zoom: 3 }));
});

test('applies a camera move that arrives before the native map is ready', () => {
  const { ref } = renderMap();
  ref.current.moveCamera({ ...CAMERA, zoom: 9 }, { isAnimated: true });
  fireEvent(getNativeMap(), 'mapReady');
  expect(mockNativeMap.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 9 }));
});

test('keeps the camera where the user left it when the native map is ready again', () => {
  renderMap();
  fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: { width: 256 } } });
  fireEvent(getNativeMap(), 'mapReady');
  const region = { latitude: 35, longitude: 135, latitudeDelta: 50, longitudeDelta: 45 };
  fireEvent(getNativeMap(), 'regionChangeComplete', region);

  fireEvent(getNativeMap(), 'mapReady');

  expect(mockNativeMap.setCamera).toHaveBeenLastCalledWith(expect.objectContaining({ zoom: 3 }));
});

test('stops tracking view changes once a marker is drawn', () => {
  renderMap();
  expect(screen.getByTestId('native-marker').props.tracksViewChanges).toBe(true);
  act(() => jest.runAllTimers());
  expect(screen.getByTestId('native-marker').props.tracksViewChanges).toBe(false);
});

test('does not render an unchanged marker again', () => {
  const props = renderMap();
  screen.rerender(<GoogleMapView {...props} markers={[buildMarker()]} />);
  expect(mockRenderMarker).toHaveBeenCalledTimes(1);
});

test('gives a marker a fixed, non-collapsible view', () => {
  renderMap();
  expect(screen.getByTestId('native-marker').props.children[0].props).toMatchObject({
    collapsable: false,
    style: { width: 58, height: 58 },
  });
});

test('names a marker for screen readers, and shows no title window', () => {
  renderMap();
  expect(screen.getByTestId('native-marker').props.title).toBe('Café');
  expect(screen.getByTestId('native-callout').props.tooltip).toBe(true);
});

test('reports a marker press by key, and not as a map press', () => {
  const { onMarkerPress, onPress } = renderMap();
  const nativeEvent = {
    id: 'pin-1',
    action: 'marker-press',
    coordinate: { latitude: 1, longitude: 2 },
  };
  fireEvent(getNativeMap(), 'markerPress', { nativeEvent });
  fireEvent(getNativeMap(), 'press', { nativeEvent });
  expect(onMarkerPress).toHaveBeenCalledWith('pin-1');
  expect(onPress).not.toHaveBeenCalled();
});

test('wraps the longitude of a marker that is dragged across the antimeridian', () => {
  const { onMarkerDragEnd } = renderMap();
  fireEvent(screen.getByTestId('native-marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 181 } },
  });
  expect(onMarkerDragEnd).toHaveBeenCalledWith({ lat: 1, lng: -179 });
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import MapView from 'react-native-maps';
import { GoogleMapMarker } from './GoogleMapMarker';
import { GoogleMapSurface } from './GoogleMapSurface';

const CAMERA = { lat: 39.789, lon: -104.961, zoom: 12 };
const GOOGLE_CAMERA = {
  center: { latitude: 39.789, longitude: -104.961 },
  zoom: 12,
  heading: 0,
  pitch: 0,
};

function fireMapEvent(eventName, nativeEvent = {}) {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

function renderMap(props = {}) {
  const ref = createRef();
  render(
    <GoogleMapSurface
      ref={ref}
      testID="map"
      initialCamera={CAMERA}
      mapStyle="street"
      colorScheme="light"
      isInteractive
      {...props}
    >
      <GoogleMapMarker {...CAMERA} size={44} zIndex={1} accessibilityLabel="Pin">
        <Text>S</Text>
      </GoogleMapMarker>
    </GoogleMapSurface>,
  );
  fireMapEvent('mapReady');
  return ref.current;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

test('calls onReady once when the native event repeats', () => {
  const onReady = jest.fn();
  renderMap({ onReady });

  fireMapEvent('mapReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

test("derives the idle camera from the map's own width", () => {
  const onCameraIdle = jest.fn();
  renderMap({ onCameraIdle });
  fireMapEvent('layout', { layout: { width: 256, height: 400 } });

  fireMapEvent('regionChangeComplete', {
    region: { latitude: 0, longitude: -100, latitudeDelta: 10, longitudeDelta: 45 },
  });

  expect(onCameraIdle).toHaveBeenCalledWith({ lat: 0, lon: -100, zoom: 3 });
});

test('ignores the empty region of a map with no size', () => {
  const onCameraIdle = jest.fn();
  renderMap({ onCameraIdle });

  fireMapEvent('regionChangeComplete', {
    region: { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 },
  });

  expect(onCameraIdle).not.toHaveBeenCalled();
});

test.each([
  ['press', 1],
  ['marker-press', 0],
])('a %s event calls onPress %i times', (action, expectedCallCount) => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireMapEvent('press', { action });

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

test('passes the coordinates of a long press', () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });

  fireMapEvent('longPress', { coordinate: { latitude: 40, longitude: -105 } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 40, lon: -105 });
});

test('shows satellite imagery with street names', () => {
  renderMap({ mapStyle: 'satellite' });

  expect(screen.getByTestId('map')).toHaveProp('mapType', 'hybrid');
});

test('moves the camera without animation when durationMs is 0', () => {
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();

  renderMap().moveCamera(CAMERA, 0);

  expect(setCamera).toHaveBeenCalledWith(GOOGLE_CAMERA);
});

test('animates the camera when durationMs is positive', () => {
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();

  renderMap().moveCamera(CAMERA, 300);

  expect(animateCamera).toHaveBeenCalledWith(GOOGLE_CAMERA, { duration: 300 });
});

describe('when the camera stops during an animation', () => {
  const TARGET = { lat: 0, lon: -100, zoom: 3 };

  test.each([
    ['jumps to the target after a cancellation', -80, false, 1],
    ['stays where a gesture left it', -80, true, 0],
    ['stays at the target', TARGET.lon, false, 0],
  ])('%s', (_title, longitude, isGesture, expectedCallCount) => {
    jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
    const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
    renderMap().moveCamera(TARGET, 300);
    fireMapEvent('layout', { layout: { width: 256, height: 400 } });

    const region = { latitude: 0, longitude, latitudeDelta: 10, longitudeDelta: 45 };
    fireMapEvent('regionChangeComplete', { region, isGesture });

    expect(setCamera).toHaveBeenCalledTimes(expectedCallCount);
  });
});

test('returns a snapshot as a data URI', async () => {
  jest.spyOn(MapView.prototype, 'takeSnapshot').mockResolvedValue('AAAA');

  expect(await renderMap().takeSnapshot()).toBe('data:image/png;base64,AAAA');
});

describe('a marker', () => {
  test('tracks view changes until it has a layout', () => {
    renderMap();

    act(() => jest.runAllTimers());

    expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', true);
  });

  test('stops tracking view changes after its layout', () => {
    renderMap();

    fireEvent(screen.getByText('S'), 'layout');
    act(() => jest.runAllTimers());

    expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
  });
});

import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { nativeMap } from '../../../src/services/native/nativeMap';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

const DEFAULT_PROPS = {
  frame: { south: 0, west: 10, north: 2, east: 14 },
  markers: [],
  polygons: [],
  polylines: [],
  isInteractive: true,
  isDark: false,
  isAnimated: false,
};

function emitMapEvent(handlerName, event) {
  act(() => screen.root.props[handlerName](event));
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', undefined, false],
  ['android', ' ', false],
  ['android', 'key', true],
  ['ios', undefined, true],
])(
  'on %s with the Maps key %j, availability is %s',
  (platform, key, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Config.GOOGLE_MAPS_API_KEY = key;

    expect(nativeMap.isAvailable()).toBe(expected);
  },
);

test('applies a frame that changed before the map was ready', () => {
  const animateToRegion = jest.fn();
  render(<nativeMap.MapView {...DEFAULT_PROPS} />, {
    createNodeMock: () => ({ animateToRegion }),
  });
  screen.rerender(
    <nativeMap.MapView
      {...DEFAULT_PROPS}
      frame={{ south: 0, west: 179, north: 2, east: 183 }}
    />,
  );

  emitMapEvent('onMapReady');

  expect(animateToRegion.mock.calls).toEqual([
    [{ latitude: 1, longitude: -179, latitudeDelta: 2, longitudeDelta: 4 }, 0],
  ]);
});

test("corrects Android's negative longitudeDelta across the antimeridian", () => {
  const onViewportChange = jest.fn();
  render(
    <nativeMap.MapView
      {...DEFAULT_PROPS}
      onViewportChange={onViewportChange}
    />,
  );

  emitMapEvent('onRegionChangeComplete', {
    latitude: 1,
    longitude: 180,
    latitudeDelta: 2,
    longitudeDelta: -358,
  });

  expect(onViewportChange).toHaveBeenCalledWith({
    south: 0,
    west: 179,
    north: 2,
    east: 181,
  });
});

test('a return to its screen on Android creates a map at the last viewport', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const navigation = { addListener: jest.fn(() => jest.fn()) };
  const region = {
    latitude: 1,
    longitude: 11,
    latitudeDelta: 1,
    longitudeDelta: 1,
  };
  render(
    <NavigationContext value={navigation}>
      <nativeMap.MapView {...DEFAULT_PROPS} />
    </NavigationContext>,
  );
  emitMapEvent('onRegionChangeComplete', region);
  const { blur, focus } = Object.fromEntries(navigation.addListener.mock.calls);

  act(blur);
  act(focus);

  expect(screen.root.props.initialRegion).toEqual(region);
});

test('does not report a press on a marker as a press on the map', () => {
  const onPress = jest.fn();
  render(<nativeMap.MapView {...DEFAULT_PROPS} onPress={onPress} />);

  emitMapEvent('onPress', {
    nativeEvent: {
      action: 'marker-press',
      coordinate: { latitude: 1, longitude: 12 },
    },
  });

  expect(onPress).not.toHaveBeenCalled();
});

import { NavigationContext } from '@react-navigation/native';
import {
  memo,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import {
  alignLongitude,
  createBounds,
  getBoundsCenter,
  type Bounds,
} from '../../utils/bounds';
import type { Coordinates } from '../../utils/coordinates';
import type { MapMarker, MapPolygon, MapViewProps } from '../MapService';

const ANIMATION_DURATION_MS = 350;
const MARKER_RENDER_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DOTTED_PATTERN = [1, 8];

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(bounds: Bounds): Region {
  const { lat, lng } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: alignLongitude(lng, 0),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  // Android subtracts west from east, which is negative across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return createBounds(
    { lat: latitude, lng: longitude },
    latitudeDelta,
    lngSpan,
  );
}

interface NativeMarkerProps {
  marker: MapMarker;
  onPress(): void;
}

function NativeMarker({ marker, onPress }: NativeMarkerProps): ReactElement {
  // While `tracksViewChanges` is set, Android redraws the marker's bitmap continuously.
  const [isRendered, setIsRendered] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsRendered(true),
      MARKER_RENDER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={!isRendered}
      stopPropagation
      onPress={() => onPress()}
    >
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

function NativePolygonView({
  outerRing,
  holes,
  ...style
}: Omit<MapPolygon, 'key'>): ReactElement {
  return (
    <Polygon
      coordinates={outerRing.map(convertToLatLng)}
      holes={holes.map(hole => hole.map(convertToLatLng))}
      tappable={false}
      {...style}
    />
  );
}

const NativePolygon = memo(NativePolygonView);

function MapInstance({
  frame,
  initialBounds,
  insets,
  markers,
  polygons,
  polylines,
  isInteractive,
  isDark,
  isAnimated,
  onViewportChange,
  onPress,
}: MapViewProps & { initialBounds: Bounds }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const appliedFrameRef = useRef(frame);
  const [initialRegion] = useState(() => convertToRegion(initialBounds));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && appliedFrameRef.current !== frame) {
      appliedFrameRef.current = frame;
      mapRef.current?.animateToRegion(
        convertToRegion(frame),
        isAnimated ? ANIMATION_DURATION_MS : 0,
      );
    }
  }, [frame, isAnimated, isReady]);

  function handlePress({
    nativeEvent: { action, coordinate },
  }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={insets && { ...insets, left: 0, right: 0 }}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={region =>
        onViewportChange?.(convertToBounds(region))
      }
      onPress={handlePress}
    >
      {polygons.map(({ key, ...polygon }) => (
        <NativePolygon key={key} {...polygon} />
      ))}
      {polylines.map(({ key, points, color, isDotted }) => (
        <Polyline
          key={key}
          coordinates={points.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={3}
          lineCap="round"
          lineDashPattern={isDotted ? DOTTED_PATTERN : undefined}
        />
      ))}
      {isReady &&
        markers.map(marker => (
          <NativeMarker
            key={marker.key}
            marker={marker}
            onPress={marker.onPress ?? (() => onPress?.(marker.coordinates))}
          />
        ))}
    </MapView>
  );
}

/** Counts the returns to the enclosing screen, which Android detaches while it is hidden. */
function useReattachCount(): number {
  const navigation = useContext(NavigationContext);
  const [reattachCount, setReattachCount] = useState(0);
  useEffect(() => {
    if (!navigation || Platform.OS !== 'android') {
      return;
    }
    let wasHidden = false;
    const removers = [
      navigation.addListener('blur', () => {
        wasHidden = true;
      }),
      navigation.addListener('focus', () => {
        if (wasHidden) {
          setReattachCount(count => count + 1);
        }
      }),
    ];
    return () => removers.forEach(removeListener => removeListener());
  }, [navigation]);
  return reattachCount;
}

/**
 * Android reads `userInterfaceStyle` only when it creates the map, and gives a reattached map
 * outdated polygons, or none. Both get a new map, which starts at the last viewport.
 */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { frame, isDark, onViewportChange } = props;
  const reattachCount = useReattachCount();
  const [viewport, setViewport] = useState({ frame, bounds: frame });
  return (
    <MapInstance
      {...props}
      key={`${isDark}:${reattachCount}`}
      initialBounds={viewport.frame === frame ? viewport.bounds : frame}
      onViewportChange={bounds => {
        setViewport({ frame, bounds });
        onViewportChange?.(bounds);
      }}
    />
  );
}

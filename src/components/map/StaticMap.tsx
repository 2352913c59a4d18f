import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { AreaRead } from '../../api/generatedApi';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapMarker } from '../../services/MapService';
import { useTheme } from '../../theme/ThemeContext';
import {
  calculateFrame,
  createBounds,
  getBoundsCenter,
  getLongitudeScale,
  unwrapLongitudes,
} from '../../utils/bounds';
import { areCoordinatesValid, type Coordinates } from '../../utils/coordinates';
import { isAreaInBounds } from '../../utils/mapFraming';
import { getOutlineTolerance, getZoomSpan } from '../../utils/mapScene';
import { buildAreaPolygons } from './areaPolygons';
import { MapPin, type MapPinProps } from './MapPin';
import { PositionDot } from './PositionDot';

const MAX_ASPECT_RATIO = 4;

export interface StaticMapPin extends MapPinProps {
  id: string;
  coordinates: Coordinates;
}

interface StaticMapPath {
  id: string;
  points: Coordinates[];
  isDotted?: boolean;
}

interface StaticMapProps {
  accessibilityLabel: string;
  pins?: StaticMapPin[];
  paths?: StaticMapPath[];
  areas?: AreaRead[];
  position?: Coordinates | null;
  style?: StyleProp<ViewStyle>;
}

/**
 * A non-interactive map, framed on `pins`, `paths` and `position`. It renders nothing on a
 * device without a map.
 */
export function StaticMap({
  accessibilityLabel,
  pins = [],
  paths = [],
  areas = [],
  position,
  style,
}: StaticMapProps): ReactElement | null {
  const { colors, isDark } = useTheme();
  const { map } = useRuntime().services;

  const markers = pins
    .filter(pin => areCoordinatesValid(pin.coordinates))
    .map(({ id, coordinates, ...pinProps }): MapMarker => ({
      key: [id, pinProps.icon, pinProps.color, pinProps.size].join(':'),
      coordinates,
      content: <MapPin {...pinProps} />,
      accessibilityLabel: '',
      zIndex: pinProps.icon ? 2 : 0,
    }));
  if (position) {
    markers.push({
      key: 'position',
      coordinates: position,
      content: <PositionDot />,
      accessibilityLabel: '',
      zIndex: 1,
    });
  }
  const polylines = paths
    .map(({ id, points, isDotted = false }) => ({
      key: id,
      points: unwrapLongitudes(points.filter(areCoordinatesValid)),
      color: colors.link,
      isDotted,
    }))
    .filter(polyline => polyline.points.length > 1);

  const { south, west, north, east } = calculateFrame(
    [
      ...markers.map(marker => marker.coordinates),
      ...polylines.flatMap(polyline => polyline.points),
    ],
    { scale: 1.7 },
  );
  const frame = useMemo(
    () => ({ south, west, north, east }),
    [south, west, north, east],
  );

  const drawnSpan = MAX_ASPECT_RATIO * Math.max(north - south, east - west);
  const drawnBounds = createBounds(
    getBoundsCenter(frame),
    drawnSpan,
    drawnSpan / getLongitudeScale(north),
  );
  const polygons = buildAreaPolygons(
    areas.filter(area => isAreaInBounds(area, drawnBounds)),
    getOutlineTolerance(getZoomSpan(frame)),
  );

  if (!map.isAvailable()) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, { backgroundColor: colors.border }, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <map.MapView
          frame={frame}
          markers={markers}
          polygons={polygons}
          polylines={polylines}
          isInteractive={false}
          isAnimated={false}
          isDark={isDark}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 170, overflow: 'hidden', pointerEvents: 'none' },
});

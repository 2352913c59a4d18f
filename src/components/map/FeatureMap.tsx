import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceRead } from '../../api/generatedApi';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServerTime } from '../../hooks/useServerTime';
import type { MapCamera } from '../../hooks/useMapCamera';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRuntime } from '../../hooks/useRuntime';
import type { Position } from '../../services/LocationService';
import type { MapInsets, MapPolyline } from '../../services/MapService';
import { useTheme } from '../../theme/ThemeContext';
import { findAreasAtPoint } from '../../utils/areaGeometry';
import { isPointInBounds } from '../../utils/bounds';
import { isPositionStale, type LocatedStay } from '../../utils/distanceOrigin';
import type { MapFeature, MapFeatures } from '../../utils/mapFeatures';
import { isAreaInBounds } from '../../utils/mapFraming';
import {
  clusterPlacesAtZoom,
  getDrawnBounds,
  getOutlineTolerance,
  getZoomSpan,
  positionAreaLabels,
} from '../../utils/mapScene';
import { buildAreaPolygons } from './areaPolygons';
import {
  buildAreaLabelMarker,
  buildClusterMarker,
  buildPlaceMarker,
  buildPositionMarker,
  buildStayMarker,
} from './mapMarkers';

const NO_POLYLINES: MapPolyline[] = [];

interface FeatureMapProps extends MapFeatures {
  stay: LocatedStay | undefined;
  position: Position | null;
  selectedId: string | undefined;
  camera: MapCamera;
  insets: MapInsets;
  /** Called with undefined for a press outside every feature. */
  onSelect(feature: MapFeature | undefined): void;
  onClusterPress(places: PlaceRead[]): void;
}

/** The interactive map. It clusters, culls and simplifies, so MapView gets only what is in view. */
export function FeatureMap({
  places,
  areas,
  stay,
  position,
  selectedId,
  camera: { frame, viewport, setViewport },
  insets,
  onSelect,
  onClusterPress,
}: FeatureMapProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { MapView } = useRuntime().services.map;
  const isMotionReduced = useReducedMotion();
  const now = useCurrentTime();
  const serverTime = useServerTime();

  const zoomSpan = getZoomSpan(viewport);
  const drawnBounds = useMemo(() => getDrawnBounds(viewport), [viewport]);
  const drawnAreas = useMemo(
    () => areas.filter(area => isAreaInBounds(area, drawnBounds)),
    [areas, drawnBounds],
  );
  const polygons = useMemo(
    () =>
      buildAreaPolygons(drawnAreas, getOutlineTolerance(zoomSpan), selectedId),
    [drawnAreas, zoomSpan, selectedId],
  );
  const clusters = useMemo(
    () =>
      clusterPlacesAtZoom(
        places.filter(place => place.id !== selectedId),
        zoomSpan,
      ),
    [places, zoomSpan, selectedId],
  );

  const context = { t, selectedId, onFeaturePress: onSelect, onClusterPress };
  const selectedPlace = places.find(place => place.id === selectedId);
  const pinMarkers = [
    ...clusters
      .filter(cluster => isPointInBounds(cluster.anchor, drawnBounds))
      .map(cluster => buildClusterMarker(context, cluster)),
    selectedPlace && buildPlaceMarker(context, selectedPlace),
    stay && buildStayMarker(context, stay),
    position &&
      buildPositionMarker(t, position, isPositionStale(position, now)),
  ].filter(marker => !!marker);
  const labelMarkers = positionAreaLabels(
    drawnAreas,
    pinMarkers.map(marker => marker.coordinates),
    zoomSpan,
  ).map(({ area, point }) => buildAreaLabelMarker(context, area, point));

  return (
    <MapView
      isInteractive
      frame={frame}
      insets={insets}
      markers={[...labelMarkers, ...pinMarkers]}
      polygons={polygons}
      polylines={NO_POLYLINES}
      isDark={isDark}
      isAnimated={!isMotionReduced}
      onViewportChange={setViewport}
      onPress={point =>
        onSelect(findAreasAtPoint(point, drawnAreas, serverTime)[0])
      }
    />
  );
}

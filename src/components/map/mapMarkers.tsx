import type { TFunction } from 'i18next';
import type { AreaRead, PlaceRead } from '../../api/generatedApi';
import type { MapMarker } from '../../services/MapService';
import { PIN_COLORS } from '../../theme/mapColors';
import { formatRiskLevel } from '../../utils/areaWarningText';
import type { Coordinates } from '../../utils/coordinates';
import { getStayName, type LocatedStay } from '../../utils/distanceOrigin';
import type { MapFeature } from '../../utils/mapFeatures';
import type { PlaceCluster } from '../../utils/placeClusters';
import { AreaLabel } from './AreaLabel';
import { ClusterPin } from './ClusterPin';
import { MapPin, type MapPinProps } from './MapPin';
import {
  formatPlaceType,
  PLACE_APPEARANCES,
  STAY_ICON,
} from './placeAppearance';
import { PositionDot } from './PositionDot';

const Z_INDEXES = { areaLabel: 1, position: 2, pin: 3, selectedPin: 4 };

export interface MarkerContext {
  t: TFunction;
  selectedId: string | undefined;
  onFeaturePress(feature: MapFeature): void;
  onClusterPress(places: PlaceRead[]): void;
}

function buildPinMarker(
  { selectedId, onFeaturePress }: MarkerContext,
  feature: PlaceRead | LocatedStay,
  accessibilityLabel: string,
  pin: MapPinProps,
): MapMarker {
  const isSelected = feature.id === selectedId;
  return {
    key: `${feature.id}:${pin.icon}:${isSelected}`,
    coordinates: feature,
    content: <MapPin {...pin} size={isSelected ? 'large' : 'regular'} />,
    accessibilityLabel,
    zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    onPress: () => onFeaturePress(feature),
  };
}

export function buildPlaceMarker(
  context: MarkerContext,
  place: PlaceRead,
): MapMarker {
  return buildPinMarker(
    context,
    place,
    `${place.name}, ${formatPlaceType(context.t, place)}`,
    {
      icon: PLACE_APPEARANCES[place.type].icon,
      color: PIN_COLORS[place.type],
    },
  );
}

export function buildStayMarker(
  context: MarkerContext,
  stay: LocatedStay,
): MapMarker {
  return buildPinMarker(
    context,
    stay,
    `${getStayName(stay)}, ${context.t('places.stay.name')}`,
    {
      icon: STAY_ICON,
      color: PIN_COLORS.stay,
    },
  );
}

export function buildClusterMarker(
  context: MarkerContext,
  { anchor, places }: PlaceCluster,
): MapMarker {
  if (places.length === 1) {
    return buildPlaceMarker(context, anchor);
  }
  return {
    key: `${anchor.id}:${places.length}`,
    coordinates: anchor,
    content: <ClusterPin placeCount={places.length} />,
    accessibilityLabel: context.t('places.placeCount', {
      count: places.length,
    }),
    zIndex: Z_INDEXES.pin,
    onPress: () => context.onClusterPress(places),
  };
}

export function buildAreaLabelMarker(
  { t, onFeaturePress }: MarkerContext,
  area: AreaRead,
  coordinates: Coordinates,
): MapMarker {
  return {
    key: `${area.id}:${formatRiskLevel(t, area.level)}`,
    coordinates,
    content: <AreaLabel level={area.level} />,
    accessibilityLabel: `${area.label}, ${formatRiskLevel(t, area.level)}`,
    zIndex: Z_INDEXES.areaLabel,
    onPress: () => onFeaturePress(area),
  };
}

export function buildPositionMarker(
  t: TFunction,
  coordinates: Coordinates,
  isStale: boolean,
): MapMarker {
  return {
    key: `position:${isStale}`,
    coordinates,
    content: <PositionDot isStale={isStale} />,
    accessibilityLabel: t(
      isStale ? 'places.map.stalePosition' : 'places.map.position',
    ),
    zIndex: Z_INDEXES.position,
  };
}

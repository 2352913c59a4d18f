import { useState } from 'react';
import { calculateFrame, getBoundsCenter, type Bounds } from '../utils/bounds';
import { listCities } from '../utils/cities';
import type { Coordinates } from '../utils/coordinates';
import {
  isArea,
  type MapFeature,
  type MapFeatures,
} from '../utils/mapFeatures';
import {
  calculateAreaFrame,
  calculateNearbyFrame,
  calculateOverviewFrame,
  calculatePointFrame,
  hasFeatureInBounds,
} from '../utils/mapFraming';
import type { MapContent } from './useMapContent';

const MAX_INITIAL_RADIUS_METERS = 200_000;
/** About 11 km at the equator. */
const MAX_POINT_LNG_SPAN = 0.1;
const CLUSTER_FRAME_OPTIONS = { scale: 1.6, minSpanMeters: 200 };

export interface MapCamera {
  /** The bounds that the map was last asked to show. */
  frame: Bounds;
  /** The bounds that it shows. */
  viewport: Bounds;
  setViewport(viewport: Bounds): void;
  /** Centres `point`, and zooms in only if the map shows more than a city. */
  showPoint(point: Coordinates): void;
  showPoints(points: Coordinates[]): void;
  showFeature(feature: MapFeature): void;
  /** Moves to the nearest of `features` if none of them is in view. */
  revealFeatures(features: MapFeatures): void;
}

function calculateInitialFrame(content: MapContent): Bounds {
  const { origin, countryCode } = content;
  return origin
    ? calculateNearbyFrame(origin.point, content, MAX_INITIAL_RADIUS_METERS)
    : calculateOverviewFrame(
        content,
        countryCode ? listCities(countryCode) : [],
      );
}

/** Changes with the country, its first download and the first fix, but not with later fixes. */
function getFramingKey({ countryCode, fetchedAt, origin }: MapContent): string {
  return [
    countryCode,
    fetchedAt === undefined,
    origin === null,
    origin?.source === 'stay',
  ].join();
}

export function useMapCamera(content: MapContent): MapCamera {
  const [frame, setFrame] = useState(() => calculateInitialFrame(content));
  const [viewport, setViewport] = useState(frame);
  const [framingKey, setFramingKey] = useState(getFramingKey(content));
  if (framingKey !== getFramingKey(content)) {
    setFramingKey(getFramingKey(content));
    setFrame(calculateInitialFrame(content));
  }

  function showPoint(point: Coordinates): void {
    setFrame(
      calculatePointFrame(
        point,
        Math.min(viewport.east - viewport.west, MAX_POINT_LNG_SPAN),
      ),
    );
  }

  return {
    frame,
    viewport,
    setViewport,
    showPoint,
    showPoints: points =>
      setFrame(calculateFrame(points, CLUSTER_FRAME_OPTIONS)),
    showFeature: feature =>
      isArea(feature)
        ? setFrame(calculateAreaFrame(feature))
        : showPoint(feature),
    revealFeatures(features) {
      const isEmpty = features.places.length + features.areas.length === 0;
      if (!isEmpty && !hasFeatureInBounds(features, viewport)) {
        setFrame(
          calculateNearbyFrame(
            content.origin?.point ?? getBoundsCenter(viewport),
            features,
            Infinity,
          ),
        );
      }
    },
  };
}

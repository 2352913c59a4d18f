import type { AreaRead, PlaceRead, PlaceType } from '../api/generatedApi';
import type { LocatedStay } from './distanceOrigin';

export type MapFeature = PlaceRead | AreaRead | LocatedStay;
export type PlaceFilter = 'all' | 'company' | 'areas' | PlaceType;

export interface MapFeatures {
  places: PlaceRead[];
  areas: AreaRead[];
}

export function isArea(feature: MapFeature): feature is AreaRead {
  return 'polygon' in feature;
}

export function isStay(feature: MapFeature): feature is LocatedStay {
  return 'startDate' in feature;
}

/** The features that match `filter`, and the one with `retainedId`. */
export function filterFeatures(
  { places, areas }: MapFeatures,
  filter: PlaceFilter,
  retainedId?: string,
): MapFeatures {
  if (filter === 'all') {
    return { places, areas };
  }
  return {
    places: places.filter(
      ({ id, type, source }) =>
        type === filter || source === filter || id === retainedId,
    ),
    areas: areas.filter(({ id }) => filter === 'areas' || id === retainedId),
  };
}

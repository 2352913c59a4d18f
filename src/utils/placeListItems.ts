import type { AreaRead, PlaceRead } from '../api/generatedApi';
import { calculateAreaDistanceMeters } from './areaGeometry';
import type { Coordinates } from './coordinates';
import { calculateDistanceMeters } from './distance';
import { isArea } from './mapFeatures';
import { normalizeSearchText } from './searchText';

export interface PlaceListItem {
  feature: PlaceRead | AreaRead;
  /** Undefined without an origin. */
  distanceMeters: number | undefined;
}

const searchTexts = new WeakMap<PlaceRead | AreaRead, string>();

/** Normalized, and starts with the name. Computed on first use: sorting by distance needs none. */
function getSearchText(feature: PlaceRead | AreaRead): string {
  let searchText = searchTexts.get(feature);
  if (searchText === undefined) {
    searchText = normalizeSearchText(
      isArea(feature)
        ? feature.label
        : `${feature.name} ${feature.addressText}`,
    );
    searchTexts.set(feature, searchText);
  }
  return searchText;
}

function calculateFeatureDistanceMeters(
  origin: Coordinates,
  feature: PlaceRead | AreaRead,
): number {
  return isArea(feature)
    ? calculateAreaDistanceMeters(origin, feature)
    : calculateDistanceMeters(origin, feature);
}

/** Sorted by distance from `origin`, then by name. */
export function buildListItems(
  features: (PlaceRead | AreaRead)[],
  origin: Coordinates | undefined,
): PlaceListItem[] {
  return features
    .map(feature => ({
      feature,
      distanceMeters: origin && calculateFeatureDistanceMeters(origin, feature),
    }))
    .sort(
      (first, second) =>
        (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0) ||
        (getSearchText(first.feature) < getSearchText(second.feature) ? -1 : 1),
    );
}

/** The `items` that have every word of `query` in their name, address or type name. */
export function searchListItems(
  items: PlaceListItem[],
  query: string,
  typeNames: Record<PlaceRead['type'], string>,
): PlaceListItem[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter(word => word !== '')
    .reduce((matches, word) => {
      const matchingTypes = Object.entries(typeNames)
        .filter(([, name]) => normalizeSearchText(name).startsWith(word))
        .map(([type]) => type);
      return matches.filter(
        ({ feature }) =>
          getSearchText(feature).includes(word) ||
          (!isArea(feature) && matchingTypes.includes(feature.type)),
      );
    }, items);
}

import { createSelector } from '@reduxjs/toolkit';
import type { AreaRead } from '../../api/generatedApi';
import {
  CONTENT_RESOURCES,
  type ContentResource,
  type CountryContent,
} from '../../utils/countryContent';
import { selectContentIndex } from '../slices/contentIndexSlice';
import type { ContentEntry } from '../slices/contentSlice';
import type { RootState } from '../types';

export function selectContentEntry<Resource extends ContentResource>(
  state: RootState,
  countryCode: string | undefined,
  resource: Resource,
): ContentEntry<CountryContent[Resource]> | undefined {
  const entry = countryCode
    ? state.content[countryCode]?.[resource]
    : undefined;
  return entry as ContentEntry<CountryContent[Resource]> | undefined;
}

/** Undefined until `loadCountryContent(countryCode, 'areas')` or a download has succeeded. */
export function selectCountryAreas(
  state: RootState,
  countryCode: string | undefined,
): AreaRead[] | undefined {
  return selectContentEntry(state, countryCode, 'areas')?.copy?.data;
}

/** Whether every resource of the country has been written to storage. */
export function selectIsAvailableOffline(
  state: RootState,
  countryCode: string | undefined,
): boolean {
  const entries = countryCode
    ? selectContentIndex(state)[countryCode]
    : undefined;
  return CONTENT_RESOURCES.every(resource => entries?.[resource] !== undefined);
}

/** The countries whose places are in storage or, if the storage refused them, in memory. */
export const selectCountriesWithCachedPlaces = createSelector(
  [selectContentIndex, (state: RootState) => state.content],
  (index, content) =>
    Object.keys({ ...index, ...content })
      .filter(code => index[code]?.places ?? content[code]?.places?.copy)
      .sort(),
);

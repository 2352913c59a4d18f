import { useMemo } from 'react';
import type { ApiError } from '../api/apiError';
import { useAppSelector } from '../store/hooks';
import { selectUnfinishedStays } from '../store/selectors/countrySelectors';
import { selectCurrentStay } from '../store/selectors/staySelectors';
import { areCoordinatesValid } from '../utils/coordinates';
import {
  isStayLocated,
  type DistanceOrigin,
  type LocatedStay,
} from '../utils/distanceOrigin';
import type { MapFeatures } from '../utils/mapFeatures';
import { useActiveAreas } from './useActiveAreas';
import { useCountryContent } from './useCountryContent';
import { useCurrentCountry } from './useCurrentCountry';
import { useCurrentTime } from './useCurrentTime';
import { useDistanceOrigin } from './useDistanceOrigin';

export interface MapContent extends MapFeatures {
  countryCode: string | undefined;
  isCurrentCountry: boolean;
  /** The current stay if it is in the country, else the next one there. */
  stay: LocatedStay | undefined;
  /** Outside the current country, this is `stay` or null. */
  origin: DistanceOrigin | null;
  isLocating: boolean;
  isLoading: boolean;
  /** The error of the latest refresh of the places or the areas. */
  error: ApiError | undefined;
  /** Undefined unless both the places and the areas are cached. */
  fetchedAt: number | undefined;
  refresh(): Promise<unknown>;
}

/** The content of `requestedCountryCode`, else of the current country, else of the next stay's. */
export function useMapContent(
  requestedCountryCode: string | undefined,
): MapContent {
  const now = useCurrentTime();
  const currentCountryCode = useCurrentCountry()?.countryCode;
  const currentStay = useAppSelector(state => selectCurrentStay(state, now));
  const unfinishedStays = useAppSelector(state =>
    selectUnfinishedStays(state, now),
  );
  const { origin, isLocating } = useDistanceOrigin();

  const countryCode =
    requestedCountryCode ??
    currentCountryCode ??
    unfinishedStays[0]?.countryCode;
  const isCurrentCountry = countryCode === currentCountryCode;
  const stay = [currentStay, ...unfinishedStays].find(
    item => item && item.countryCode === countryCode,
  );
  const locatedStay = isStayLocated(stay) ? stay : undefined;
  const stayOrigin: DistanceOrigin | null = locatedStay
    ? { source: 'stay', point: locatedStay }
    : null;

  const placeContent = useCountryContent(countryCode, 'places');
  const areaContent = useCountryContent(countryCode, 'areas');
  const areas = useActiveAreas(countryCode);
  const places = useMemo(
    () => placeContent.data?.filter(areCoordinatesValid) ?? [],
    [placeContent.data],
  );

  return {
    countryCode,
    isCurrentCountry,
    places,
    areas,
    stay: locatedStay,
    origin: isCurrentCountry ? origin : stayOrigin,
    isLocating,
    isLoading: placeContent.isLoading || areaContent.isLoading,
    error: placeContent.error ?? areaContent.error,
    fetchedAt:
      placeContent.fetchedAt &&
      areaContent.fetchedAt &&
      Math.min(placeContent.fetchedAt, areaContent.fetchedAt),
    refresh: () => Promise.all([placeContent.refresh(), areaContent.refresh()]),
  };
}

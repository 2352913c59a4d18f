import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectCountrySummary } from '../store/slices/countriesSlice';
import { findCountryCode } from '../utils/countryLookup';
import type { DistanceOrigin } from '../utils/distanceOrigin';
import { findMedicalNumber, type MedicalNumber } from '../utils/medicalNumber';
import {
  findNearestHospitals,
  isHospitalNearby,
  type RankedPlace,
} from '../utils/placeRanking';
import { useCachedPlaces } from './useCachedPlaces';
import { useCountryContent } from './useCountryContent';
import { useCurrentCountry } from './useCurrentCountry';
import {
  useDistanceOrigin,
  type DistanceOriginResult,
} from './useDistanceOrigin';

type HospitalSearchStatus =
  'loading' | 'found' | 'noOrigin' | 'notDownloaded' | 'noneNearby';

export interface HospitalSearch extends DistanceOriginResult {
  status: HospitalSearchStatus;
  /** The country of `origin`, else the current country. */
  countryCode: string | undefined;
  /** Defined if `status` is `found`. */
  nearestHospital: RankedPlace | undefined;
  otherHospitals: RankedPlace[];
  medicalNumber: MedicalNumber | undefined;
  /** The places of `countryCode`. Hospitals come from every cached country. */
  countryPlaces: ReturnType<typeof useCountryContent<'places'>>;
}

function findOriginCountryCode(origin: DistanceOrigin): string | null {
  return origin.source === 'stay'
    ? origin.point.countryCode
    : findCountryCode(origin.point);
}

export function useNearestHospitals(): HospitalSearch {
  const { origin, isLocating } = useDistanceOrigin();
  const currentCountryCode = useCurrentCountry()?.countryCode;
  const countryCode =
    useMemo(() => origin && findOriginCountryCode(origin), [origin]) ??
    currentCountryCode;
  const country = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  const countryPlaces = useCountryContent(countryCode, 'places');
  const { places, isLoading: isReadingCache } = useCachedPlaces();

  const hospitals = useMemo(
    // A partly read cache could name a hospital that is not the nearest.
    () =>
      origin && !isReadingCache
        ? findNearestHospitals(places, origin.point)
        : [],
    [places, origin, isReadingCache],
  );
  const nearestHospital = hospitals.find(isHospitalNearby);

  function getStatus(): HospitalSearchStatus {
    if (!origin) {
      return isLocating ? 'loading' : 'noOrigin';
    }
    if (nearestHospital) {
      return 'found';
    }
    if (isReadingCache || countryPlaces.isLoading) {
      return 'loading';
    }
    return countryCode && !countryPlaces.data ? 'notDownloaded' : 'noneNearby';
  }

  return {
    status: getStatus(),
    origin,
    isLocating,
    countryCode,
    nearestHospital,
    otherHospitals: hospitals.filter(hospital => hospital !== nearestHospital),
    medicalNumber: findMedicalNumber(country?.emergencyNumbers ?? []),
    countryPlaces,
  };
}

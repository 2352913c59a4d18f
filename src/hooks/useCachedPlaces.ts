import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { PlaceRead } from '../api/generatedApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectContentEntry,
  selectCountriesWithCachedPlaces,
} from '../store/selectors/contentSelectors';
import { loadCountryContent } from '../store/thunks/contentThunks';

export interface CachedPlaces {
  places: PlaceRead[];
  /** Includes the countries whose cached list is empty. */
  cachedCountryCodes: string[];
  /** True while the storage is being read. */
  isLoading: boolean;
}

/** The places of every cached country. Sends no request. */
export function useCachedPlaces(): CachedPlaces {
  const dispatch = useAppDispatch();
  const cachedCountryCodes = useAppSelector(
    selectCountriesWithCachedPlaces,
    shallowEqual,
  );
  const placeLists = useAppSelector(
    state =>
      cachedCountryCodes.map(
        code => selectContentEntry(state, code, 'places')?.copy?.data,
      ),
    shallowEqual,
  );

  useEffect(() => {
    cachedCountryCodes.forEach(code =>
      dispatch(loadCountryContent(code, 'places')),
    );
  }, [dispatch, cachedCountryCodes]);

  return useMemo(
    () => ({
      places: placeLists.flatMap(places => places ?? []),
      cachedCountryCodes,
      isLoading: placeLists.includes(undefined),
    }),
    [placeLists, cachedCountryCodes],
  );
}

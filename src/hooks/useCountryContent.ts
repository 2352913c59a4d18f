import { useCallback, useEffect } from 'react';
import type { ApiError } from '../api/apiError';
import { useAppSelector } from '../store/hooks';
import { selectContentEntry } from '../store/selectors/contentSelectors';
import {
  selectIsForeground,
  selectIsOnline,
} from '../store/slices/deviceSlice';
import { refreshCountryContent } from '../store/thunks/contentThunks';
import type { ContentResource, CountryContent } from '../utils/countryContent';
import { useRuntime } from './useRuntime';

export interface CountryContentResult<Data> {
  /** Undefined while nothing is cached. */
  data: Data | undefined;
  /** The "as of" time of `data`, in milliseconds since the epoch. */
  fetchedAt: number | undefined;
  /** True while there is neither `data` nor `error`. */
  isLoading: boolean;
  isRefreshing: boolean;
  /** The error of the latest refresh. `data` then still holds the cached copy. */
  error: ApiError | undefined;
  refresh(): Promise<void>;
}

/** Returns the cached content at once. Revalidates it on mount, in the foreground and on reconnection. */
export function useCountryContent<Resource extends ContentResource>(
  countryCode: string | undefined,
  resource: Resource,
): CountryContentResult<CountryContent[Resource]> {
  const { store } = useRuntime();
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);
  const entry = useAppSelector(state =>
    selectContentEntry(state, countryCode, resource),
  );
  const { copy, error, isRefreshing = false } = entry ?? {};

  const refresh = useCallback(async () => {
    if (countryCode) {
      await store.dispatch(refreshCountryContent(countryCode, resource));
    }
  }, [store, countryCode, resource]);

  // `isOnline` can be wrong, so a change triggers an attempt but its value never prevents one.
  useEffect(() => {
    if (isForeground) {
      refresh();
    }
  }, [refresh, isForeground, isOnline]);

  // A country can be evicted while a screen in another tab still shows it.
  const hasEntry = entry !== undefined;
  useEffect(() => {
    if (!selectContentEntry(store.getState(), countryCode, resource)) {
      refresh();
    }
  }, [store, refresh, countryCode, resource, hasEntry]);

  return {
    data: copy?.data,
    fetchedAt: copy?.fetchedAt,
    isLoading: countryCode !== undefined && !copy && !error,
    isRefreshing,
    error,
    refresh,
  };
}

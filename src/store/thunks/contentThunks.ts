import { NOT_MODIFIED_ERROR } from '../../api/apiError';
import { requestContent } from '../../api/requestContent';
import { listCountriesToEvict } from '../../utils/contentEviction';
import type {
  ContentId,
  ContentResource,
  CountryContent,
} from '../../utils/countryContent';
import {
  getContentKey,
  readContent,
  removeCountryContent,
  writeContent,
} from '../contentStorage';
import { selectContentEntry } from '../selectors/contentSelectors';
import { selectPinnedCountryCodes } from '../selectors/countrySelectors';
import {
  contentReadFailed,
  contentStored,
  selectContentIndex,
  selectIndexEntry,
} from '../slices/contentIndexSlice';
import {
  contentLoaded,
  contentRefreshSettled,
  contentRefreshStarted,
  countryEvicted,
  type ContentCopy,
} from '../slices/contentSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { serializeThunk } from './serializeThunk';

/** Resolves to the cached content, or undefined. Reads the storage at most once and sends no request. */
export function loadCountryContent<Resource extends ContentResource>(
  countryCode: string,
  resource: Resource,
): AppThunk<Promise<CountryContent[Resource] | undefined>> {
  return async (dispatch, getState, { services }) => {
    const id = { countryCode, resource };
    const getCopy = (): ContentCopy<CountryContent[Resource]> | undefined =>
      selectContentEntry(getState(), countryCode, resource)?.copy;
    const indexEntry = selectIndexEntry(getState(), id);
    if (indexEntry && !getCopy()) {
      const data = await readContent(services.storage, id);
      // A download, an eviction or a sign-out during the read makes its result obsolete.
      if (!getCopy() && selectIndexEntry(getState(), id) === indexEntry) {
        const { etag, fetchedAt } = indexEntry;
        dispatch(
          data === undefined
            ? contentReadFailed(id)
            : contentLoaded({ id, copy: { data, etag, fetchedAt } }),
        );
      }
    }
    return getCopy()?.data;
  };
}

function evictCountries(retainedCountryCode: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const countryCodes = listCountriesToEvict(selectContentIndex(getState()), [
      retainedCountryCode,
      ...selectPinnedCountryCodes(getState(), Date.now()),
    ]);
    countryCodes.forEach(code => dispatch(countryEvicted(code)));
    await Promise.allSettled(
      countryCodes.map(code => removeCountryContent(services.storage, code)),
    );
  };
}

/** The index changes only after a successful write, so "Available offline" never precedes it. */
function storeCopy(
  id: ContentId,
  { data, etag, fetchedAt }: ContentCopy,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    const indexEntry = selectIndexEntry(getState(), id);
    const isAlreadyStored = etag !== undefined && indexEntry?.etag === etag;
    const characterCount = isAlreadyStored
      ? indexEntry.characterCount
      : await writeContent(services.storage, id, data);
    if (selectUserId(getState()) !== userId) {
      await removeCountryContent(services.storage, id.countryCode);
    } else if (characterCount !== null) {
      dispatch(
        contentStored({ id, entry: { etag, fetchedAt, characterCount } }),
      );
      await dispatch(evictCountries(id.countryCode));
    }
  };
}

function revalidateContent(id: ContentId): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { countryCode, resource } = id;
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    dispatch(contentRefreshStarted(id));
    // The ETag is sent only if its cached copy is readable.
    await dispatch(loadCountryContent(countryCode, resource));
    const cachedCopy = selectContentEntry(
      getState(),
      countryCode,
      resource,
    )?.copy;
    const { data: response, error } = await dispatch(
      requestContent(id, cachedCopy?.etag),
    );
    if (selectUserId(getState()) !== userId) {
      return;
    }
    const currentContent =
      error?.code === NOT_MODIFIED_ERROR.code ? cachedCopy : response;
    if (!currentContent) {
      dispatch(contentRefreshSettled({ id, error }));
      return;
    }
    const copy = { ...currentContent, fetchedAt: Date.now() };
    dispatch(contentLoaded({ id, copy }));
    await dispatch(storeCopy(id, copy));
    dispatch(contentRefreshSettled({ id }));
  };
}

const serializedRefreshes = new Map<string, () => AppThunk<Promise<void>>>();

/** Loads the cached content, then revalidates it with its ETag. A failure keeps the cached copy. */
export function refreshCountryContent(
  countryCode: string,
  resource: ContentResource,
): AppThunk<Promise<void>> {
  const id = { countryCode, resource };
  const key = getContentKey(id);
  const createRefresh =
    serializedRefreshes.get(key) ?? serializeThunk(revalidateContent(id));
  serializedRefreshes.set(key, createRefresh);
  return createRefresh();
}

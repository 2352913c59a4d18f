import { NOT_MODIFIED_ERROR } from '../../api/apiError';
import { callApi } from '../../api/callApi';
import { CONTENT_RESOURCES, type ContentId } from '../../utils/countryContent';
import { DAY_MS, MINUTE_MS } from '../../utils/time';
import {
  selectCurrentCountry,
  selectPinnedCountryCodes,
} from '../selectors/countrySelectors';
import {
  contentOutdated,
  selectContentIndex,
  selectIndexEntry,
} from '../slices/contentIndexSlice';
import {
  countriesConfirmed,
  countriesReceived,
  countriesRefreshFailed,
  selectCountrySummary,
} from '../slices/countriesSlice';
import type { AppThunk, RootState } from '../types';
import { refreshCountryContent } from './contentThunks';
import { serializeThunk } from './serializeThunk';

const MAX_CONTENT_AGE_MS = DAY_MS;
/** Shorter than the sync interval: a new area around the traveller must not wait for a day. */
const MAX_CURRENT_AREAS_AGE_MS = 10 * MINUTE_MS;

function selectNeedsDownload(
  state: RootState,
  id: ContentId,
  now: number,
): boolean {
  const entry = selectIndexEntry(state, id);
  const isCurrentAreas =
    id.resource === 'areas' &&
    id.countryCode === selectCurrentCountry(state, now)?.countryCode;
  const maxAgeMs = isCurrentAreas
    ? MAX_CURRENT_AREAS_AGE_MS
    : MAX_CONTENT_AGE_MS;
  // The age is negative after the phone's clock was set back.
  return !entry || Math.abs(now - entry.fetchedAt) > maxAgeMs;
}

/** Downloads what is missing or stale, one country at a time so that an alert finds a free connection. */
export const downloadPinnedCountries = serializeThunk(
  async (dispatch, getState) => {
    for (const countryCode of selectPinnedCountryCodes(
      getState(),
      Date.now(),
    )) {
      const resources = CONTENT_RESOURCES.filter(resource =>
        selectNeedsDownload(getState(), { countryCode, resource }, Date.now()),
      );
      await Promise.all(
        resources.map(resource =>
          dispatch(refreshCountryContent(countryCode, resource)),
        ),
      );
    }
  },
);

/** Refreshes every country's level and emergency numbers. A new level outdates the assessment. */
function refreshCountries(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data, error } = await dispatch(
      callApi('listCountries', { 'If-None-Match': getState().countries.etag }),
    );
    if (!data && error?.code !== NOT_MODIFIED_ERROR.code) {
      dispatch(countriesRefreshFailed());
      return;
    }
    for (const { countryCode, level } of data?.items ?? []) {
      const id = { countryCode, resource: 'risk' } as const;
      if (
        selectIndexEntry(getState(), id) &&
        selectCountrySummary(getState(), countryCode)?.level !== level
      ) {
        dispatch(contentOutdated(id));
      }
    }
    if (data) {
      dispatch(countriesReceived(data));
    }
    dispatch(countriesConfirmed(Date.now()));
  };
}

function refreshOutdatedAssessments(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      Object.entries(selectContentIndex(getState()))
        .filter(([, entries]) => entries?.risk?.isOutdated)
        .map(([countryCode]) =>
          dispatch(refreshCountryContent(countryCode, 'risk')),
        ),
    );
  };
}

export function refreshDestinations(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(refreshCountries());
    await dispatch(refreshOutdatedAssessments());
    await dispatch(downloadPinnedCountries());
  };
}

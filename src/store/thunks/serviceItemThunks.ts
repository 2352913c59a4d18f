import { NOT_MODIFIED_ERROR } from '../../api/apiError';
import { callApi } from '../../api/callApi';
import {
  serviceItemsReceived,
  serviceItemsRevalidated,
} from '../slices/serviceItemsSlice';
import type { AppThunk } from '../types';
import { openLink } from './handOffThunks';

const WEB_URL_PATTERN = /^https?:\/\//i;

export function refreshServiceItems(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { etag } = getState().serviceItems;
    const { data, error } = await dispatch(
      callApi('listServices', { 'If-None-Match': etag }),
    );
    if (data) {
      dispatch(serviceItemsReceived({ ...data, fetchedAt: Date.now() }));
    } else if (error?.code === NOT_MODIFIED_ERROR.code) {
      dispatch(serviceItemsRevalidated(Date.now()));
    }
  };
}

/** A console can write rows without the API's validation, so the scheme is checked here too. */
export function openServiceLink(url: string): AppThunk<Promise<void>> {
  return openLink(url, { isAllowed: WEB_URL_PATTERN.test(url) });
}

import { callApi } from '../../api/callApi';
import { countriesReceived } from '../slices/countriesSlice';
import type { AppThunk } from '../types';

export function refreshDestinations(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { etag } = getState().countries;
    const { data } = await dispatch(
      callApi('listCountries', { 'If-None-Match': etag }),
    );
    if (data?.items) {
      dispatch(countriesReceived(data));
    }
  };
}

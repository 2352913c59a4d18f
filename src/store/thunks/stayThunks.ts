import { callApi } from '../../api/callApi';
import { staysReceived } from '../slices/staysSlice';
import type { AppThunk } from '../types';

export function refreshStays(): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data } = await dispatch(callApi('listStays', undefined));
    if (data?.items) {
      dispatch(staysReceived(data.items));
    }
  };
}

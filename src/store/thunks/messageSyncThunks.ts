import { callApi } from '../../api/callApi';
import { messagesReceived } from '../slices/messagesSlice';
import type { AppThunk } from '../types';
import { refreshAlerts } from './alertDeliveryThunks';

function fetchMissedMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      callApi('listMessages', { since: getState().messages.cursor }),
    );
    if (data?.items) {
      dispatch(messagesReceived(data));
    }
    if (data?.hasMore) {
      await dispatch(fetchMissedMessages());
    }
  };
}

/** Fetches the messages and alert states that the socket did not deliver. */
export function fetchMissedEvents(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(refreshAlerts()),
      dispatch(fetchMissedMessages()),
    ]);
  };
}

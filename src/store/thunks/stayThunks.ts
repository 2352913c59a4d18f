import { callApi } from '../../api/callApi';
import type { StayWrite } from '../../api/generatedApi';
import { selectStayWrites } from '../selectors/staySelectors';
import { selectUserId } from '../slices/sessionSlice';
import {
  selectDeliveredStayWriteCount,
  staysReceived,
  staysRefreshFailed,
} from '../slices/staysSlice';
import { writeDiscarded } from '../slices/writeQueueSlice';
import type { AppThunk } from '../types';
import { serializeThunk } from './serializeThunk';
import { enqueueWrite, flushWriteQueue } from './writeQueueThunks';

function fetchStays(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const writeCount = selectDeliveredStayWriteCount(getState());
    const { data, error } = await dispatch(callApi('listStays', undefined));
    if (selectUserId(getState()) !== userId) {
      return;
    }
    if (error) {
      dispatch(staysRefreshFailed(error));
    } else if (selectDeliveredStayWriteCount(getState()) !== writeCount) {
      // The server may have read the list before it stored that write.
      await dispatch(fetchStays());
    } else {
      dispatch(staysReceived({ items: data.items, fetchedAt: Date.now() }));
    }
  };
}

export const refreshStays = serializeThunk(fetchStays());

export function syncStays(): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all([dispatch(flushWriteQueue()), dispatch(refreshStays())]);
}

/** Returns the stay to the state that the server last confirmed. */
export function discardStayWrites(stayId: string): AppThunk {
  return (dispatch, getState) =>
    selectStayWrites(getState())
      .filter(write => write.argument.id === stayId)
      .forEach(write => dispatch(writeDiscarded(write.id)));
}

/** A write holds the whole stay, so it supersedes the stay's earlier pending or rejected writes. */
export function saveStay(stayId: string, stayWrite: StayWrite): AppThunk {
  return dispatch => {
    dispatch(discardStayWrites(stayId));
    dispatch(enqueueWrite('saveStay', { id: stayId, stayWrite }));
  };
}

/** Also sent for an unconfirmed stay, because the server may have stored it without answering. */
export function deleteStay(stayId: string): AppThunk {
  return dispatch => {
    dispatch(discardStayWrites(stayId));
    dispatch(enqueueWrite('deleteStay', { id: stayId }));
  };
}

import { nanoid } from '@reduxjs/toolkit';
import { isPermanentError } from '../../api/apiError';
import {
  callApi,
  type EndpointArgument,
  type EndpointName,
} from '../../api/callApi';
import { selectNextWrite } from '../selectors/writeQueueSelectors';
import { toastShown } from '../slices/feedbackSlice';
import { selectUserId } from '../slices/sessionSlice';
import {
  writeDelivered,
  writeQueued,
  writeRejected,
} from '../slices/writeQueueSlice';
import type { AppThunk } from '../types';
import { serializeThunk } from './serializeThunk';

/** Sends the queued writes in order, until none is left or the API does not answer. */
export const flushWriteQueue = serializeThunk(
  async (dispatch, getState, { i18n }) => {
    for (
      let write = selectNextWrite(getState());
      write;
      write = selectNextWrite(getState())
    ) {
      const { data, error } = await dispatch(
        callApi(write.endpoint, write.argument),
      );
      if (!error) {
        dispatch(writeDelivered({ write, response: data }));
      } else if (isPermanentError(error) || error.code === 'internal_error') {
        // An outage answers 503. A 500 may recur for this write and would block those behind it.
        dispatch(writeRejected({ id: write.id, rejection: error }));
        dispatch(toastShown(i18n.t('common.writeRejected')));
      } else {
        return;
      }
    }
  },
);

export function enqueueWrite<Name extends EndpointName>(
  endpoint: Name,
  argument: EndpointArgument<Name>,
): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId !== null) {
      dispatch(
        writeQueued({
          id: nanoid(),
          userId,
          queuedAt: Date.now(),
          endpoint,
          argument,
          rejection: null,
        }),
      );
      dispatch(flushWriteQueue());
    }
  };
}

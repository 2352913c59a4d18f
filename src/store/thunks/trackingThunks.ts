import { v4 as createUuid } from 'uuid';
import { callApi } from '../../api/callApi';
import type { Position } from '../../services/LocationService';
import { formatIsoTime } from '../../utils/time';
import { selectHasPendingAlertRequest } from '../selectors/alertSelectors';
import { selectTrackingReason } from '../selectors/trackingSelectors';
import {
  optInChanged,
  pointRecorded,
  pointsUploaded,
} from '../slices/trackingSlice';
import type { AppThunk } from '../types';
import { enqueueWrite } from './writeQueueThunks';

const MAX_BATCH_POINT_COUNT = 500;

export function setTrackingOptIn(trackingEnabled: boolean): AppThunk {
  return dispatch => {
    dispatch(
      enqueueWrite('updateAccount', { userUpdate: { trackingEnabled } }),
    );
    dispatch(optInChanged(trackingEnabled));
  };
}

export function syncTracking(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const points = getState().tracking.pendingPoints.slice(
      0,
      MAX_BATCH_POINT_COUNT,
    );
    // The server accepts emergency points only once it has their alert.
    if (points.length === 0 || selectHasPendingAlertRequest(getState())) {
      return;
    }
    const locationBatch = { points, sentAt: formatIsoTime(Date.now()) };
    const { data } = await dispatch(
      callApi('uploadLocations', { locationBatch }),
    );
    if (data) {
      dispatch(pointsUploaded(points));
    }
  };
}

export function recordPoint(position: Position): AppThunk {
  return (dispatch, getState) => {
    const reason = selectTrackingReason(getState());
    if (reason) {
      const recordedAt = formatIsoTime(position.recordedAt);
      dispatch(
        pointRecorded({ ...position, id: createUuid(), reason, recordedAt }),
      );
      dispatch(syncTracking());
    }
  };
}

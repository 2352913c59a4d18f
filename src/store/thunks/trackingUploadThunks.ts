import { callApi } from '../../api/callApi';
import type { LocationBatch } from '../../api/generatedApi';
import { findCountryCode } from '../../utils/countryLookup';
import { formatIsoTime } from '../../utils/time';
import type { TrackedPoint } from '../../utils/trackingRules';
import { selectHasUndeliveredAlert } from '../selectors/alertSelectors';
import { selectHasPendingUpload } from '../selectors/trackingSelectors';
import { selectUserId } from '../slices/sessionSlice';
import {
  changesUploaded,
  clockRead,
  pointsUploaded,
  uploadFailed,
} from '../slices/trackingSlice';
import type { AppThunk } from '../types';
import { serializeThunk } from './serializeThunk';

/** About 35 KB of points, which a slow link can send within the request timeout. */
const MAX_BATCH_SIZE = 200;

function buildPointRequest(
  point: TrackedPoint,
): LocationBatch['points'][number] {
  return {
    ...point,
    recordedAt: formatIsoTime(point.recordedAt),
    countryCode: findCountryCode(point),
  };
}

/** Returns whether the server confirmed the batch. */
function uploadChangeBatch(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const changes = getState()
      .tracking.pendingChanges.slice(0, MAX_BATCH_SIZE)
      .map(change => ({
        ...change,
        changedAt: formatIsoTime(change.changedAt),
      }));
    const trackingChangeBatch = { changes, sentAt: formatIsoTime(Date.now()) };
    const { error } = await dispatch(
      callApi('uploadTrackingChanges', { trackingChangeBatch }),
    );
    if (!error) {
      dispatch(
        changesUploaded({
          ids: changes.map(change => change.id),
          now: Date.now(),
        }),
      );
    }
    return !error;
  };
}

/** Returns whether the server confirmed the batch. A point that it rejects is not sent again. */
function uploadPointBatch(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // The server accepts emergency points only once it has their alert.
    if (selectHasUndeliveredAlert(getState())) {
      return false;
    }
    const points = getState().tracking.pendingPoints.slice(0, MAX_BATCH_SIZE);
    const locationBatch = {
      points: points.map(buildPointRequest),
      sentAt: formatIsoTime(Date.now()),
    };
    const { data } = await dispatch(
      callApi('uploadLocations', { locationBatch }),
    );
    if (!data) {
      return false;
    }
    const rejectedIndexes = new Set(data.rejections.map(({ index }) => index));
    const newestAccepted = points.find(
      (_point, index) => !rejectedIndexes.has(index),
    );
    dispatch(
      pointsUploaded({
        ids: points.map(point => point.id),
        sharedAt: newestAccepted?.recordedAt,
      }),
    );
    return true;
  };
}

/** Sends switch changes and then points, until none is left or the API does not answer. */
export const uploadTracking = serializeThunk(async (dispatch, getState) => {
  dispatch(clockRead(Date.now()));
  while (
    selectUserId(getState()) !== null &&
    selectHasPendingUpload(getState())
  ) {
    const hasPendingChange = getState().tracking.pendingChanges.length > 0;
    const isConfirmed = await dispatch(
      hasPendingChange ? uploadChangeBatch() : uploadPointBatch(),
    );
    if (!isConfirmed) {
      dispatch(uploadFailed());
      return;
    }
  }
});

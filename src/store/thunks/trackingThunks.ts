import { v4 as createUuid } from 'uuid';
import type { ApiError } from '../../api/apiError';
import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import { callApi } from '../../api/callApi';
import type { LocationReason } from '../../api/generatedApi';
import type { Position } from '../../services/LocationService';
import { waitWithTimeout } from '../../utils/promises';
import { MINUTE_MS } from '../../utils/time';
import {
  isFixStale,
  isPointDue,
  POINT_DISTANCE_METERS,
  POINT_INTERVALS_MS,
} from '../../utils/trackingRules';
import { selectTrackingReason } from '../selectors/trackingSelectors';
import { selectIsForeground, selectPermission } from '../slices/deviceSlice';
import { trackerFailureChanged } from '../slices/positionSlice';
import {
  clockRead,
  historyDeleted,
  optInChanged,
  pointRecorded,
  serverOptInReceived,
} from '../slices/trackingSlice';
import type { AppThunk, RootState } from '../types';
import { deliverAlerts } from './alertDeliveryThunks';
import { requestPermission } from './permissionThunks';
import { receivePosition, refreshPosition } from './positionThunks';
import { uploadTracking } from './trackingUploadThunks';

const BACKGROUND_FIX_TIMEOUT_MS = 10_000;

/** Takes effect on the phone at once, with or without a connection. */
export function setTrackingOptIn(isEnabled: boolean): AppThunk {
  return dispatch => {
    const changedAt = Date.now();
    dispatch(clockRead(changedAt));
    dispatch(optInChanged({ id: createUuid(), isEnabled, changedAt }));
    dispatch(uploadTracking());
  };
}

/** Switches tracking on and prompts for the permissions that are missing. */
export function enableTracking(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(setTrackingOptIn(true));
    if ((await dispatch(requestPermission('location'))) === 'granted') {
      await dispatch(requestPermission('backgroundLocation'));
    }
  };
}

/** Adopts a change from the traveller's other phone, unless the response can predate one of ours. */
export function receiveServerOptIn(isEnabled: boolean): AppThunk {
  return (dispatch, getState) => {
    const { pendingChanges, changesUploadedAt } = getState().tracking;
    if (
      pendingChanges.length === 0 &&
      Math.abs(Date.now() - changesUploadedAt) > REQUEST_TIMEOUT_MS
    ) {
      dispatch(serverOptInReceived(isEnabled));
    }
  };
}

/** A permission that has not been checked yet, as at a start in the background, counts as granted. */
function selectHasBackgroundPermission(state: RootState): boolean {
  return (
    (selectPermission(state, 'backgroundLocation') ?? 'granted') === 'granted'
  );
}

/** Starts the background tracker for `reason`, or stops it if `reason` is null. */
export function configureTracker(
  reason: LocationReason | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { location }, i18n }) => {
    const hasBackgroundPermission = selectHasBackgroundPermission(getState());
    const notice = hasBackgroundPermission
      ? {
          title: i18n.t('tracking.status.sharing'),
          body: i18n.t('tracking.backgroundNotice'),
        }
      : i18n.t('emergency.backgroundNotice', { returnObjects: true });
    const [{ status }] = await Promise.allSettled([
      reason
        ? location.startTracking({
            intervalSeconds: POINT_INTERVALS_MS[reason] / 1000,
            distanceMeters: POINT_DISTANCE_METERS,
            isContinuous: reason === 'emergency',
            hasBackgroundPermission,
            notice,
          })
        : location.stopTracking(),
    ]);
    dispatch(trackerFailureChanged(reason !== null && status === 'rejected'));
  };
}

/** Records `position` if a point is due. `intervalMs` replaces the interval of the tracking reason. */
export function recordPoint(position: Position, intervalMs?: number): AppThunk {
  return (dispatch, getState) => {
    const reason = selectTrackingReason(getState());
    const now = Date.now();
    if (!reason || isFixStale(position, now)) {
      return;
    }
    dispatch(clockRead(now));
    const point = { ...position, id: createUuid(), reason };
    if (
      isPointDue(
        point,
        getState().tracking.lastPoint,
        intervalMs ?? POINT_INTERVALS_MS[reason],
      )
    ) {
      dispatch(pointRecorded(point));
      dispatch(uploadTracking());
    }
  };
}

export function receiveTrackedPosition(
  position: Position,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectHasBackgroundPermission(getState())) {
      // The tracker then runs only for the retries of an alert, and its fixes are discarded.
      await dispatch(deliverAlerts());
    } else if (dispatch(receivePosition(position))) {
      // The tracker has its own interval. Skipping one of its fixes would double the gap.
      dispatch(recordPoint(position, MINUTE_MS));
      await dispatch(uploadTracking());
    }
  };
}

export function syncTracking(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    // On iOS, a background refresh is the only time at which a stationary phone can take a fix.
    if (
      selectTrackingReason(state) &&
      !selectIsForeground(state) &&
      selectPermission(state, 'backgroundLocation') === 'granted'
    ) {
      await waitWithTimeout(
        dispatch(refreshPosition()),
        BACKGROUND_FIX_TIMEOUT_MS,
      );
    }
    await dispatch(uploadTracking());
  };
}

/** Resolves to the error if the server did not confirm the deletion. */
export function deleteTrackingHistory(): AppThunk<
  Promise<ApiError | undefined>
> {
  return async dispatch => {
    const { error } = await dispatch(callApi('deleteLocations', undefined));
    if (!error) {
      dispatch(historyDeleted());
    }
    return error;
  };
}

/**
 * A start or an extension counts only once the server confirms it, so neither is queued. A check-in
 * is retried outside the write queue, where it could wait behind a slow write.
 */
import { v4 as createUuid } from 'uuid';
import type { ApiError } from '../../api/apiError';
import { callApi } from '../../api/callApi';
import type { CheckInTimerRead } from '../../api/generatedApi';
import type { ApiResult } from '../../api/parseResponse';
import { createLocalTimer, type LocalTimer } from '../../utils/checkInTimer';
import { formatIsoTime } from '../../utils/time';
import {
  checkInAttemptFailed,
  checkInRequested,
  selectCheckInTimer,
  selectHasPendingCheckIn,
  timerInvalidated,
  timerReceived,
} from '../slices/checkInSlice';
import { toastShown } from '../slices/feedbackSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { serializeThunk } from './serializeThunk';

/** Resolves to null once the server has confirmed the change. */
type TimerChange = AppThunk<Promise<ApiError | null>>;

export const refreshCheckInTimer = serializeThunk(
  async (dispatch, getState) => {
    const timerAtRequest = selectCheckInTimer(getState());
    const requestedAt = Date.now();
    const { data } = await dispatch(callApi('listCheckInTimers', undefined));
    // A change that happened during the request is newer than this response.
    if (data && selectCheckInTimer(getState()) === timerAtRequest) {
      const [server] = data.items;
      dispatch(
        timerReceived(server ? createLocalTimer(server, requestedAt) : null),
      );
    }
  },
);

function sendTimerChange(
  request: AppThunk<Promise<ApiResult<CheckInTimerRead>>>,
): TimerChange {
  return async (dispatch, getState) => {
    const idAtRequest = selectCheckInTimer(getState())?.server.id;
    const requestedAt = Date.now();
    const { data, error } = await dispatch(request);
    // A slow response must not restore a timer that a check-in has ended meanwhile.
    const isCurrent = selectCheckInTimer(getState())?.server.id === idAtRequest;
    if (data && isCurrent) {
      dispatch(timerReceived(createLocalTimer(data, requestedAt)));
    } else if (selectUserId(getState()) !== null) {
      dispatch(timerInvalidated());
    }
    return error ?? null;
  };
}

/** `dueAt` is a device time. */
export function startCheckInTimer(dueAt: number, note: string): TimerChange {
  return sendTimerChange(
    callApi('startCheckInTimer', {
      checkInTimerCreate: {
        id: createUuid(),
        dueAt: formatIsoTime(dueAt),
        sentAt: formatIsoTime(Date.now()),
        note,
      },
    }),
  );
}

export function extendCheckInTimer(
  { server }: LocalTimer,
  extensionMs: number,
): TimerChange {
  const dueAt = formatIsoTime(Date.parse(server.dueAt) + extensionMs);
  return sendTimerChange(
    callApi('extendCheckInTimer', {
      id: server.id,
      checkInTimerExtension: { dueAt },
    }),
  );
}

/** Attempts may overlap, because the server records a check-in once. */
export function deliverCheckIn(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { i18n, services }) => {
    const id = selectCheckInTimer(getState())?.server.id;
    if (!id || !selectHasPendingCheckIn(getState())) {
      return;
    }
    const { data, error } = await dispatch(callApi('recordCheckIn', { id }));
    if (selectCheckInTimer(getState())?.server.id !== id) {
      return;
    }
    if (data) {
      const result = data.state === 'missed' ? 'late' : 'onTime';
      dispatch(timerReceived(null));
      dispatch(toastShown(i18n.t(`extras.checkIn.delivered.${result}`)));
      services.haptics.playPattern('success');
    } else if (error?.code === 'not_found') {
      dispatch(timerReceived(null));
    } else {
      dispatch(checkInAttemptFailed());
    }
  };
}

export function submitCheckIn(): AppThunk {
  return dispatch => {
    dispatch(checkInRequested());
    dispatch(deliverCheckIn());
  };
}

/** Runs without the feature flag too, because a timer outlives it. */
export function syncCheckInTimer(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deliverCheckIn());
    await dispatch(refreshCheckInTimer());
  };
}

/** Sends alerts. Attempts may overlap, because the server stores each alert id once. */
import { callApi } from '../../api/callApi';
import type { AlertRead } from '../../api/generatedApi';
import type { ApiResult } from '../../api/parseResponse';
import {
  buildAlertRequest,
  getPendingRequestType,
  type AlertRequestType,
  type LocalAlert,
} from '../../utils/localAlert';
import { formatIsoTime } from '../../utils/time';
import { selectAlertById, selectOwnAlerts } from '../selectors/alertSelectors';
import {
  alertChanged,
  serverAlertLost,
  serverAlertReceived,
} from '../slices/alertsSlice';
import { selectLastKnownPosition } from '../slices/positionSlice';
import type { AppThunk, RootState } from '../types';

type AlertRequest = AppThunk<Promise<ApiResult<AlertRead>>>;

export function receiveServerAlert(server: AlertRead): AppThunk {
  return dispatch => {
    dispatch(serverAlertReceived({ server, now: Date.now() }));
  };
}

export function refreshAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // An alert that is delivered during the request can be absent from the response.
    const deliveredAlerts = selectOwnAlerts(getState()).filter(
      alert => alert.deliveredAt !== null,
    );
    const { data } = await dispatch(callApi('listAlerts', {}));
    if (!data) {
      return;
    }
    const oldestFirst = [...data.items].reverse();
    oldestFirst.forEach(server => dispatch(receiveServerAlert(server)));
    if (data.nextCursor === null) {
      deliveredAlerts
        .filter(({ id }) => !data.items.some(server => server.id === id))
        .forEach(({ id }) => dispatch(serverAlertLost(id)));
    }
  };
}

/** If the server refuses an optional field, the alert is sent again with none of them. */
function sendRaiseRequest(alert: LocalAlert): AlertRequest {
  return async dispatch => {
    const alertCreate = buildAlertRequest(alert, Date.now());
    const result = await dispatch(callApi('raiseAlert', { alertCreate }));
    if (result.error?.code !== 'validation_error') {
      return result;
    }
    const { id, createdAt, cancelledAt } = alertCreate;
    return dispatch(
      callApi('raiseAlert', { alertCreate: { id, createdAt, cancelledAt } }),
    );
  };
}

function sendAlertRequest(
  alert: LocalAlert,
  type: Exclude<AlertRequestType, 'refresh'>,
): AlertRequest {
  const { id } = alert;
  switch (type) {
    case 'raise':
      return sendRaiseRequest(alert);
    case 'reportSafe':
      return callApi('reportSafe', { id });
    case 'cancel': {
      const cancelledAt = formatIsoTime(alert.cancelledAt ?? alert.createdAt);
      return callApi('cancelAlert', { id, alertCancel: { cancelledAt } });
    }
  }
}

function selectPendingRequestType(
  state: RootState,
  id: string,
): AlertRequestType | null {
  const alert = selectAlertById(state, id);
  return alert ? getPendingRequestType(alert) : null;
}

/** Counts the attempt, and gives a queued alert the newest fix unless it is cancelled. */
function startAttempt(alert: LocalAlert): AppThunk<LocalAlert> {
  return (dispatch, getState) => {
    const isQueued = alert.deliveredAt === null && alert.cancelledAt === null;
    const newestFix = isQueued ? selectLastKnownPosition(getState()) : null;
    const changes = {
      position: newestFix ?? alert.position,
      attemptCount: alert.attemptCount + 1,
      lastAttemptAt: Date.now(),
    };
    dispatch(alertChanged({ id: alert.id, ...changes }));
    return { ...alert, ...changes };
  };
}

function applyResult(
  id: string,
  { data, error }: ApiResult<AlertRead>,
): AppThunk {
  return dispatch => {
    if (data?.id === id) {
      dispatch(receiveServerAlert(data));
    } else if (error?.code === 'duplicate_alert') {
      dispatch(alertChanged({ id, deliveredAt: Date.now() }));
    } else if (error?.code === 'not_found') {
      dispatch(serverAlertLost(id));
    } else if (error?.code === 'cancel_window_expired') {
      // A retry cannot succeed, and a safe report also tells the officers that no help is needed.
      dispatch(alertChanged({ id, cancelledAt: null, isSafeReported: true }));
    }
  };
}

/** Sends the pending request of alert `id` and, once it is answered, the next queued one. */
function deliverAlert(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const alert = selectAlertById(getState(), id);
    const type = selectPendingRequestType(getState(), id);
    if (!alert || !type) {
      return;
    }
    if (type === 'refresh') {
      return dispatch(refreshAlerts());
    }

    const request = sendAlertRequest(dispatch(startAttempt(alert)), type);
    dispatch(applyResult(id, await dispatch(request)));

    const nextType = selectPendingRequestType(getState(), id);
    if (nextType === type) {
      dispatch(alertChanged({ id, hasFailedAttempt: true }));
      return;
    }
    dispatch(alertChanged({ id, attemptCount: 0, hasFailedAttempt: false }));
    // A lost alert waits for the retry interval, so that contradictory answers cannot cause a loop.
    if (nextType !== 'raise') {
      await dispatch(deliverAlert(id));
    }
  };
}

/** Every attempt restarts the shared retry interval, so each one covers all pending alerts. */
export function deliverAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      selectOwnAlerts(getState()).map(alert =>
        dispatch(deliverAlert(alert.id)),
      ),
    );
  };
}

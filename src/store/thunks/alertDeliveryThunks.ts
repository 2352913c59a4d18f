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
import { alertChanged, serverAlertReceived } from '../slices/alertsSlice';
import type { AppThunk } from '../types';

type AlertRequest = AppThunk<Promise<ApiResult<AlertRead>>>;

export function receiveServerAlert(server: AlertRead): AppThunk {
  return dispatch => {
    dispatch(serverAlertReceived({ server, now: Date.now() }));
  };
}

export function refreshAlerts(): AppThunk<Promise<void>> {
  return async dispatch => {
    const { data } = await dispatch(callApi('listAlerts', {}));
    const oldestFirst = [...(data?.items ?? [])].reverse();
    oldestFirst.forEach(server => dispatch(receiveServerAlert(server)));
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

/** Sends the pending request of alert `id` and, once it is confirmed, the one behind it. */
export function deliverAlert(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const alert = selectAlertById(getState(), id);
    const type = alert && getPendingRequestType(alert);
    if (!alert || !type) {
      return;
    }
    if (type === 'refresh') {
      return dispatch(refreshAlerts());
    }

    dispatch(
      alertChanged({
        id,
        attemptCount: alert.attemptCount + 1,
        lastAttemptAt: Date.now(),
      }),
    );
    const { data, error } = await dispatch(sendAlertRequest(alert, type));
    if (data?.id === id && data.receivedAt) {
      dispatch(receiveServerAlert(data));
    } else if (error?.code === 'duplicate_alert') {
      dispatch(alertChanged({ id, deliveredAt: Date.now() }));
    } else {
      dispatch(alertChanged({ id, hasFailedAttempt: true }));
      return;
    }

    const confirmedAlert = selectAlertById(getState(), id);
    if (confirmedAlert && getPendingRequestType(confirmedAlert) !== type) {
      await dispatch(deliverAlert(id));
    }
  };
}

export function deliverAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(
      selectOwnAlerts(getState()).map(alert =>
        dispatch(deliverAlert(alert.id)),
      ),
    );
  };
}

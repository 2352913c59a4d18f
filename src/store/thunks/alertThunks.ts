/** The traveller's actions on an alert. Each takes effect on the phone before it is sent. */
import { v4 as createUuid } from 'uuid';
import { createLocalAlert, getCancelSecondsLeft } from '../../utils/localAlert';
import { selectAlertById } from '../selectors/alertSelectors';
import { selectCurrentStay } from '../selectors/staySelectors';
import { alertChanged, alertRaised } from '../slices/alertsSlice';
import { selectLastKnownPosition } from '../slices/positionSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { deliverAlerts } from './alertDeliveryThunks';

/** Returns the new alert's id. It waits for no position fix, permission or storage write. */
export function raiseAlert(note: string | null = null): AppThunk<string> {
  return (dispatch, getState) => {
    const state = getState();
    const userId = selectUserId(state);
    if (userId === null) {
      throw new Error('raiseAlert requires a signed-in user.');
    }
    const createdAt = Date.now();
    const stay = selectCurrentStay(state, createdAt);
    const alert = createLocalAlert({
      id: createUuid(),
      userId,
      createdAt,
      note,
      position: selectLastKnownPosition(state),
      stay: stay ? { city: stay.city, countryCode: stay.countryCode } : null,
    });
    dispatch(alertRaised(alert));
    dispatch(deliverAlerts());
    return alert.id;
  };
}

export function cancelAlert(id: string): AppThunk {
  return (dispatch, getState) => {
    const alert = selectAlertById(getState(), id);
    const now = Date.now();
    if (alert && getCancelSecondsLeft(alert, now) > 0) {
      dispatch(alertChanged({ id, cancelledAt: now }));
      dispatch(deliverAlerts());
    }
  };
}

export function reportSafe(id: string): AppThunk {
  return dispatch => {
    dispatch(alertChanged({ id, isSafeReported: true }));
    dispatch(deliverAlerts());
  };
}

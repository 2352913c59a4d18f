import { createSelector } from '@reduxjs/toolkit';
import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import {
  getPendingRequestType,
  isAlertOpen,
  type LocalAlert,
} from '../../utils/localAlert';
import { selectIsOnline } from '../slices/deviceSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { RootState } from '../types';

/** The signed-in user's alerts. Another user's queued alert is never sent in this session. */
export const selectOwnAlerts = createSelector(
  [(state: RootState) => state.alerts.items, selectUserId],
  (alerts, userId) => alerts.filter(alert => alert.userId === userId),
);

export function selectAlertById(
  state: RootState,
  id: string,
): LocalAlert | undefined {
  return selectOwnAlerts(state).find(alert => alert.id === id);
}

export const selectOpenAlerts = createSelector([selectOwnAlerts], alerts =>
  alerts.filter(isAlertOpen),
);

/** The latest open alert. One that the traveller has cancelled does not hide another. */
export function selectCurrentAlert(state: RootState): LocalAlert | undefined {
  const alerts = selectOpenAlerts(state);
  return (
    alerts.filter(alert => alert.cancelledAt === null).at(-1) ?? alerts.at(-1)
  );
}

export function selectHasOpenAlert(state: RootState): boolean {
  return selectOpenAlerts(state).length > 0;
}

/** Whether `alert` is delivered and still needs a response that the phone cannot receive now. */
export function selectIsConnectionLost(
  state: RootState,
  alert: LocalAlert,
  now: number,
): boolean {
  if (
    alert.deliveredAt === null ||
    alert.cancelledAt !== null ||
    !isAlertOpen(alert)
  ) {
    return false;
  }
  // A failure from before the delivery stays recorded until the next upload has finished.
  const isUploadFailing =
    state.tracking.hasUploadFailed &&
    now - alert.deliveredAt > REQUEST_TIMEOUT_MS;
  return !selectIsOnline(state) || isUploadFailing;
}

export function selectHasUndeliveredAlert(state: RootState): boolean {
  return selectOwnAlerts(state).some(alert => alert.deliveredAt === null);
}

export function selectHasPendingAlertRequest(state: RootState): boolean {
  return selectOwnAlerts(state).some(
    alert => getPendingRequestType(alert) !== null,
  );
}

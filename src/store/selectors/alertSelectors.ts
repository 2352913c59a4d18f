import { createSelector } from '@reduxjs/toolkit';
import {
  getPendingRequestType,
  isAlertOpen,
  type LocalAlert,
} from '../../utils/localAlert';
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

export const selectLatestOpenAlert = createSelector([selectOwnAlerts], alerts =>
  alerts.filter(isAlertOpen).at(-1),
);

export function selectHasOpenAlert(state: RootState): boolean {
  return selectLatestOpenAlert(state) !== undefined;
}

export function selectHasUndeliveredAlert(state: RootState): boolean {
  return selectOwnAlerts(state).some(alert => alert.deliveredAt === null);
}

export function selectHasPendingAlertRequest(state: RootState): boolean {
  return selectOwnAlerts(state).some(
    alert => getPendingRequestType(alert) !== null,
  );
}

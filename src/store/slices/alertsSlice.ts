import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertRead } from '../../api/generatedApi';
import {
  createLocalAlert,
  isAlertOpen,
  isOlderVersion,
  isOpenState,
  type LocalAlert,
} from '../../utils/localAlert';
import { accountErased, sessionEnded } from './sessionSlice';

interface AlertsState {
  /** Oldest first. Open alerts survive a sign-out, and each names its user. */
  items: LocalAlert[];
}

const initialState: AlertsState = { items: [] };

const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertRaised(state, { payload }: PayloadAction<LocalAlert>) {
      state.items = [...state.items.filter(isAlertOpen), payload];
    },
    alertChanged(
      state,
      { payload }: PayloadAction<{ id: string } & Partial<LocalAlert>>,
    ) {
      const alert = state.items.find(item => item.id === payload.id);
      if (alert) {
        Object.assign(alert, payload);
      }
    },
    serverAlertReceived(
      state,
      {
        payload: { server, now },
      }: PayloadAction<{ server: AlertRead; now: number }>,
    ) {
      const alert = state.items.find(item => item.id === server.id);
      if (alert) {
        alert.deliveredAt ??= now;
        if (!alert.server || !isOlderVersion(server, alert.server)) {
          alert.server = server;
        }
      } else if (isOpenState(server.state) && server.userId) {
        // Raised by a missed check-in, or on the traveller's previous phone.
        const { id, userId } = server;
        const createdAt = Date.parse(server.createdAt);
        const deliveredAt = Math.min(now, Date.parse(server.receivedAt));
        state.items.push({
          ...createLocalAlert({ id, userId, createdAt }),
          deliveredAt,
          server,
        });
      }
    },
    /** The server no longer has an open alert that it had confirmed, as after a database restore. */
    serverAlertLost(state, { payload: id }: PayloadAction<string>) {
      const alert = state.items.find(item => item.id === id);
      if (!alert || !isAlertOpen(alert)) {
        return;
      }
      if (alert.server?.kind === 'missed_check_in') {
        // Only the server raises this kind.
        state.items = state.items.filter(item => item.id !== id);
      } else {
        alert.deliveredAt = null;
        alert.server = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, state => {
        state.items = state.items.filter(isAlertOpen);
      })
      .addCase(accountErased, () => initialState),
});

export const alertsReducer = alertsSlice.reducer;
export const {
  alertRaised,
  alertChanged,
  serverAlertReceived,
  serverAlertLost,
} = alertsSlice.actions;

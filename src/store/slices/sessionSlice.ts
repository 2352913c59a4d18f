import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ClientRead, UserRead } from '../../api/generatedApi';

export type SessionEndReason = 'unauthorized' | 'client_inactive';
type FeatureFlag = 'check_in_timer' | 'area_warnings' | 'alert_self_test';

interface Account {
  user: UserRead;
  client: ClientRead;
}

interface SessionState {
  user: UserRead | null;
  /** Outlives an ended session, so that the hotline can still be called. */
  client: ClientRead | null;
  lastEnd: { reason: SessionEndReason; userId: string } | null;
}

const initialState: SessionState = { user: null, client: null, lastEnd: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Account>) => ({
      ...payload,
      lastEnd: null,
    }),
    accountReceived(state, { payload }: PayloadAction<Account>) {
      if (state.user?.id === payload.user.id) {
        Object.assign(state, payload);
      }
    },
    /** The server ended the session. Queued alerts and writes stay, for the same user only. */
    sessionEnded(state, { payload: reason }: PayloadAction<SessionEndReason>) {
      if (state.user) {
        state.lastEnd = { reason, userId: state.user.id };
        state.user = null;
      }
    },
    /** The traveller unregistered. Nothing of theirs stays on the phone. */
    accountErased: () => initialState,
  },
  selectors: {
    selectUser: state => state.user,
    selectUserId: state => state.user?.id ?? null,
    selectClient: state => state.client,
    selectSessionEndReason: state => state.lastEnd?.reason ?? null,
    selectHasFeature: (state, flag: FeatureFlag) =>
      state.user !== null && state.client?.featureFlags.includes(flag) === true,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, accountReceived, sessionEnded, accountErased } =
  sessionSlice.actions;
export const {
  selectUser,
  selectUserId,
  selectClient,
  selectSessionEndReason,
  selectHasFeature,
} = sessionSlice.selectors;

/** Slices that hold a traveller's data reset on this. */
export const isSignOutAction = isAnyOf(sessionEnded, accountErased);

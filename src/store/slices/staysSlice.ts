import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import type { StayRead } from '../../api/generatedApi';
import { isSignOutAction } from './sessionSlice';
import { matchDeliveredWrite } from './writeQueueSlice';

interface StaysState {
  /** What the server has confirmed. `selectStays` applies the queued writes. */
  items: StayRead[];
  fetchedAt: number | null;
  refreshError: ApiError | null;
  /** A list response is stale if this changed while its request was in flight. */
  deliveredWriteCount: number;
}

const initialState: StaysState = {
  items: [],
  fetchedAt: null,
  refreshError: null,
  deliveredWriteCount: 0,
};

const staysSlice = createSlice({
  name: 'stays',
  initialState,
  reducers: {
    staysReceived(
      state,
      { payload }: PayloadAction<{ items: StayRead[]; fetchedAt: number }>,
    ) {
      Object.assign(state, payload);
      state.refreshError = null;
    },
    staysRefreshFailed(state, { payload }: PayloadAction<ApiError>) {
      state.refreshError = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(matchDeliveredWrite('saveStay'), (state, { payload }) => {
        const otherStays = state.items.filter(
          stay => stay.id !== payload.write.argument.id,
        );
        state.items = [...otherStays, payload.response];
        state.deliveredWriteCount += 1;
      })
      .addMatcher(matchDeliveredWrite('deleteStay'), (state, { payload }) => {
        state.items = state.items.filter(
          stay => stay.id !== payload.write.argument.id,
        );
        state.deliveredWriteCount += 1;
      })
      .addMatcher(isSignOutAction, () => initialState),
  selectors: {
    selectConfirmedStays: state => state.items,
    selectStaysFetchedAt: state => state.fetchedAt,
    selectStaysRefreshError: state => state.refreshError,
    selectDeliveredStayWriteCount: state => state.deliveredWriteCount,
  },
});

export const staysReducer = staysSlice.reducer;
export const { staysReceived, staysRefreshFailed } = staysSlice.actions;
export const {
  selectConfirmedStays,
  selectStaysFetchedAt,
  selectStaysRefreshError,
  selectDeliveredStayWriteCount,
} = staysSlice.selectors;

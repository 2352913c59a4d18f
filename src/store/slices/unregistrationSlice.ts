import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { accountErased, sessionStarted } from './sessionSlice';

interface UnregistrationState {
  /** When a DELETE /me was sent whose outcome is unknown. */
  requestedAt: number | null;
}

const initialState: UnregistrationState = { requestedAt: null };

const unregistrationSlice = createSlice({
  name: 'unregistration',
  initialState,
  reducers: {
    unregistrationRequested(state, { payload: now }: PayloadAction<number>) {
      state.requestedAt = now;
    },
    unregistrationFailed: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(accountErased, sessionStarted),
      () => initialState,
    ),
});

export const unregistrationReducer = unregistrationSlice.reducer;
export const { unregistrationRequested, unregistrationFailed } =
  unregistrationSlice.actions;

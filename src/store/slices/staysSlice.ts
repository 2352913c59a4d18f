import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StayRead } from '../../api/generatedApi';
import { isSignOutAction } from './sessionSlice';

interface StaysState {
  items: StayRead[];
}

const initialState: StaysState = { items: [] };

const staysSlice = createSlice({
  name: 'stays',
  initialState,
  reducers: {
    staysReceived(state, { payload }: PayloadAction<StayRead[]>) {
      state.items = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
});

export const staysReducer = staysSlice.reducer;
export const { staysReceived } = staysSlice.actions;

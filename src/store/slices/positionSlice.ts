import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../../services/LocationService';
import { isSignOutAction } from './sessionSlice';

/** The last fix. It leaves the phone only in an alert or while tracking is on. */
interface PositionState {
  lastKnown: Position | null;
}

const initialState: PositionState = { lastKnown: null };

const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionReceived(state, { payload }: PayloadAction<Position>) {
      state.lastKnown = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
  selectors: { selectLastKnownPosition: state => state.lastKnown },
});

export const positionReducer = positionSlice.reducer;
export const { positionReceived } = positionSlice.actions;
export const { selectLastKnownPosition } = positionSlice.selectors;

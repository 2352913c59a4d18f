import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  LocationProviderStatus,
  Position,
} from '../../services/LocationService';
import { POINT_RETENTION_MS } from '../../utils/trackingRules';
import { isSignOutAction } from './sessionSlice';
import { clockRead } from './trackingSlice';

interface PositionState {
  /** The last fix. It leaves the phone only in an alert or while tracking is on. */
  lastKnown: Position | null;
  provider: LocationProviderStatus;
  /** The background tracker refused to start, although it has the permission. */
  hasTrackerFailed: boolean;
}

const initialState: PositionState = {
  lastKnown: null,
  provider: { isEnabled: true, isPrecise: true },
  hasTrackerFailed: false,
};

const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionReceived(state, { payload }: PayloadAction<Position>) {
      state.lastKnown = payload;
    },
    providerStatusReceived(
      state,
      { payload }: PayloadAction<LocationProviderStatus>,
    ) {
      Object.assign(state.provider, payload);
    },
    trackerFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasTrackerFailed = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clockRead, (state, { payload: now }) => {
        if (
          state.lastKnown &&
          now - state.lastKnown.recordedAt > POINT_RETENTION_MS
        ) {
          state.lastKnown = null;
        }
      })
      .addMatcher(isSignOutAction, state => {
        state.lastKnown = null;
      }),
  selectors: { selectLastKnownPosition: state => state.lastKnown },
});

export const positionReducer = positionSlice.reducer;
export const {
  positionReceived,
  providerStatusReceived,
  trackerFailureChanged,
} = positionSlice.actions;
export const { selectLastKnownPosition } = positionSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationPointCreate } from '../../api/generatedApi';
import { isSignOutAction } from './sessionSlice';

interface TrackingState {
  isOptedIn: boolean;
  pendingPoints: LocationPointCreate[];
  lastSharedAt: number | null;
}

const initialState: TrackingState = {
  isOptedIn: false,
  pendingPoints: [],
  lastSharedAt: null,
};

const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    optInChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOptedIn = payload;
    },
    pointRecorded(state, { payload }: PayloadAction<LocationPointCreate>) {
      state.pendingPoints.unshift(payload);
    },
    pointsUploaded(
      state,
      { payload: points }: PayloadAction<LocationPointCreate[]>,
    ) {
      const uploadedIds = new Set(points.map(point => point.id));
      state.pendingPoints = state.pendingPoints.filter(
        point => !uploadedIds.has(point.id),
      );
      state.lastSharedAt = Math.max(
        ...points.map(point => Date.parse(point.recordedAt)),
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
});

export const trackingReducer = trackingSlice.reducer;
export const { optInChanged, pointRecorded, pointsUploaded } =
  trackingSlice.actions;

import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../utils/time';
import {
  POINT_RETENTION_MS,
  type TrackedPoint,
} from '../../utils/trackingRules';
import { accountErased, sessionEnded, sessionStarted } from './sessionSlice';

/** Keeps the storage entry under 1 MB. Beyond it, the oldest points are dropped. */
const MAX_PENDING_POINT_COUNT = 5000;

interface OptInChange {
  id: string;
  isEnabled: boolean;
  changedAt: number;
}

/** Times are milliseconds of the device clock. */
interface TrackingState {
  userId: string | null;
  isOptedIn: boolean;
  hasEverOptedIn: boolean;
  /** Oldest first. */
  pendingChanges: OptInChange[];
  changesUploadedAt: number;
  /** Newest first. */
  pendingPoints: TrackedPoint[];
  lastPoint: TrackedPoint | null;
  lastSharedAt: number | null;
  hasUploadFailed: boolean;
}

const initialState: TrackingState = {
  userId: null,
  isOptedIn: false,
  hasEverOptedIn: false,
  pendingChanges: [],
  changesUploadedAt: 0,
  pendingPoints: [],
  lastPoint: null,
  lastSharedAt: null,
  hasUploadFailed: false,
};

/** After the device clock is set back, this keeps stored times in the past and in their order. */
function shiftFutureTimes(state: TrackingState, now: number): void {
  const latestTime = Math.max(
    state.lastPoint?.recordedAt ?? 0,
    state.pendingPoints[0]?.recordedAt ?? 0,
    state.pendingChanges.at(-1)?.changedAt ?? 0,
    state.lastSharedAt ?? 0,
  );
  if (latestTime <= now) {
    return;
  }
  const shiftMs = latestTime - now + MINUTE_MS;
  for (const point of state.pendingPoints) {
    point.recordedAt -= shiftMs;
  }
  for (const change of state.pendingChanges) {
    change.changedAt -= shiftMs;
  }
  state.lastSharedAt &&= state.lastSharedAt - shiftMs;
  state.lastPoint = null;
}

function deleteExpiredPoints(state: TrackingState, now: number): void {
  const isExpired = (point?: TrackedPoint | null): boolean =>
    point ? now - point.recordedAt > POINT_RETENTION_MS : false;
  while (isExpired(state.pendingPoints.at(-1))) {
    state.pendingPoints.pop();
  }
  if (isExpired(state.lastPoint)) {
    state.lastPoint = null;
  }
}

const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    optInChanged(state, { payload }: PayloadAction<OptInChange>) {
      state.isOptedIn = payload.isEnabled;
      state.hasEverOptedIn ||= payload.isEnabled;
      state.pendingChanges.push(payload);
      state.lastPoint = null;
    },
    changesUploaded(
      state,
      { payload: { ids, now } }: PayloadAction<{ ids: string[]; now: number }>,
    ) {
      state.pendingChanges = state.pendingChanges.filter(
        change => !ids.includes(change.id),
      );
      state.changesUploadedAt = now;
      state.hasUploadFailed = false;
    },
    serverOptInReceived(state, { payload }: PayloadAction<boolean>) {
      state.isOptedIn = payload;
    },
    pointRecorded(state, { payload }: PayloadAction<TrackedPoint>) {
      const earlierPoints = original(state.pendingPoints) ?? [];
      state.pendingPoints = [payload, ...earlierPoints].slice(
        0,
        MAX_PENDING_POINT_COUNT,
      );
      state.lastPoint = payload;
    },
    /** `sharedAt` is the time of the newest point that the server accepted. */
    pointsUploaded(
      state,
      {
        payload: { ids, sharedAt },
      }: PayloadAction<{ ids: string[]; sharedAt?: number }>,
    ) {
      const uploadedIds = new Set(ids);
      state.pendingPoints = (original(state.pendingPoints) ?? []).filter(
        point => !uploadedIds.has(point.id),
      );
      if (sharedAt !== undefined) {
        state.lastSharedAt = Math.max(state.lastSharedAt ?? 0, sharedAt);
      }
      state.hasUploadFailed = false;
    },
    uploadFailed(state) {
      state.hasUploadFailed = true;
    },
    clockRead(state, { payload: now }: PayloadAction<number>) {
      shiftFutureTimes(state, now);
      deleteExpiredPoints(state, now);
    },
    historyDeleted(state) {
      state.pendingPoints = [];
      state.lastPoint = null;
      state.lastSharedAt = null;
    },
  },
  extraReducers: builder =>
    builder
      // Unsent changes survive an ended session, so that signing in cannot undo a switch-off.
      .addCase(sessionEnded, ({ userId, pendingChanges }) => ({
        ...initialState,
        userId,
        pendingChanges,
      }))
      .addCase(sessionStarted, (state, { payload: { user } }) => {
        const pendingChanges =
          state.userId === user.id ? state.pendingChanges : [];
        const isOptedIn =
          pendingChanges.at(-1)?.isEnabled ?? user.trackingOptIn;
        return { ...initialState, userId: user.id, pendingChanges, isOptedIn };
      })
      .addCase(accountErased, () => initialState),
});

export const trackingReducer = trackingSlice.reducer;
export const {
  optInChanged,
  changesUploaded,
  serverOptInReceived,
  pointRecorded,
  pointsUploaded,
  uploadFailed,
  clockRead,
  historyDeleted,
} = trackingSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/PermissionService';
import { MINUTE_MS } from '../../utils/time';

interface DeviceState {
  isStorageLoaded: boolean;
  isOnline: boolean;
  isForeground: boolean;
  isHoldInProgress: boolean;
  /** A permission is absent until its first check has finished. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  unsavedStorageKeys: string[];
  /** The server's time minus the phone's, accurate to a minute. */
  clockOffsetMs: number;
}

const initialState: DeviceState = {
  isStorageLoaded: false,
  isOnline: true,
  isForeground: false,
  isHoldInProgress: false,
  permissions: {},
  unsavedStorageKeys: [],
  clockOffsetMs: 0,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    storageLoaded(state) {
      state.isStorageLoaded = true;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    holdChanged(state, { payload }: PayloadAction<boolean>) {
      state.isHoldInProgress = payload;
    },
    permissionChanged(
      state,
      {
        payload,
      }: PayloadAction<{ name: PermissionName; status: PermissionStatus }>,
    ) {
      state.permissions[payload.name] = payload.status;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      // A smaller difference can be latency.
      if (Math.abs(payload - state.clockOffsetMs) > MINUTE_MS) {
        state.clockOffsetMs = payload;
      }
    },
    unsavedKeysChanged(state, { payload }: PayloadAction<string[]>) {
      state.unsavedStorageKeys = payload;
    },
  },
  selectors: {
    selectIsStorageLoaded: state => state.isStorageLoaded,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectIsHoldInProgress: state => state.isHoldInProgress,
    selectClockOffsetMs: state => state.clockOffsetMs,
    selectPermission: (state, name: PermissionName) => state.permissions[name],
    selectIsSliceUnsaved: (state, sliceName: string) =>
      state.unsavedStorageKeys.includes(`persist:${sliceName}`),
  },
});

export const deviceReducer = deviceSlice.reducer;
export const {
  storageLoaded,
  connectivityChanged,
  foregroundChanged,
  holdChanged,
  permissionChanged,
  clockOffsetMeasured,
  unsavedKeysChanged,
} = deviceSlice.actions;
export const {
  selectIsStorageLoaded,
  selectIsOnline,
  selectIsForeground,
  selectIsHoldInProgress,
  selectClockOffsetMs,
  selectPermission,
  selectIsSliceUnsaved,
} = deviceSlice.selectors;

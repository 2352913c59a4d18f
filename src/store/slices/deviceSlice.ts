import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/PermissionService';

interface DeviceState {
  isStorageLoaded: boolean;
  isOnline: boolean;
  isForeground: boolean;
  isHoldInProgress: boolean;
  /** A permission is absent until its first check has finished. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  unsavedStorageKeys: string[];
}

const initialState: DeviceState = {
  isStorageLoaded: false,
  isOnline: true,
  isForeground: false,
  isHoldInProgress: false,
  permissions: {},
  unsavedStorageKeys: [],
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
    unsavedKeysChanged(state, { payload }: PayloadAction<string[]>) {
      state.unsavedStorageKeys = payload;
    },
  },
  selectors: {
    selectIsStorageLoaded: state => state.isStorageLoaded,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectIsHoldInProgress: state => state.isHoldInProgress,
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
  unsavedKeysChanged,
} = deviceSlice.actions;
export const {
  selectIsStorageLoaded,
  selectIsOnline,
  selectIsForeground,
  selectIsHoldInProgress,
  selectPermission,
  selectIsSliceUnsaved,
} = deviceSlice.selectors;

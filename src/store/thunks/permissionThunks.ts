import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../services/PermissionService';
import { permissionChanged } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

export function refreshPermissions(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await Promise.allSettled(
      PERMISSION_NAMES.map(async name => {
        const status = await services.permissions.checkPermission(name);
        dispatch(permissionChanged({ name, status }));
      }),
    );
  };
}

export function requestPermission(
  name: PermissionName,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.requestPermission(name);
    dispatch(permissionChanged({ name, status }));
    return status;
  };
}

/** For an "Allow" button: prompts where the system still does, else opens the system settings. */
export function requestPermissionOrOpenSettings(
  name: PermissionName,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Android reports `blocked` only in answer to a request.
    const status = await dispatch(requestPermission(name));
    if (status === 'blocked' || status === 'unavailable') {
      await services.permissions.openSystemSettings();
    }
  };
}

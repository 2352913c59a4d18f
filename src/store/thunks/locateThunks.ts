import type { Position } from '../../services/LocationService';
import { waitWithTimeout } from '../../utils/promises';
import { selectPermission } from '../slices/deviceSlice';
import { toastShown } from '../slices/feedbackSlice';
import type { AppThunk } from '../types';
import { requestPermissionOrOpenSettings } from './permissionThunks';
import { refreshPosition } from './positionThunks';

const POSITION_TIMEOUT_MS = 8_000;

/** Resolves to null after the timeout. A later fix is still stored. */
export function refreshPositionWithTimeout(): AppThunk<
  Promise<Position | null>
> {
  return dispatch =>
    waitWithTimeout(dispatch(refreshPosition()), POSITION_TIMEOUT_MS);
}

/** For a locate button: requests the permission if needed, and reports a missing fix in a toast. */
export function locateDevice(): AppThunk<Promise<Position | null>> {
  return async (dispatch, getState, { i18n }) => {
    const isPermitted = (): boolean =>
      selectPermission(getState(), 'location') === 'granted';
    if (!isPermitted()) {
      await dispatch(requestPermissionOrOpenSettings('location'));
    }
    const position = await dispatch(refreshPositionWithTimeout());
    if (!position) {
      dispatch(
        toastShown(
          i18n.t(
            isPermitted() ? 'places.locate.failed' : 'places.locate.denied',
          ),
        ),
      );
    }
    return position;
  };
}

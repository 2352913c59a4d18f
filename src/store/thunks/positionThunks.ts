import type { Position } from '../../services/LocationService';
import { areCoordinatesValid } from '../../utils/coordinates';
import type { LocationProblem } from '../selectors/trackingSelectors';
import { selectPermission } from '../slices/deviceSlice';
import {
  positionReceived,
  providerStatusReceived,
  selectLastKnownPosition,
} from '../slices/positionSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { requestPermissionOrOpenSettings } from './permissionThunks';

/** A `lastKnown` in the future is from before the clock was set back, and so is the older one. */
function isOlderFix(position: Position, lastKnown: Position | null): boolean {
  return (
    lastKnown !== null &&
    position.recordedAt < lastKnown.recordedAt &&
    lastKnown.recordedAt <= Date.now()
  );
}

/** Stores `position` if it is valid and newest and someone is signed in; returns whether it did. */
export function receivePosition(position: Position): AppThunk<boolean> {
  return (dispatch, getState) => {
    // iOS marks an invalid fix with a negative accuracy.
    const isValid = areCoordinatesValid(position) && position.accuracyM >= 0;
    if (
      !isValid ||
      selectUserId(getState()) === null ||
      isOlderFix(position, selectLastKnownPosition(getState()))
    ) {
      return false;
    }
    dispatch(positionReceived(position));
    return true;
  };
}

/** Requests one fix, without ever prompting for permission. It may never settle. */
export function refreshPosition(): AppThunk<Promise<Position | null>> {
  return async (dispatch, getState, { services }) => {
    if (selectPermission(getState(), 'location') !== 'granted') {
      return null;
    }
    const position = await services.location.getCurrentPosition();
    return position && dispatch(receivePosition(position)) ? position : null;
  };
}

export function refreshProviderStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.location
      .getProviderStatus()
      .catch(() => null);
    if (status) {
      dispatch(providerStatusReceived(status));
    }
  };
}

/** Opens the prompt or the system screen in which the traveller can resolve `problem`. */
export function resolveLocationProblem(
  problem: LocationProblem | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services }) => {
    if (problem === 'servicesOff') {
      return services.location.openProviderSettings();
    }
    if (problem === 'noPermission') {
      return dispatch(requestPermissionOrOpenSettings('location'));
    }
    if (selectPermission(getState(), 'backgroundLocation') !== 'granted') {
      return dispatch(requestPermissionOrOpenSettings('backgroundLocation'));
    }
    return services.permissions.openSystemSettings();
  };
}

import type { Position } from '../../services/LocationService';
import { areCoordinatesValid } from '../../utils/coordinates';
import { selectPermission } from '../slices/deviceSlice';
import { positionReceived } from '../slices/positionSlice';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Stores `position` if it is valid and someone is signed in, and returns whether it did. */
export function receivePosition(position: Position): AppThunk<boolean> {
  return (dispatch, getState) => {
    // iOS marks an invalid fix with a negative accuracy.
    const isValid = areCoordinatesValid(position) && position.accuracyM >= 0;
    if (!isValid || selectUserId(getState()) === null) {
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

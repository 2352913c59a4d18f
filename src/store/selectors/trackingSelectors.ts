import type { LocationReason } from '../../api/generatedApi';
import type { RootState } from '../types';
import { selectHasOpenAlert } from './alertSelectors';

/** Why the position is being shared, or null when it is not. */
export function selectTrackingReason(state: RootState): LocationReason | null {
  if (selectHasOpenAlert(state)) {
    return 'emergency';
  }
  return state.tracking.isOptedIn ? 'tracking' : null;
}

/** When the newest position that the server has was recorded. */
export function selectLastSharedAt(state: RootState): number | null {
  return state.tracking.lastSharedAt;
}

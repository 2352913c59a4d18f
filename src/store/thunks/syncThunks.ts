import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { deliverAlerts } from './alertDeliveryThunks';
import { syncCheckInTimer } from './checkInThunks';
import { refreshDestinations } from './destinationThunks';
import { fetchMissedEvents } from './messageSyncThunks';
import { refreshServiceItems } from './serviceItemThunks';
import { refreshSession } from './sessionThunks';
import { refreshStays } from './stayThunks';
import { syncTracking } from './trackingThunks';
import { flushWriteQueue } from './writeQueueThunks';

const SYNC_TASKS: (() => AppThunk<Promise<unknown>>)[] = [
  syncCheckInTimer,
  fetchMissedEvents,
  flushWriteQueue,
  refreshSession,
  refreshDestinations,
  refreshServiceItems,
  refreshStays,
  syncTracking,
];

/** Sends what is queued and refreshes what is cached. */
export function syncWithServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // On a slow link, a pending alert gets the bandwidth first.
    await dispatch(deliverAlerts());
    if (selectUserId(getState()) !== null) {
      await Promise.allSettled(
        SYNC_TASKS.map(createTask => dispatch(createTask())),
      );
    }
  };
}

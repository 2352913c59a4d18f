import { waitWithTimeout } from '../../utils/promises';
import { selectUserId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';
import { deliverAlerts } from './alertDeliveryThunks';
import { deliverCheckIn, syncCheckInTimer } from './checkInThunks';
import { refreshDestinations } from './destinationThunks';
import { fetchMissedEvents } from './messageSyncThunks';
import { refreshServiceItems } from './serviceItemThunks';
import { refreshSession } from './sessionThunks';
import { refreshStays } from './stayThunks';
import { syncTracking } from './trackingThunks';
import { flushWriteQueue } from './writeQueueThunks';

/** The maximum delay of the other requests, which gives a pending alert the whole bandwidth. */
const ALERT_PRIORITY_TIMEOUT_MS = 2_000;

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
    const alertDelivery = dispatch(deliverAlerts());
    await waitWithTimeout(alertDelivery, ALERT_PRIORITY_TIMEOUT_MS);
    if (selectUserId(getState()) !== null) {
      await Promise.allSettled(
        SYNC_TASKS.map(createTask => dispatch(createTask())),
      );
    }
    // A background refresh ends when this promise resolves.
    await alertDelivery;
  };
}

/** Sends what is queued and fetches missed messages, without refreshing any cache. */
export function syncUrgentData(): AppThunk {
  return dispatch => {
    dispatch(deliverAlerts());
    dispatch(deliverCheckIn());
    dispatch(flushWriteQueue());
    dispatch(fetchMissedEvents());
  };
}

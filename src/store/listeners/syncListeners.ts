import { isAnyOf } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../utils/time';
import { selectNextWrite } from '../selectors/writeQueueSelectors';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
} from '../slices/deviceSlice';
import { positionReceived } from '../slices/positionSlice';
import { selectUserId } from '../slices/sessionSlice';
import { writeRetried } from '../slices/writeQueueSlice';
import { syncUrgentData, syncWithServer } from '../thunks/syncThunks';
import { flushWriteQueue } from '../thunks/writeQueueThunks';
import {
  observeAction,
  observeState,
  retryWhilePending,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
const WRITE_RETRY_INTERVAL_MS = 15_000;

export function startSyncListeners({
  store,
  services,
  persistor,
}: ListenerContext): void {
  const { dispatch } = store;

  observeState(store, selectUserId, userId => {
    if (userId !== null) {
      dispatch(syncWithServer());
      return startInterval(() => dispatch(syncWithServer()), SYNC_INTERVAL_MS);
    }
  });
  observeAction(
    store,
    isAnyOf(connectivityChanged, foregroundChanged),
    ({ payload: isRegained }) => isRegained && dispatch(syncWithServer()),
  );
  services.background.onWake(async () => {
    await dispatch(syncWithServer());
    await persistor.flush();
  });
  // A location event can be the only moment at which a suspended app runs.
  observeAction(store, positionReceived.match, () => {
    if (!selectIsForeground(store.getState())) {
      dispatch(syncUrgentData());
    }
  });

  observeAction(store, writeRetried.match, () => dispatch(flushWriteQueue()));
  retryWhilePending(
    store,
    state => selectNextWrite(state) !== undefined,
    flushWriteQueue,
    WRITE_RETRY_INTERVAL_MS,
  );
}

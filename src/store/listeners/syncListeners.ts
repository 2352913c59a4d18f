import { isAnyOf } from '@reduxjs/toolkit';
import { selectNextWrite } from '../selectors/writeQueueSelectors';
import { connectivityChanged, foregroundChanged } from '../slices/deviceSlice';
import { selectUserId } from '../slices/sessionSlice';
import { writeRetried } from '../slices/writeQueueSlice';
import { syncWithServer } from '../thunks/syncThunks';
import { flushWriteQueue } from '../thunks/writeQueueThunks';
import {
  observeAction,
  observeState,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

const SYNC_INTERVAL_MS = 15 * 60_000;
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
    ({ payload: isRegained }) =>
      isRegained ? dispatch(syncWithServer()) : persistor.flush(),
  );
  services.background.onWake(async () => {
    await dispatch(syncWithServer());
    await persistor.flush();
  });

  observeAction(store, writeRetried.match, () => dispatch(flushWriteQueue()));
  observeState(
    store,
    state => selectNextWrite(state) !== undefined,
    hasPendingWrite => {
      if (hasPendingWrite) {
        return startInterval(
          () => dispatch(flushWriteQueue()),
          WRITE_RETRY_INTERVAL_MS,
        );
      }
    },
  );
}

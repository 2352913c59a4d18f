import {
  selectNextExpiryTime,
  selectUnconfirmedMessages,
} from '../selectors/messageSelectors';
import { foregroundChanged, selectClockOffsetMs } from '../slices/deviceSlice';
import { expiryChecked, selectMessageChunks } from '../slices/messagesSlice';
import { selectUserId } from '../slices/sessionSlice';
import {
  loadStoredMessages,
  saveMessages,
} from '../thunks/messageStorageThunks';
import { confirmReceipt } from '../thunks/messageSyncThunks';
import {
  observeAction,
  observeState,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;
const RECEIPT_INTERVAL_MS = 15_000;

export function startMessageListeners({ store }: ListenerContext): void {
  const { dispatch } = store;

  function sendReceipt(): void {
    dispatch(confirmReceipt());
  }

  observeState(store, selectUserId, () => {
    dispatch(loadStoredMessages());
    dispatch(saveMessages());
  });
  observeState(store, selectMessageChunks, () => {
    dispatch(saveMessages());
  });

  observeState(
    store,
    state => selectUnconfirmedMessages(state).length > 0,
    isReceiptDue => {
      if (isReceiptDue) {
        // The random delay keeps the phones of a large audience from all confirming at once.
        const timer = setTimeout(
          sendReceipt,
          RECEIPT_INTERVAL_MS * Math.random(),
        );
        const stopRetries = startInterval(sendReceipt, RECEIPT_INTERVAL_MS);
        return () => {
          clearTimeout(timer);
          stopRetries();
        };
      }
    },
  );
  // iOS can suspend the app before the delay has passed.
  observeAction(store, foregroundChanged.match, sendReceipt);

  // Expiry follows the server's clock, so that a phone whose clock is ahead hides no warning.
  function estimateServerTime(): number {
    return Date.now() + selectClockOffsetMs(store.getState());
  }
  observeState(store, selectClockOffsetMs, () => {
    dispatch(expiryChecked(estimateServerTime()));
  });
  // An interval compares clock times, because a long timeout pauses while the phone sleeps.
  observeState(store, selectNextExpiryTime, expiryTime => {
    function checkExpiry(): void {
      if (expiryTime <= estimateServerTime()) {
        dispatch(expiryChecked(estimateServerTime()));
      }
    }
    if (expiryTime !== Infinity) {
      checkExpiry();
      return startInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
    }
  });
}

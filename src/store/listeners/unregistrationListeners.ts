import {
  selectIsDeletionInFlight,
  selectNeedsDeletionCheck,
} from '../selectors/sessionSelectors';
import { accountReceived } from '../slices/sessionSlice';
import { unregistrationFailed } from '../slices/unregistrationSlice';
import { checkAccountDeletion } from '../thunks/unregistrationThunks';
import {
  observeAction,
  observeState,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

const CHECK_INTERVAL_MS = 30_000;

/** Determines the outcome of a DELETE /me whose response did not arrive. */
export function startUnregistrationListeners({ store }: ListenerContext): void {
  observeState(store, selectNeedsDeletionCheck, needsCheck => {
    if (needsCheck) {
      store.dispatch(checkAccountDeletion());
      return startInterval(
        () => store.dispatch(checkAccountDeletion()),
        CHECK_INTERVAL_MS,
      );
    }
  });
  observeAction(store, accountReceived.match, () => {
    if (!selectIsDeletionInFlight(store.getState(), Date.now())) {
      store.dispatch(unregistrationFailed());
    }
  });
}

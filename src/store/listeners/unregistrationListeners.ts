import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import { accountReceived } from '../slices/sessionSlice';
import { unregistrationFailed } from '../slices/unregistrationSlice';
import { eraseLocalData } from '../thunks/unregistrationThunks';
import type { RootState } from '../types';
import {
  observeAction,
  observeState,
  type ListenerContext,
} from './listenerSupport';

function selectIsDeletionConfirmed({
  unregistration,
  session,
}: RootState): boolean {
  return (
    unregistration.requestedAt !== null &&
    session.lastEnd?.reason === 'unauthorized'
  );
}

/** Determines the outcome of a DELETE /me whose response did not arrive. */
export function startUnregistrationListeners({ store }: ListenerContext): void {
  observeState(store, selectIsDeletionConfirmed, isConfirmed => {
    if (isConfirmed) {
      store.dispatch(eraseLocalData());
    }
  });
  observeAction(store, accountReceived.match, () => {
    const { requestedAt } = store.getState().unregistration;
    if (
      requestedAt !== null &&
      Math.abs(Date.now() - requestedAt) > REQUEST_TIMEOUT_MS
    ) {
      store.dispatch(unregistrationFailed());
    }
  });
}

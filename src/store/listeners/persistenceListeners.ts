import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { foregroundChanged } from '../slices/deviceSlice';
import type { RootState } from '../types';
import type { ListenerContext } from './listenerSupport';

/** These hold what the server cannot send again, such as a queued alert or a switch-off. */
const IMMEDIATELY_SAVED_SLICES = [
  'alerts',
  'checkIn',
  'session',
  'tracking',
  'unregistration',
  'writeQueue',
] as const;

/** The comparison is shallow, because the flush action itself copies every persisted slice. */
function isSaveDue(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    foregroundChanged.match(action) ||
    IMMEDIATELY_SAVED_SLICES.some(
      name => !shallowEqual(state[name], previousState[name]),
    )
  );
}

/** redux-persist writes from a timer, which does not fire once the dialler opens or the phone locks. */
export function startPersistenceListeners({
  store,
  persistor,
}: ListenerContext): void {
  store.dispatch(
    addListener.withTypes<RootState>()({
      predicate: isSaveDue,
      effect: () => persistor.flush(),
    }),
  );
}

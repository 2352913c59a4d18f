import { baseApi } from '../../api/baseApi';
import { selectUserId } from '../slices/sessionSlice';
import { observeState, type ListenerContext } from './listenerSupport';

export function startSessionListeners({
  store,
  persistor,
  sessionToken,
}: ListenerContext): void {
  // At start this also discards a token from an earlier install, which the iOS keychain keeps.
  observeState(store, selectUserId, userId => {
    persistor.flush();
    if (userId === null) {
      sessionToken.endSession();
      store.dispatch(baseApi.util.resetApiState());
    }
  });
}

import { baseApi } from '../../api/baseApi';
import { selectNeedsDeletionCheck } from '../selectors/sessionSelectors';
import {
  registrationChanged,
  selectPendingCode,
} from '../slices/registrationSlice';
import { accountReceived, selectUserId } from '../slices/sessionSlice';
import { matchDeliveredWrite } from '../slices/writeQueueSlice';
import { receiveRegistrationLink } from '../thunks/registrationThunks';
import {
  observeAction,
  observeState,
  type ListenerContext,
} from './listenerSupport';

export function startSessionListeners({
  store,
  services,
  sessionToken,
}: ListenerContext): void {
  // At start this also discards a token from an earlier install, which the iOS keychain keeps.
  observeState(
    store,
    state => selectUserId(state) !== null || selectNeedsDeletionCheck(state),
    isTokenNeeded => {
      if (!isTokenNeeded) {
        sessionToken.endSession();
      }
    },
  );
  observeState(store, selectUserId, userId => {
    if (userId === null) {
      store.dispatch(baseApi.util.resetApiState());
    }
  });

  // sessionSlice cannot match this action itself, because writeQueueSlice imports sessionSlice.
  observeAction(store, matchDeliveredWrite('updateAccount'), ({ payload }) => {
    const { client, ...user } = payload.response;
    store.dispatch(accountReceived({ user, client }));
  });

  const pendingCode = selectPendingCode(store.getState());
  if (pendingCode && pendingCode.expiresAt <= Date.now()) {
    store.dispatch(registrationChanged({ pendingCode: null }));
  }
  services.links.onIncomingUrl(url =>
    store.dispatch(receiveRegistrationLink(url)),
  );
}

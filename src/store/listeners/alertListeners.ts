import { RETRY_INTERVAL_MS } from '../../utils/localAlert';
import {
  selectHasPendingAlertRequest,
  selectOwnAlerts,
} from '../selectors/alertSelectors';
import { selectIsForeground } from '../slices/deviceSlice';
import { positionReceived } from '../slices/positionSlice';
import { deliverAlerts } from '../thunks/alertDeliveryThunks';
import type { RootState } from '../types';
import {
  observeAction,
  observeState,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

/** Changes with each attempt, and is null when nothing is pending. */
function selectPendingAttemptCount(state: RootState): number | null {
  return selectHasPendingAlertRequest(state)
    ? selectOwnAlerts(state).reduce(
        (total, alert) => total + alert.attemptCount,
        0,
      )
    : null;
}

/** Retries pending alerts. A start, reconnection or return to the app retries through the sync. */
export function startAlertListeners({
  store,
  persistor,
  services,
  i18n,
}: ListenerContext): void {
  // redux-persist writes from a timer, which does not fire if the dialler opens first.
  observeState(
    store,
    state => state.alerts.items,
    () => {
      persistor.flush();
    },
  );

  // The interval restarts when an attempt starts, so a slow request does not delay the next one.
  observeState(store, selectPendingAttemptCount, attemptCount => {
    if (attemptCount !== null) {
      return startInterval(
        () => store.dispatch(deliverAlerts()),
        RETRY_INTERVAL_MS,
      );
    }
  });

  observeState(store, selectHasPendingAlertRequest, isPending => {
    if (isPending) {
      return services.background.keepRunning({
        title: i18n.t('emergency.backgroundNotice.title'),
        body: i18n.t('emergency.backgroundNotice.body'),
      });
    }
  });

  // A location event can be the only moment at which a suspended app runs.
  observeAction(store, positionReceived.match, () => {
    if (!selectIsForeground(store.getState())) {
      store.dispatch(deliverAlerts());
    }
  });
}

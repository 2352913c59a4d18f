import { RETRY_INTERVAL_MS } from '../../utils/localAlert';
import {
  selectHasPendingAlertRequest,
  selectOwnAlerts,
} from '../selectors/alertSelectors';
import { deliverAlerts } from '../thunks/alertDeliveryThunks';
import type { RootState } from '../types';
import {
  keepRunningWhilePending,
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
export function startAlertListeners(context: ListenerContext): void {
  const { store, i18n } = context;

  // The interval restarts when an attempt starts, so a slow request does not delay the next one.
  observeState(store, selectPendingAttemptCount, attemptCount => {
    if (attemptCount !== null) {
      return startInterval(
        () => store.dispatch(deliverAlerts()),
        RETRY_INTERVAL_MS,
      );
    }
  });

  keepRunningWhilePending(context, selectHasPendingAlertRequest, () =>
    i18n.t('emergency.backgroundNotice', { returnObjects: true }),
  );
}

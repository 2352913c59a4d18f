import { isAlertOpen, RETRY_INTERVAL_MS } from '../../utils/localAlert';
import {
  selectHasOpenAlert,
  selectOwnAlerts,
} from '../selectors/alertSelectors';
import {
  selectCheckInTimer,
  selectHasPendingCheckIn,
  selectIsTimerStale,
  timerInvalidated,
} from '../slices/checkInSlice';
import { updateCheckInReminders } from '../thunks/checkInReminderThunks';
import { deliverCheckIn, refreshCheckInTimer } from '../thunks/checkInThunks';
import type { RootState } from '../types';
import {
  keepRunningWhilePending,
  observeState,
  retryWhilePending,
  type ListenerContext,
} from './listenerSupport';

function selectHasUnansweredMissedCheckIn(state: RootState): boolean {
  return selectOwnAlerts(state).some(
    alert =>
      isAlertOpen(alert) &&
      alert.server?.kind === 'missed_check_in' &&
      !alert.server.safeReportedAt,
  );
}

export function startCheckInListeners(context: ListenerContext): void {
  const { store, i18n } = context;
  const { dispatch } = store;

  function updateReminders(): void {
    dispatch(updateCheckInReminders());
  }
  observeState(store, selectCheckInTimer, updateReminders);
  observeState(store, selectHasPendingCheckIn, updateReminders);
  observeState(store, selectHasOpenAlert, updateReminders);

  retryWhilePending(
    store,
    selectHasPendingCheckIn,
    deliverCheckIn,
    RETRY_INTERVAL_MS,
  );
  keepRunningWhilePending(context, selectHasPendingCheckIn, () =>
    i18n.t('extras.checkIn.backgroundNotice', { returnObjects: true }),
  );

  observeState(store, selectIsTimerStale, isStale => {
    if (isStale) {
      dispatch(refreshCheckInTimer());
    }
  });
  retryWhilePending(
    store,
    selectIsTimerStale,
    refreshCheckInTimer,
    RETRY_INTERVAL_MS,
  );
  observeState(store, selectHasUnansweredMissedCheckIn, () => {
    if (selectCheckInTimer(store.getState())) {
      dispatch(timerInvalidated());
    }
  });
}

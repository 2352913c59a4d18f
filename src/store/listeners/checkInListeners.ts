import { isAlertOpen, RETRY_INTERVAL_MS } from '../../utils/localAlert';
import { selectOwnAlerts } from '../selectors/alertSelectors';
import {
  selectCheckInTimer,
  selectHasPendingCheckIn,
  selectIsTimerStale,
  timerInvalidated,
} from '../slices/checkInSlice';
import { selectIsForeground } from '../slices/deviceSlice';
import { positionReceived } from '../slices/positionSlice';
import { updateCheckInReminders } from '../thunks/checkInReminderThunks';
import { deliverCheckIn, refreshCheckInTimer } from '../thunks/checkInThunks';
import type { RootState } from '../types';
import {
  observeAction,
  observeState,
  startInterval,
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

export function startCheckInListeners({
  store,
  persistor,
  services,
  i18n,
}: ListenerContext): void {
  const { dispatch } = store;

  function handleTimerChange(): void {
    // redux-persist writes from a timer, which does not fire if the phone is locked first.
    persistor.flush();
    dispatch(updateCheckInReminders());
  }
  observeState(store, selectCheckInTimer, handleTimerChange);
  observeState(store, selectHasPendingCheckIn, handleTimerChange);

  observeState(store, selectHasPendingCheckIn, isPending => {
    if (isPending) {
      return startInterval(() => dispatch(deliverCheckIn()), RETRY_INTERVAL_MS);
    }
  });
  observeState(store, selectHasPendingCheckIn, isPending => {
    if (isPending) {
      return services.background.keepRunning({
        title: i18n.t('extras.checkIn.backgroundNotice.title'),
        body: i18n.t('extras.checkIn.backgroundNotice.body'),
      });
    }
  });
  // A location event can be the only moment at which a suspended app runs.
  observeAction(store, positionReceived.match, () => {
    if (!selectIsForeground(store.getState())) {
      dispatch(deliverCheckIn());
    }
  });

  observeState(store, selectIsTimerStale, isStale => {
    if (isStale) {
      dispatch(refreshCheckInTimer());
      return startInterval(
        () => dispatch(refreshCheckInTimer()),
        RETRY_INTERVAL_MS,
      );
    }
  });
  observeState(store, selectHasUnansweredMissedCheckIn, () => {
    if (selectCheckInTimer(store.getState())) {
      dispatch(timerInvalidated());
    }
  });
}

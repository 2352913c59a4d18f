import { isPermanentError } from '../../api/apiError';
import { callApi } from '../../api/callApi';
import { formatPhoneNumber } from '../../utils/formatPhoneNumber';
import { removeStorageKeys } from '../removeStorageKeys';
import { selectHasUndeliveredAlert } from '../selectors/alertSelectors';
import { selectIsDeletionInFlight } from '../selectors/sessionSelectors';
import { handOffFailed, toastShown } from '../slices/feedbackSlice';
import {
  accountErased,
  selectClient,
  selectUserId,
} from '../slices/sessionSlice';
import {
  unregistrationFailed,
  unregistrationRequested,
} from '../slices/unregistrationSlice';
import type { AppThunk } from '../types';
import { deliverAlerts } from './alertDeliveryThunks';
import { deliverCheckIn } from './checkInThunks';
import { flushWriteQueue } from './writeQueueThunks';

export type UnregistrationFailure =
  'alertUndelivered' | 'unreachable' | 'unconfirmed' | 'signedInElsewhere';

/** Clears the phone, once the server has erased the account. */
function eraseLocalData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, i18n }) => {
    const state = getState();
    const client = selectClient(state);
    const userId = selectUserId(state) ?? state.session.lastEnd?.userId;
    const hasUndeliveredAlert = state.alerts.items.some(
      alert => alert.userId === userId && alert.deliveredAt === null,
    );

    dispatch(accountErased());
    // An alert that was raised while the deletion was in flight has no account to be sent from.
    if (hasUndeliveredAlert && client) {
      dispatch(
        handOffFailed({
          title: i18n.t('settings.unregister.alertNotSentTitle'),
          message: i18n.t('settings.unregister.alertNotSent'),
          text: formatPhoneNumber(client.hotlineNumber),
        }),
      );
    } else {
      dispatch(toastShown(i18n.t('settings.unregister.done')));
    }
    await services.notifications.cancelAllNotifications();
    await removeStorageKeys(services.storage, () => true);
  };
}

/** A session that ends later than the request may have another cause, so the server is asked. */
export function checkAccountDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { i18n }) => {
    if (selectIsDeletionInFlight(getState(), Date.now())) {
      return dispatch(eraseLocalData());
    }
    const { error } = await dispatch(callApi('deleteAccount', undefined));
    if (!error) {
      await dispatch(eraseLocalData());
    } else if (error.code === 'unauthorized') {
      dispatch(unregistrationFailed());
      dispatch(toastShown(i18n.t('settings.unregister.sessionEnded')));
    }
  };
}

function requestAccountDeletion(): AppThunk<
  Promise<UnregistrationFailure | null>
> {
  return async (dispatch, getState) => {
    dispatch(unregistrationRequested(Date.now()));
    const { error } = await dispatch(callApi('deleteAccount', undefined));
    if (!error) {
      await dispatch(eraseLocalData());
    } else if (isPermanentError(error)) {
      dispatch(unregistrationFailed());
    }
    if (error?.code === 'signed_in_elsewhere') {
      return 'signedInElsewhere';
    }
    return selectUserId(getState()) === null ? null : 'unconfirmed';
  };
}

/** Resolves to null after the erasure. Queued alerts, check-ins and writes are sent first. */
export function unregisterAccount(): AppThunk<
  Promise<UnregistrationFailure | null>
> {
  return async (dispatch, getState, { i18n }) => {
    await dispatch(deliverAlerts());
    // A valid session at this point lets a 401 during the deletion count as its confirmation.
    const { error } = await dispatch(callApi('getAccount', undefined));
    if (!error) {
      await dispatch(deliverCheckIn());
      await dispatch(flushWriteQueue());
    }
    if (selectUserId(getState()) === null) {
      dispatch(toastShown(i18n.t('settings.unregister.sessionEnded')));
      return 'unreachable';
    }
    if (selectHasUndeliveredAlert(getState())) {
      return 'alertUndelivered';
    }
    if (error) {
      return getState().unregistration.requestedAt === null
        ? 'unreachable'
        : 'unconfirmed';
    }
    return dispatch(requestAccountDeletion());
  };
}

import type { LocationReason } from '../../api/generatedApi';
import {
  selectHasPendingAlertRequest,
  selectHasUndeliveredAlert,
} from '../selectors/alertSelectors';
import {
  isBlockingProblem,
  selectHasPendingUpload,
  selectLocationProblem,
  selectTrackingReason,
} from '../selectors/trackingSelectors';
import { foregroundChanged, selectPermission } from '../slices/deviceSlice';
import { positionReceived } from '../slices/positionSlice';
import { accountReceived } from '../slices/sessionSlice';
import { refreshPermissions } from '../thunks/permissionThunks';
import {
  refreshPosition,
  refreshProviderStatus,
} from '../thunks/positionThunks';
import {
  configureTracker,
  receiveServerOptIn,
  receiveTrackedPosition,
  recordPoint,
} from '../thunks/trackingThunks';
import { uploadTracking } from '../thunks/trackingUploadThunks';
import type { RootState } from '../types';
import {
  observeAction,
  observeState,
  retryWhilePending,
  type ListenerContext,
} from './listenerSupport';

/** Longer than the request timeout, so that a pause follows each attempt that times out. */
const UPLOAD_RETRY_INTERVAL_MS = 30_000;

/** Undefined until the permissions are checked, so that a start does not stop a running tracker. */
function selectBackgroundReason(
  state: RootState,
): LocationReason | null | undefined {
  const reason = selectTrackingReason(state);
  const statuses = [
    selectPermission(state, 'location'),
    selectPermission(state, 'backgroundLocation'),
  ];
  if (reason && statuses.includes(undefined)) {
    return undefined;
  }
  const [canLocate, canLocateInBackground] = statuses.map(
    status => status === 'granted',
  );
  // Only the tracker keeps iOS from suspending the retries of an alert, and wakes Android's CPU.
  const isRetryingAlert =
    reason === 'emergency' && selectHasPendingAlertRequest(state);
  return canLocate && (canLocateInBackground || isRetryingAlert)
    ? reason
    : null;
}

/** The tracking reason, while the phone is able to take a fix. */
function selectRecordingReason(state: RootState): LocationReason | null {
  const canRecord =
    selectPermission(state, 'location') === 'granted' &&
    !isBlockingProblem(selectLocationProblem(state));
  return canRecord ? selectTrackingReason(state) : null;
}

function startProviderListeners({ store, services }: ListenerContext): void {
  function refreshStatus(): void {
    store.dispatch(refreshProviderStatus());
  }

  observeState(
    store,
    state => selectPermission(state, 'location'),
    refreshStatus,
  );
  observeAction(store, foregroundChanged.match, refreshStatus);
  services.location.onProviderChange(() => {
    refreshStatus();
    store.dispatch(refreshPermissions());
  });
}

/** Without the background permission, points come from foreground fixes only. */
function startRecordingListeners({
  store,
  services,
  persistor,
}: ListenerContext): void {
  const { dispatch } = store;

  function updateTracker(): void {
    const reason = selectBackgroundReason(store.getState());
    if (reason !== undefined) {
      dispatch(configureTracker(reason));
    }
  }

  services.location.onTrackedPosition(async position => {
    await dispatch(receiveTrackedPosition(position));
    await persistor.flush();
  });
  observeAction(store, positionReceived.match, ({ payload }) =>
    dispatch(recordPoint(payload)),
  );
  observeState(store, selectRecordingReason, reason => {
    if (reason) {
      dispatch(refreshPosition());
    }
  });
  observeState(store, selectBackgroundReason, updateTracker);
  observeState(
    store,
    state => selectPermission(state, 'backgroundLocation'),
    updateTracker,
  );
  // The system can stop the tracker, and Android detaches its events with the activity.
  observeAction(
    store,
    foregroundChanged.match,
    ({ payload: isForeground }) => isForeground && updateTracker(),
  );
}

function startUploadListeners({ store }: ListenerContext): void {
  const { dispatch } = store;
  observeState(store, selectHasUndeliveredAlert, () => {
    dispatch(uploadTracking());
  });
  retryWhilePending(
    store,
    selectHasPendingUpload,
    uploadTracking,
    UPLOAD_RETRY_INTERVAL_MS,
  );
  observeAction(store, accountReceived.match, ({ payload }) =>
    dispatch(receiveServerOptIn(payload.user.trackingOptIn)),
  );
}

export function startTrackingListeners(context: ListenerContext): void {
  startProviderListeners(context);
  startRecordingListeners(context);
  startUploadListeners(context);
}

import { selectHasPendingAlertRequest } from '../selectors/alertSelectors';
import { selectTrackingReason } from '../selectors/trackingSelectors';
import { selectPermission } from '../slices/deviceSlice';
import { positionReceived } from '../slices/positionSlice';
import { receivePosition, refreshPosition } from '../thunks/positionThunks';
import { recordPoint, syncTracking } from '../thunks/trackingThunks';
import {
  observeAction,
  observeState,
  type ListenerContext,
} from './listenerSupport';

const INTERVAL_SECONDS = { tracking: 15 * 60, emergency: 60 };
const DISTANCE_METERS = 500;

export function startTrackingListeners({
  store,
  services,
  i18n,
}: ListenerContext): void {
  const { dispatch } = store;
  services.location.onTrackedPosition(position =>
    dispatch(receivePosition(position)),
  );
  observeAction(store, positionReceived.match, ({ payload }) =>
    dispatch(recordPoint(payload)),
  );
  observeState(store, selectHasPendingAlertRequest, () => {
    dispatch(syncTracking());
  });
  observeState(
    store,
    state =>
      selectPermission(state, 'location') === 'granted'
        ? selectTrackingReason(state)
        : null,
    reason => {
      if (reason) {
        services.location.startTracking({
          intervalSeconds: INTERVAL_SECONDS[reason],
          distanceMeters: DISTANCE_METERS,
          notice: {
            title: i18n.t('common.appName'),
            body: i18n.t('tracking.sharing'),
          },
        });
        dispatch(refreshPosition());
        return () => services.location.stopTracking();
      }
    },
  );
}

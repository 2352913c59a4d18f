import { isAnyOf } from '@reduxjs/toolkit';
import type { ServerFrame } from '../../api/generatedApi';
import {
  connectRealtime,
  type RealtimeConnection,
} from '../../api/realtimeClient';
import type { MessageListener } from '../../services/PushGateway';
import { MINUTE_MS } from '../../utils/time';
import { selectHasOpenAlert } from '../selectors/alertSelectors';
import { alertRaised } from '../slices/alertsSlice';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
} from '../slices/deviceSlice';
import {
  selectIsSocketReady,
  selectMessageSyncError,
  socketReadinessChanged,
} from '../slices/messagesSlice';
import {
  selectUserId,
  sessionEnded,
  type SessionEndReason,
} from '../slices/sessionSlice';
import { receiveServerAlert } from '../thunks/alertDeliveryThunks';
import {
  fetchMissedEvents,
  receiveLiveMessage,
} from '../thunks/messageSyncThunks';
import { flushWriteQueue } from '../thunks/writeQueueThunks';
import type { RootState } from '../types';
import {
  observeAction,
  observeState,
  startInterval,
  type ListenerContext,
} from './listenerSupport';

const POLL_INTERVALS_MS = { openAlert: 5_000, default: 20_000 };
const HEARTBEAT_INTERVALS_MS = {
  openAlert: 10_000,
  foreground: 25_000,
  background: 3 * MINUTE_MS,
};
const SESSION_END_REASONS: Partial<Record<number, SessionEndReason>> = {
  4401: 'unauthorized',
  4403: 'client_inactive',
};

function selectHeartbeatIntervalMs(state: RootState): number {
  const { openAlert, foreground, background } = HEARTBEAT_INTERVALS_MS;
  if (selectHasOpenAlert(state)) {
    return openAlert;
  }
  return selectIsForeground(state) ? foreground : background;
}

/** Null while the socket delivers and the last catch-up succeeded. */
function selectPollIntervalMs(state: RootState): number | null {
  const isCurrent =
    selectIsSocketReady(state) && selectMessageSyncError(state) === null;
  if (selectUserId(state) === null || isCurrent) {
    return null;
  }
  return POLL_INTERVALS_MS[selectHasOpenAlert(state) ? 'openAlert' : 'default'];
}

export function startRealtimeListeners(context: ListenerContext): void {
  const { store, services, i18n } = context;
  const { dispatch } = store;
  let connection: RealtimeConnection | null = null;

  function handleFrame(frame: ServerFrame, onMessage: MessageListener): void {
    if (frame.event === 'ready') {
      dispatch(socketReadinessChanged(true));
      dispatch(fetchMissedEvents());
      dispatch(flushWriteQueue());
    } else if (frame.event === 'alert:state') {
      dispatch(receiveServerAlert(frame.data));
    } else if (frame.event === 'message:new') {
      onMessage(frame.data);
    }
  }

  function handleClose(code: number): void {
    dispatch(socketReadinessChanged(false));
    const reason = SESSION_END_REASONS[code];
    if (reason) {
      dispatch(sessionEnded(reason));
    }
  }

  function openConnection(onMessage: MessageListener): () => void {
    connection = connectRealtime(context, {
      onFrame: frame => handleFrame(frame, onMessage),
      onClose: handleClose,
      getHeartbeatIntervalMs: () => selectHeartbeatIntervalMs(store.getState()),
    });
    return () => {
      connection?.close();
      connection = null;
    };
  }

  services.push.onMessage(message => dispatch(receiveLiveMessage(message)));
  observeState(store, selectUserId, userId => {
    if (userId !== null) {
      const notice = i18n.t('messages.backgroundNotice', {
        returnObjects: true,
      });
      services.push.register({ openConnection, notice });
      return () => services.push.unregister();
    }
  });

  observeAction(
    store,
    isAnyOf(connectivityChanged, foregroundChanged),
    ({ payload: isRegained }) => isRegained && connection?.checkHealth(),
  );
  observeAction(store, alertRaised.match, () => connection?.checkHealth());

  observeState(store, selectPollIntervalMs, intervalMs => {
    if (intervalMs !== null) {
      return startInterval(() => dispatch(fetchMissedEvents()), intervalMs);
    }
  });
}

import type { ServerFrame } from '../../api/generatedApi';
import { connectRealtime } from '../../api/realtimeClient';
import { messagesReceived } from '../slices/messagesSlice';
import { selectUserId } from '../slices/sessionSlice';
import { receiveServerAlert } from '../thunks/alertDeliveryThunks';
import { fetchMissedEvents } from '../thunks/messageSyncThunks';
import { observeState, type ListenerContext } from './listenerSupport';

export function startRealtimeListeners(context: ListenerContext): void {
  const { dispatch } = context.store;

  function handleFrame(frame: ServerFrame): void {
    if (frame.event === 'ready') {
      dispatch(fetchMissedEvents());
    } else if (frame.event === 'alert:state') {
      dispatch(receiveServerAlert(frame.data));
    } else if (frame.event === 'message:new') {
      dispatch(messagesReceived({ items: [frame.data] }));
    }
  }

  observeState(context.store, selectUserId, userId => {
    if (userId !== null) {
      return connectRealtime(context, handleFrame);
    }
  });
}

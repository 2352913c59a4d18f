/** Receives messages, live and by catching up, and confirms their receipt. */
import { callApi } from '../../api/callApi';
import type { MessageRead } from '../../api/generatedApi';
import { findMessage } from '../../utils/messageChunks';
import { formatIsoTime } from '../../utils/time';
import { selectUnconfirmedMessages } from '../selectors/messageSelectors';
import { selectIsForeground, selectPermission } from '../slices/deviceSlice';
import {
  liveMessageReceived,
  messagePageReceived,
  messagesChanged,
  messageSyncFailed,
  messageSyncFinished,
  selectAreMessagesLoaded,
  selectMessageChunks,
  selectMessageCursor,
} from '../slices/messagesSlice';
import type { AppThunk, RootState } from '../types';
import { refreshAlerts } from './alertDeliveryThunks';
import { notifyAboutMessages } from './messageNotificationThunks';
import { loadStoredMessages, saveMessages } from './messageStorageThunks';
import { serializeThunk } from './serializeThunk';

function selectNewMessages(
  state: RootState,
  messages: MessageRead[],
): MessageRead[] {
  const chunks = selectMessageChunks(state);
  return messages.filter(message => !findMessage(chunks, message));
}

/** A message that the phone cannot show stays unconfirmed, so that the server e-mails it. */
export const confirmReceipt = serializeThunk(async (dispatch, getState) => {
  const state = getState();
  const messages = selectUnconfirmedMessages(state);
  const canShowMessages =
    selectIsForeground(state) ||
    selectPermission(state, 'notifications') === 'granted';
  if (messages.length === 0 || !canShowMessages) {
    return;
  }
  const messageReceipt = { sequence: selectMessageCursor(state) };
  const { error } = await dispatch(
    callApi('markMessagesReceived', { messageReceipt }),
  );
  if (!error) {
    const changes = { receivedAt: formatIsoTime(Date.now()) };
    dispatch(messagesChanged({ messages, changes }));
  }
});

/** Fetches every page after the cursor, and resolves to the messages that were new. */
function fetchMessagePages(): AppThunk<Promise<MessageRead[]>> {
  return async (dispatch, getState) => {
    const since = selectMessageCursor(getState());
    const { data, error } = await dispatch(callApi('listMessages', { since }));
    if (error) {
      if (selectAreMessagesLoaded(getState())) {
        dispatch(messageSyncFailed(error));
      }
      return [];
    }
    const newMessages = selectNewMessages(getState(), data.items);
    dispatch(messagePageReceived(data));
    if (data.hasMore) {
      return [...newMessages, ...(await dispatch(fetchMessagePages()))];
    }
    dispatch(messageSyncFinished(Date.now()));
    return newMessages;
  };
}

const fetchMissedMessages = serializeThunk(async (dispatch, getState) => {
  await dispatch(loadStoredMessages());
  if (selectAreMessagesLoaded(getState())) {
    await dispatch(notifyAboutMessages(await dispatch(fetchMessagePages())));
  }
});

/** Fetches the messages and alert states that the socket did not deliver. */
export function fetchMissedEvents(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([
      dispatch(refreshAlerts()),
      dispatch(fetchMissedMessages()),
    ]);
    // A background refresh ends when this promise resolves.
    await Promise.all([dispatch(saveMessages()), dispatch(confirmReceipt())]);
  };
}

export function receiveLiveMessage(
  message: MessageRead,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { sessionToken }) => {
    const { generation } = sessionToken;
    await dispatch(loadStoredMessages());
    if (generation !== sessionToken.generation) {
      return;
    }
    const newMessages = selectNewMessages(getState(), [message]);
    dispatch(liveMessageReceived(message));
    await dispatch(notifyAboutMessages(newMessages));
    if (message.sequence > selectMessageCursor(getState())) {
      await dispatch(fetchMissedMessages());
    }
  };
}

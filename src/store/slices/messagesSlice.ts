import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import type { MessageList, MessageRead } from '../../api/generatedApi';
import {
  advanceCursor,
  getCursor,
  insertMessage,
  updateMessages,
  type MessageChunks,
} from '../../utils/messageChunks';
import { isSignOutAction } from './sessionSlice';
import { matchDeliveredWrite } from './writeQueueSlice';

interface MessagesState {
  chunks: MessageChunks;
  /** Whether every stored chunk has been read. */
  isLoaded: boolean;
  /** When the last catch-up finished. */
  syncedAt: number | null;
  syncError: ApiError | null;
  isSocketReady: boolean;
  /** The time against which selectors compare `expiresAt`. */
  expiryCheckedAt: number;
}

type StoredMessages = Pick<MessagesState, 'chunks' | 'syncedAt'>;

const initialState: MessagesState = {
  chunks: {},
  isLoaded: false,
  syncedAt: null,
  syncError: null,
  isSocketReady: false,
  expiryCheckedAt: 0,
};

/** After a gap the cursor stays, so that the next catch-up fetches the missing messages. */
function addLiveMessage({ chunks }: MessagesState, message: MessageRead): void {
  insertMessage(chunks, message);
  if (message.sequence === getCursor(chunks) + 1) {
    advanceCursor(chunks, message.sequence);
  }
}

const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    storedMessagesRead: (
      state,
      { payload }: PayloadAction<StoredMessages & { isLoaded: boolean }>,
    ) => {
      Object.assign(state.chunks, payload.chunks);
      state.syncedAt = payload.syncedAt;
      state.isLoaded = payload.isLoaded;
    },
    liveMessageReceived(state, { payload }: PayloadAction<MessageRead>) {
      addLiveMessage(state, payload);
    },
    messagePageReceived(state, { payload }: PayloadAction<MessageList>) {
      payload.items.forEach(message => insertMessage(state.chunks, message));
      advanceCursor(state.chunks, Number(payload.nextCursor));
    },
    messageSyncFinished(state, { payload: now }: PayloadAction<number>) {
      state.syncedAt = now;
      state.syncError = null;
    },
    messageSyncFailed(state, { payload }: PayloadAction<ApiError>) {
      state.syncError = payload;
    },
    messagesChanged(
      state,
      {
        payload,
      }: PayloadAction<{
        messages: MessageRead[];
        changes: Partial<MessageRead>;
      }>,
    ) {
      updateMessages(state.chunks, payload.messages, payload.changes);
    },
    socketReadinessChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSocketReady = payload;
    },
    expiryChecked(state, { payload: now }: PayloadAction<number>) {
      state.expiryCheckedAt = now;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(matchDeliveredWrite('sendMessage'), (state, { payload }) => {
        // Before the stored chunks are read, the catch-up that follows brings the message.
        if (state.isLoaded) {
          addLiveMessage(state, payload.response);
        }
      })
      .addMatcher(isSignOutAction, () => initialState),
  selectors: {
    selectMessageChunks: state => state.chunks,
    selectMessageCursor: state => getCursor(state.chunks),
    selectAreMessagesLoaded: state => state.isLoaded,
    selectMessagesSyncedAt: state => state.syncedAt,
    selectMessageSyncError: state => state.syncError,
    selectIsSocketReady: state => state.isSocketReady,
    selectExpiryCheckedAt: state => state.expiryCheckedAt,
  },
});

export const messagesReducer = messagesSlice.reducer;
export const {
  storedMessagesRead,
  liveMessageReceived,
  messagePageReceived,
  messageSyncFinished,
  messageSyncFailed,
  messagesChanged,
  socketReadinessChanged,
  expiryChecked,
} = messagesSlice.actions;
export const {
  selectMessageChunks,
  selectMessageCursor,
  selectAreMessagesLoaded,
  selectMessagesSyncedAt,
  selectMessageSyncError,
  selectIsSocketReady,
  selectExpiryCheckedAt,
} = messagesSlice.selectors;

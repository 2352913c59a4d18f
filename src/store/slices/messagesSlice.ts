import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MessageRead } from '../../api/generatedApi';
import { isSignOutAction } from './sessionSlice';

interface MessagesState {
  byId: Record<string, MessageRead>;
  cursor: number;
}

const initialState: MessagesState = { byId: {}, cursor: 0 };

const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    messagesReceived(
      state,
      { payload }: PayloadAction<{ items: MessageRead[]; nextCursor?: string }>,
    ) {
      for (const message of payload.items) {
        state.byId[message.id] = message;
      }
      state.cursor = Math.max(state.cursor, Number(payload.nextCursor ?? 0));
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
});

export const messagesReducer = messagesSlice.reducer;
export const { messagesReceived } = messagesSlice.actions;

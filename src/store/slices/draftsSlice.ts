import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSignOutAction } from './sessionSlice';

interface DraftsState {
  /** Unsent message text, by thread id. */
  texts: Partial<Record<string, string>>;
}

const initialState: DraftsState = { texts: {} };

const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(
      state,
      { payload }: PayloadAction<{ threadId: string; text: string }>,
    ) {
      state.texts[payload.threadId] = payload.text || undefined;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignOutAction, () => initialState),
  selectors: {
    selectDraft: (state, threadId: string) => state.texts[threadId] ?? '',
  },
});

export const draftsReducer = draftsSlice.reducer;
export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

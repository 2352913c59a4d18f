import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Shown when no other app could be opened. `text` is what the traveller can copy instead. */
export interface HandOffFallback {
  title: string;
  message: string;
  text: string;
}

interface FeedbackState {
  toast: { message: string } | null;
  handOffFallback: HandOffFallback | null;
}

const initialState: FeedbackState = { toast: null, handOffFallback: null };

const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    toastShown(state, { payload: message }: PayloadAction<string>) {
      state.toast = { message };
    },
    toastHidden(state) {
      state.toast = null;
    },
    handOffFailed(state, { payload }: PayloadAction<HandOffFallback>) {
      state.handOffFallback = payload;
    },
    handOffFallbackClosed(state) {
      state.handOffFallback = null;
    },
  },
  selectors: {
    selectToast: state => state.toast,
    selectHandOffFallback: state => state.handOffFallback,
  },
});

export const feedbackReducer = feedbackSlice.reducer;
export const { toastShown, toastHidden, handOffFailed, handOffFallbackClosed } =
  feedbackSlice.actions;
export const { selectToast, selectHandOffFallback } = feedbackSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CheckInDelivery, LocalTimer } from '../../utils/checkInTimer';
import { accountErased, sessionEnded, sessionStarted } from './sessionSlice';

interface CheckInState {
  /** The timer that awaits a check-in. Only a response of the server sets or clears it. */
  timer: LocalTimer | null;
  delivery: CheckInDelivery | null;
  /** The server may have a timer or deadline that `timer` lacks, as after a lost response. */
  isStale: boolean;
  /** The timer whose check-in was unsent when the session ended. Only its owner receives it again. */
  interruptedTimerId: string | null;
  /** The deadline of the timer that was running when the session ended. */
  interruptedDueAt: number | null;
}

const initialState: CheckInState = {
  timer: null,
  delivery: null,
  isStale: false,
  interruptedTimerId: null,
  interruptedDueAt: null,
};

const checkInSlice = createSlice({
  name: 'checkIn',
  initialState,
  reducers: {
    timerReceived(state, { payload }: PayloadAction<LocalTimer | null>) {
      if (payload?.server.id !== state.timer?.server.id) {
        const wasInterrupted = payload?.server.id === state.interruptedTimerId;
        state.delivery = wasInterrupted ? 'undelivered' : null;
      }
      state.timer = payload;
      state.isStale = false;
    },
    timerInvalidated(state) {
      state.isStale = true;
    },
    checkInRequested(state) {
      if (state.timer) {
        state.delivery ??= 'sending';
      }
    },
    checkInAttemptFailed(state) {
      state.delivery = 'undelivered';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        sessionEnded,
        ({ timer, delivery, interruptedTimerId, interruptedDueAt }) => ({
          ...initialState,
          interruptedTimerId:
            timer && delivery ? timer.server.id : interruptedTimerId,
          interruptedDueAt: timer?.dueAt ?? interruptedDueAt,
        }),
      )
      .addCase(sessionStarted, state => {
        state.interruptedDueAt = null;
      })
      .addCase(accountErased, () => initialState),
  selectors: {
    selectCheckInTimer: state => state.timer,
    selectCheckInDelivery: state => state.delivery,
    selectHasPendingCheckIn: state => state.delivery !== null,
    selectIsTimerStale: state => state.isStale,
    selectInterruptedDueAt: state => state.interruptedDueAt,
  },
});

export const checkInReducer = checkInSlice.reducer;
export const {
  timerReceived,
  timerInvalidated,
  checkInRequested,
  checkInAttemptFailed,
} = checkInSlice.actions;
export const {
  selectCheckInTimer,
  selectCheckInDelivery,
  selectHasPendingCheckIn,
  selectIsTimerStale,
  selectInterruptedDueAt,
} = checkInSlice.selectors;

import { createSelector } from '@reduxjs/toolkit';
import { selectUserId } from '../slices/sessionSlice';
import type { QueuedWrite } from '../slices/writeQueueSlice';
import type { RootState } from '../types';

/** The signed-in user's pending and rejected writes, oldest first. */
export const selectOwnWrites = createSelector(
  [(state: RootState) => state.writeQueue.writes, selectUserId],
  (writes, userId) => writes.filter(write => write.userId === userId),
);

export function selectNextWrite(state: RootState): QueuedWrite | undefined {
  return selectOwnWrites(state).find(write => write.rejection === null);
}

import { createSelector } from '@reduxjs/toolkit';
import type { UserRead } from '../../api/generatedApi';
import { isProfileComplete } from '../../utils/profile';
import { selectUser } from '../slices/sessionSlice';
import { isWriteTo } from '../slices/writeQueueSlice';
import type { RootState } from '../types';
import { selectOwnWrites } from './writeQueueSelectors';

/** Pending and rejected saves of the profile form, oldest first. Each holds the whole profile. */
export const selectProfileWrites = createSelector([selectOwnWrites], writes =>
  writes
    .filter(write => isWriteTo(write, 'updateAccount'))
    .filter(write => 'name' in write.argument.userUpdate),
);

/** The user, with the edits that the server does not have yet. */
export const selectProfile = createSelector(
  [selectUser, (state: RootState) => selectProfileWrites(state).at(-1)],
  (user, write): UserRead | null =>
    user && write
      ? {
          ...user,
          ...write.argument.userUpdate,
          trackingEnabled: user.trackingEnabled,
        }
      : user,
);

export function selectIsProfileIncomplete(state: RootState): boolean {
  const profile = selectProfile(state);
  return profile !== null && !isProfileComplete(profile);
}

export function selectIsProfileRejected(state: RootState): boolean {
  return Boolean(selectProfileWrites(state).at(-1)?.rejection);
}

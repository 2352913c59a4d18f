import type { ProfileValues } from '../../utils/profile';
import { formatProfileNumbers } from '../../utils/profileSchema';
import { waitWithTimeout } from '../../utils/promises';
import { selectProfileWrites } from '../selectors/profileSelectors';
import { toastShown } from '../slices/feedbackSlice';
import { registrationChanged } from '../slices/registrationSlice';
import { selectUserId } from '../slices/sessionSlice';
import { writeDiscarded } from '../slices/writeQueueSlice';
import type { AppThunk } from '../types';
import { enqueueWrite, flushWriteQueue } from './writeQueueThunks';

/** After this time the traveller is told that the edit is still queued. */
const DELIVERY_TIMEOUT_MS = 3_000;

/** Queues `values`, which replace any earlier save that the server does not have. */
export function saveProfile(values: ProfileValues): AppThunk {
  return (dispatch, getState) => {
    const earlierWrites = selectProfileWrites(getState());
    const userUpdate = formatProfileNumbers(values, 'E.164');
    dispatch(enqueueWrite('updateAccount', { userUpdate }));
    earlierWrites.forEach(write => dispatch(writeDiscarded(write.id)));
    dispatch(registrationChanged({ profileDraft: null }));
  };
}

/** Saves `values`, and says whether the server has them. The write queue reports a rejection. */
export function editProfile(values: ProfileValues): AppThunk<Promise<void>> {
  return async (dispatch, getState, { i18n }) => {
    dispatch(saveProfile(values));
    await waitWithTimeout(dispatch(flushWriteQueue()), DELIVERY_TIMEOUT_MS);
    const write = selectProfileWrites(getState()).at(-1);
    if (selectUserId(getState()) !== null && !write?.rejection) {
      dispatch(
        toastShown(
          i18n.t(`registration.profile.${write ? 'queued' : 'saved'}`),
        ),
      );
    }
  };
}

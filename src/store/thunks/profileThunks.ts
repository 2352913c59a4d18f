import type { ProfileValues } from '../../utils/profile';
import { formatProfileNumbers } from '../../utils/profileSchema';
import { selectProfileWrites } from '../selectors/profileSelectors';
import { registrationChanged } from '../slices/registrationSlice';
import { writeDiscarded } from '../slices/writeQueueSlice';
import type { AppThunk } from '../types';
import { enqueueWrite } from './writeQueueThunks';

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

import { format } from 'date-fns/format';
import type { StayRead } from '../../api/generatedApi';
import type { RootState } from '../types';

export function selectStays(state: RootState): StayRead[] {
  return state.stays.items;
}

/** The stay that covers the phone's local day at time `now`. The latest start wins. */
export function selectCurrentStay(
  state: RootState,
  now: number,
): StayRead | undefined {
  const today = format(now, 'yyyy-MM-dd');
  return selectStays(state)
    .filter(stay => stay.startDate <= today && today <= stay.endDate)
    .sort((first, second) =>
      second.startDate.localeCompare(first.startDate),
    )[0];
}

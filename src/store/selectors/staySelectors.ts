import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { formatCalendarDate } from '../../utils/calendarDate';
import { compareStays, getStayPeriod, type LocalStay } from '../../utils/stays';
import { selectConfirmedStays } from '../slices/staysSlice';
import { isWriteTo, type QueuedWrite } from '../slices/writeQueueSlice';
import type { RootState } from '../types';
import { selectOwnWrites } from './writeQueueSelectors';

type StayQueuedWrite = QueuedWrite<'saveStay'> | QueuedWrite<'deleteStay'>;

function isStayWrite(write: QueuedWrite): write is StayQueuedWrite {
  return isWriteTo(write, 'saveStay') || isWriteTo(write, 'deleteStay');
}

/** Keeps its reference while only other endpoints' writes change. */
export const selectStayWrites = createSelector(
  [selectOwnWrites],
  writes => writes.filter(isStayWrite),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

function applyWrite(
  stays: Map<string, LocalStay>,
  write: StayQueuedWrite,
): void {
  const { id } = write.argument;
  const stay = stays.get(id);
  const rejectionCode = write.rejection?.code;
  if (write.endpoint === 'saveStay') {
    stays.set(id, {
      id,
      userId: write.userId,
      accommodation: '',
      lat: null,
      lng: null,
      ...write.argument.stayWrite,
      syncStatus: write.rejection ? 'saveRejected' : 'pending',
      rejectionCode,
    });
  } else if (stay && write.rejection) {
    stays.set(id, { ...stay, syncStatus: 'deleteRejected', rejectionCode });
  } else {
    stays.delete(id);
  }
}

/** The server's stays with the queued writes applied, latest start first. */
export const selectStays = createSelector(
  [selectConfirmedStays, selectStayWrites],
  (confirmedStays, writes) => {
    const stays = new Map<string, LocalStay>(
      confirmedStays.map(stay => [stay.id, { ...stay, syncStatus: 'synced' }]),
    );
    writes.forEach(write => applyWrite(stays, write));
    return [...stays.values()].sort(compareStays);
  },
);

export function selectStay(
  state: RootState,
  stayId: string | undefined,
): LocalStay | undefined {
  return selectStays(state).find(stay => stay.id === stayId);
}

/** The stay that covers the phone's local day at time `now`. The latest start has priority. */
export function selectCurrentStay(
  state: RootState,
  now: number,
): LocalStay | undefined {
  const today = formatCalendarDate(now);
  return selectStays(state).find(stay => getStayPeriod(stay, today) === 'now');
}

export function selectPendingDeletionCount(state: RootState): number {
  return selectStayWrites(state).filter(
    write => write.endpoint === 'deleteStay' && !write.rejection,
  ).length;
}

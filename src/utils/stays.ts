import type { StayRead, StayWrite } from '../api/generatedApi';
import { countDaysBetween, type CalendarDate } from './calendarDate';

type StaySyncStatus = 'synced' | 'pending' | 'saveRejected' | 'deleteRejected';

/** The server's stay with the traveller's queued write applied. */
export interface LocalStay extends StayRead {
  syncStatus: StaySyncStatus;
  rejectionCode?: string;
}

export type StayPeriod = 'now' | 'upcoming' | 'past';
export type StayDates = Pick<StayWrite, 'startDate' | 'endDate'>;

export function isStayRejected({ syncStatus }: LocalStay): boolean {
  return syncStatus === 'saveRejected' || syncStatus === 'deleteRejected';
}

export function getStayPeriod(
  { startDate, endDate }: StayDates,
  today: CalendarDate,
): StayPeriod {
  if (endDate < today) {
    return 'past';
  }
  return startDate > today ? 'upcoming' : 'now';
}

/** Latest start first, then by id: the server's order, so that both choose the same current stay. */
export function compareStays(first: StayRead, second: StayRead): number {
  if (first.startDate !== second.startDate) {
    return first.startDate > second.startDate ? -1 : 1;
  }
  return first.id < second.id ? -1 : 1;
}

/** `stays` is in `compareStays` order. Each group begins with the start nearest to `today`. */
export function groupStays(
  stays: LocalStay[],
  today: CalendarDate,
): Record<StayPeriod, LocalStay[]> {
  const groups: Record<StayPeriod, LocalStay[]> = {
    now: [],
    upcoming: [],
    past: [],
  };
  stays.forEach(stay => groups[getStayPeriod(stay, today)].push(stay));
  groups.upcoming.reverse();
  return groups;
}

/** Counts the first and the last day. */
export function countStayDays({ startDate, endDate }: StayDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

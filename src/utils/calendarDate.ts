import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time zone, as "2027-01-13". String order is date order. */
export type CalendarDate = string;

/** The phone's local day at `time`. */
export function formatCalendarDate(time: number | Date): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** Local noon, because daylight saving time skips midnight in some zones. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return differenceInCalendarDays(
    parseCalendarDate(end),
    parseCalendarDate(start),
  );
}

import { useTranslation } from 'react-i18next';
import type { StayRead } from '../api/generatedApi';
import {
  countDaysBetween,
  parseCalendarDate,
  type CalendarDate,
} from '../utils/calendarDate';
import { countStayDays, type StayDates } from '../utils/stays';
import { useFormatters } from './useFormatters';

interface StayFormatters {
  /** "Nairobi, Kenya" */
  formatStayTitle(stay: StayRead): string;
  /** "11 – 19 Jan", with the year if it is not the current one. */
  formatDateRange(dates: StayDates): string;
  /** "day 3 of 9" for a current stay, "in 20 days" for an upcoming one. */
  formatStayProgress(dates: StayDates, today: CalendarDate): string;
}

export function useStayFormatters(): StayFormatters {
  const { t } = useTranslation();
  const { formatCountryName, formatDate, formatDatePattern } = useFormatters();

  function formatStayTitle({ city, countryCode }: StayRead): string {
    const countryName = formatCountryName(countryCode);
    return city === countryName ? city : `${city}, ${countryName}`;
  }

  function formatDateRange({ startDate, endDate }: StayDates): string {
    const start = parseCalendarDate(startDate);
    const end = parseCalendarDate(endDate);
    if (startDate === endDate) {
      return formatDate(end);
    }
    if (start.getFullYear() !== end.getFullYear()) {
      return [start, end]
        .map(date => formatDatePattern(date, t('common.format.date')))
        .join(' – ');
    }
    const isSameMonth = start.getMonth() === end.getMonth();
    const startPattern = t(
      isSameMonth ? 'stays.format.dayOfMonth' : 'common.format.day',
    );
    return `${formatDatePattern(start, startPattern)} – ${formatDate(end)}`;
  }

  function formatStayProgress(dates: StayDates, today: CalendarDate): string {
    const elapsedDayCount = countDaysBetween(dates.startDate, today);
    return elapsedDayCount < 0
      ? t('stays.startsIn', { count: -elapsedDayCount })
      : t('stays.dayOfStay', {
          day: elapsedDayCount + 1,
          dayCount: countStayDays(dates),
        });
  }

  return { formatStayTitle, formatDateRange, formatStayProgress };
}

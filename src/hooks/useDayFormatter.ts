import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

/** Returns a function that gives "Today", "Yesterday" or "Tue 12 Jan". */
export function useDayFormatter(): (time: Date | number) => string {
  const { t } = useTranslation();
  const { formatDate, formatDatePattern } = useFormatters();
  return time => {
    if (isToday(time)) {
      return t('common.today');
    }
    return isYesterday(time)
      ? t('common.yesterday')
      : `${formatDatePattern(time, 'EEE')} ${formatDate(time)}`;
  };
}

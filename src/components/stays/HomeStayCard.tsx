import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import { selectStays } from '../../store/selectors/staySelectors';
import { formatCalendarDate } from '../../utils/calendarDate';
import { groupStays } from '../../utils/stays';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { StaySummary } from './StaySummary';

/** The current stay, or else the next one. */
export function HomeStayCard(): ReactElement | null {
  const { t } = useTranslation();
  const today = formatCalendarDate(useCurrentTime());
  const { now, upcoming } = groupStays(useAppSelector(selectStays), today);
  const stay = now[0] ?? upcoming[0];
  if (!stay) {
    return null;
  }
  return (
    <>
      <SectionTitle
        isProminent
        title={t(now[0] ? 'stays.home.current' : 'stays.home.next')}
      />
      <RowGroup>
        <StaySummary stay={stay} today={today} />
      </RowGroup>
    </>
  );
}

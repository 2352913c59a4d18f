import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import { selectStays } from '../../store/selectors/staySelectors';
import { formatCalendarDate } from '../../utils/calendarDate';
import { groupStays } from '../../utils/stays';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { HomeStaysRow } from '../stays/HomeStaysRow';
import { StaySummary } from '../stays/StaySummary';

/** The current stay, or else the next one, above the link to all stays. */
export function StaysSection(): ReactElement {
  const { t } = useTranslation();
  const today = formatCalendarDate(useCurrentTime());
  const { now, upcoming } = groupStays(useAppSelector(selectStays), today);
  const stay = now[0] ?? upcoming[0];
  const stayTitle = t(now[0] ? 'stays.home.current' : 'stays.home.next');
  return (
    <>
      <SectionTitle
        isProminent
        title={stay ? stayTitle : t('home.section.trips')}
      />
      <RowGroup>
        {stay && <StaySummary stay={stay} today={today} />}
        <HomeStaysRow />
      </RowGroup>
    </>
  );
}

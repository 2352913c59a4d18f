import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectCheckInTimer } from '../../store/slices/checkInSlice';
import { selectServiceItems } from '../../store/slices/serviceItemsSlice';
import { selectHasFeature } from '../../store/slices/sessionSlice';
import { CheckInRow } from '../checkIn/CheckInRow';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { HomePlacesRow } from '../map/HomePlacesRow';
import { ServicesRow } from '../services/ServicesRow';

/** Places, and the rows for what the employer has contracted. */
export function SupportSection(): ReactElement {
  const { t } = useTranslation();
  const hasServices = useAppSelector(selectServiceItems).length > 0;
  const canStartTimer = useAppSelector(
    state =>
      selectHasFeature(state, 'check_in_timer') && !selectCheckInTimer(state),
  );
  return (
    <>
      <SectionTitle isProminent title={t('home.section.support')} />
      <RowGroup>
        <HomePlacesRow />
        {canStartTimer && <CheckInRow />}
        {hasServices && <ServicesRow />}
      </RowGroup>
    </>
  );
}

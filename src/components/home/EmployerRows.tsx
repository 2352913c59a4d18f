import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectCheckInTimer } from '../../store/slices/checkInSlice';
import { selectServiceItems } from '../../store/slices/serviceItemsSlice';
import { selectHasFeature } from '../../store/slices/sessionSlice';
import { CheckInRow } from '../checkIn/CheckInRow';
import { RowGroup } from '../common/RowGroup';
import { ServicesRow } from '../services/ServicesRow';

/** The rows that exist only if the employer has contracted something for them. */
export function EmployerRows(): ReactElement | null {
  const hasServices = useAppSelector(selectServiceItems).length > 0;
  const canStartTimer = useAppSelector(
    state =>
      selectHasFeature(state, 'check_in_timer') && !selectCheckInTimer(state),
  );
  if (!hasServices && !canStartTimer) {
    return null;
  }
  return (
    <RowGroup>
      {canStartTimer && <CheckInRow />}
      {hasServices && <ServicesRow />}
    </RowGroup>
  );
}

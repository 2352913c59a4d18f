import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCheckInDelivery } from '../../store/slices/checkInSlice';
import { submitCheckIn } from '../../store/thunks/checkInThunks';
import type { LocalTimer } from '../../utils/checkInTimer';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ExtendTimerSheet } from './ExtendTimerSheet';

interface TimerActionsProps {
  timer: LocalTimer;
  canExtend: boolean;
}

/** Renders nothing while a check-in is being retried. */
export function TimerActions({
  timer,
  canExtend,
}: TimerActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const delivery = useAppSelector(selectCheckInDelivery);
  const [isExtending, setIsExtending] = useState(false);
  if (delivery === 'undelivered') {
    return null;
  }
  return (
    <>
      <ButtonRow>
        <Button
          label={t('extras.checkIn.submit')}
          icon="check-circle"
          variant="success"
          isBusy={delivery === 'sending'}
          onPress={() => dispatch(submitCheckIn())}
        />
        {canExtend && (
          <Button
            label={t('extras.checkIn.extend.open')}
            icon="timer-plus-outline"
            variant="secondary"
            isDisabled={delivery === 'sending'}
            onPress={() => setIsExtending(true)}
          />
        )}
      </ButtonRow>
      {isExtending && canExtend && (
        <ExtendTimerSheet timer={timer} onClose={() => setIsExtending(false)} />
      )}
    </>
  );
}

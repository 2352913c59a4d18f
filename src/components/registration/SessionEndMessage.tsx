import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectInterruptedAlertState } from '../../store/selectors/sessionSelectors';
import { selectInterruptedDueAt } from '../../store/slices/checkInSlice';
import {
  selectClient,
  type SessionEndReason,
} from '../../store/slices/sessionSlice';
import { roundToMinute } from '../../utils/checkInTimer';
import { Notice } from '../common/Notice';
import { CallHotlineButton } from '../emergency/CallHotlineButton';
import { StepHeading } from './StepHeading';

interface SessionEndMessageProps {
  reason: SessionEndReason;
}

export function SessionEndMessage({
  reason,
}: SessionEndMessageProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const clientName = useAppSelector(selectClient)?.name;
  const alertState = useAppSelector(selectInterruptedAlertState);
  const timerDueAt = useAppSelector(selectInterruptedDueAt);
  return (
    <>
      {alertState && (
        <Notice
          icon="alarm-light"
          tone="danger"
          title={t(`registration.interruptedAlert.${alertState}.title`)}
          message={t(`registration.interruptedAlert.${alertState}.message`)}
        />
      )}
      {timerDueAt !== null && (
        <Notice
          icon="timer-alert-outline"
          tone="warning"
          title={t('registration.interruptedTimer.title', {
            time: formatTime(roundToMinute(timerDueAt)),
          })}
          message={t('registration.interruptedTimer.message')}
        />
      )}
      {(alertState !== null || timerDueAt !== null) && (
        <CallHotlineButton variant="danger" />
      )}
      <StepHeading title={t(`registration.sessionEnd.${reason}.title`)}>
        {t(`registration.sessionEnd.${reason}.message`, { clientName })}
      </StepHeading>
    </>
  );
}

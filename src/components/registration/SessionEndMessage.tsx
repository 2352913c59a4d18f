import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectInterruptedAlertState } from '../../store/selectors/sessionSelectors';
import {
  selectClient,
  type SessionEndReason,
} from '../../store/slices/sessionSlice';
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
  const clientName = useAppSelector(selectClient)?.name;
  const alertState = useAppSelector(selectInterruptedAlertState);
  return (
    <>
      {alertState && (
        <>
          <Notice
            icon="alarm-light"
            tone="danger"
            title={t(`registration.interruptedAlert.${alertState}.title`)}
            message={t(`registration.interruptedAlert.${alertState}.message`)}
          />
          <CallHotlineButton variant="danger" />
        </>
      )}
      <StepHeading title={t(`registration.sessionEnd.${reason}.title`)}>
        {t(`registration.sessionEnd.${reason}.message`, { clientName })}
      </StepHeading>
    </>
  );
}

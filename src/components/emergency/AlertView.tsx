import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertSteps } from '../../hooks/useAlertSteps';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsConnectionLost } from '../../store/selectors/alertSelectors';
import { selectLatestOfficerMessage } from '../../store/selectors/messageSelectors';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import { cancelAlert, reportSafe } from '../../store/thunks/alertThunks';
import { composeAlertSms } from '../../store/thunks/handOffThunks';
import { getAlertPhase } from '../../utils/alertPhase';
import { isAlertOpen, type LocalAlert } from '../../utils/localAlert';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { HeroScreen } from '../common/HeroScreen';
import { StepList } from '../common/StepList';
import { AlertEndButton } from './AlertEndButton';
import { AlertHero } from './AlertHero';
import { CallHotlineButton } from './CallHotlineButton';
import { LocalHelpRows } from './LocalHelpRows';
import { NearestHospitalButton } from './NearestHospitalButton';
import { OfficerReplyCard } from './OfficerReplyCard';
import { OtherAlertNotices } from './OtherAlertNotices';
import { PHASE_APPEARANCES } from './phaseAppearance';

interface AlertViewProps {
  alert: LocalAlert;
}

export function AlertView({ alert }: AlertViewProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useCurrentTime(1_000);
  const isOnline = useAppSelector(selectIsOnline);
  const threadId = alert.server?.threadId;
  const reply = useAppSelector(state =>
    selectLatestOfficerMessage(state, threadId),
  );
  const isConnectionLost = useAppSelector(state =>
    selectIsConnectionLost(state, alert, now),
  );
  const steps = useAlertSteps(alert, now, isConnectionLost);
  const phase = getAlertPhase(alert, now);
  const isCallUrgent =
    phase === 'sending' || phase === 'notDelivered' || phase === 'unanswered';
  const isShortScreen = useIsShortScreen();
  const isCallFirst = isCallUrgent || (isShortScreen && isAlertOpen(alert));
  useAnnouncement(t(`emergency.title.${phase}`));

  function openThread(): void {
    if (threadId) {
      navigation.navigate('Thread', { threadId });
    }
  }

  const callButton = (
    <CallHotlineButton variant={isAlertOpen(alert) ? 'primary' : 'secondary'} />
  );
  const smsButton = (alert.deliveredAt === null || isConnectionLost) && (
    <Button
      label={t('emergency.textHotline')}
      icon="message-alert-outline"
      variant="secondary"
      onPress={() => dispatch(composeAlertSms(alert))}
    />
  );
  const messageButton = threadId && (
    <Button
      label={t('emergency.message')}
      icon="message-text-outline"
      variant="secondary"
      onPress={openThread}
    />
  );

  return (
    <HeroScreen
      heroColor={PHASE_APPEARANCES[phase].fill}
      hero={
        <AlertHero
          alert={alert}
          phase={phase}
          isOnline={isOnline && !isConnectionLost}
          onMinimise={navigation.goBack}
        />
      }
      footer={
        <AlertEndButton
          alert={alert}
          now={now}
          onCancel={() => dispatch(cancelAlert(alert.id))}
          onReportSafe={() => dispatch(reportSafe(alert.id))}
          onClose={navigation.goBack}
        />
      }
    >
      {isCallFirst && callButton}
      <OtherAlertNotices displayedAlertId={alert.id} now={now} />
      {reply && <OfficerReplyCard message={reply} onReply={openThread} />}
      {isCallUrgent ? (
        <>
          {smsButton}
          {messageButton}
          <StepList steps={steps} />
          <LocalHelpRows />
        </>
      ) : (
        <>
          <StepList steps={steps} />
          {!isCallFirst && callButton}
          {isConnectionLost && smsButton}
          <ButtonRow>
            {messageButton}
            <NearestHospitalButton />
          </ButtonRow>
        </>
      )}
    </HeroScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StepHeading } from './StepHeading';
import { StepScreen } from './StepScreen';

interface CameraExplanationProps {
  onContinue(): void;
}

/** Shown before the system's permission prompt. */
export function CameraExplanation({
  onContinue,
}: CameraExplanationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const title = t('registration.scanner.explanationTitle');
  const message = t('registration.scanner.explanation');
  return (
    <StepScreen
      stepNumber={1}
      caption={t('registration.invitation.caption')}
      title={t('registration.invitation.title')}
      footer={
        <>
          <Button
            label={t('registration.scanner.useCamera')}
            icon="camera-outline"
            onPress={onContinue}
          />
          <Button
            label={t('registration.scanner.enterByHand')}
            variant="plain"
            onPress={() => navigation.navigate('InvitationCode')}
          />
        </>
      }
    >
      {isShortScreen ? (
        <StepHeading title={title}>{message}</StepHeading>
      ) : (
        <EmptyState icon="qrcode-scan" title={title} message={message} />
      )}
    </StepScreen>
  );
}

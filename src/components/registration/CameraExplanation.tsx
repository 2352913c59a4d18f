import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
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
      <EmptyState
        icon="qrcode-scan"
        title={t('registration.scanner.explanationTitle')}
        message={t('registration.scanner.explanation')}
      />
    </StepScreen>
  );
}

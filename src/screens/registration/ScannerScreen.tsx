import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { CameraExplanation } from '../../components/registration/CameraExplanation';
import { InvitationCodeForm } from '../../components/registration/InvitationCodeForm';
import { InvitationScanner } from '../../components/registration/InvitationScanner';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPermission } from '../../store/slices/deviceSlice';
import { requestPermission } from '../../store/thunks/permissionThunks';

export function ScannerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useRuntime().services;
  const status = useAppSelector(state => selectPermission(state, 'camera'));
  // On Android the status stays `requestable` after a refusal.
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  async function promptForCamera(): Promise<void> {
    await dispatch(requestPermission('camera'));
    setIsPromptAnswered(true);
  }

  if (status === 'unavailable' || hasCameraFailed) {
    return (
      <InvitationCodeForm
        notice={
          <Notice
            icon="camera-off-outline"
            title={t('registration.scanner.noCameraTitle')}
            message={t('registration.scanner.noCamera')}
          />
        }
      />
    );
  }
  if (status === 'granted') {
    return (
      <InvitationScanner onCameraUnavailable={() => setHasCameraFailed(true)} />
    );
  }
  if (status === 'blocked' || isPromptAnswered) {
    return (
      <InvitationCodeForm
        notice={
          <Notice
            icon="camera-off-outline"
            tone="warning"
            title={t('registration.scanner.deniedTitle')}
            message={t('registration.scanner.denied')}
            action={{
              label: t('common.openSettings'),
              onPress: permissions.openSystemSettings,
            }}
          />
        }
      />
    );
  }
  return <CameraExplanation onContinue={promptForCamera} />;
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmergencyShortcut } from '../../components/registration/EmergencyShortcut';
import { PermissionRequestCard } from '../../components/registration/PermissionRequestCard';
import { StepScreen } from '../../components/registration/StepScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPermission } from '../../store/slices/deviceSlice';
import { registrationChanged } from '../../store/slices/registrationSlice';
import { SETUP_PERMISSION_NAMES } from '../../store/thunks/registrationThunks';

export function PermissionSetupScreen({
  navigation,
}: RootScreenProps<'PermissionSetup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasOpenRequest = useAppSelector(state =>
    SETUP_PERMISSION_NAMES.some(
      name => selectPermission(state, name) === 'requestable',
    ),
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(registrationChanged({ isPermissionSetupPending: false })),
      ),
    [dispatch, navigation],
  );

  return (
    <StepScreen
      caption={t('registration.permissions.caption')}
      title={t('registration.permissions.title')}
      leadingAction={<EmergencyShortcut />}
      footer={
        <Button
          label={t(
            hasOpenRequest
              ? 'registration.permissions.skip'
              : 'registration.permissions.finish',
          )}
          variant={hasOpenRequest ? 'plain' : 'primary'}
          onPress={navigation.goBack}
        />
      }
    >
      {SETUP_PERMISSION_NAMES.map(name => (
        <PermissionRequestCard key={name} name={name} />
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('registration.permissions.changeLater')}
      </AppText>
    </StepScreen>
  );
}

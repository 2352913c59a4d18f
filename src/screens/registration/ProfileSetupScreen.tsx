import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { EmergencyShortcut } from '../../components/registration/EmergencyShortcut';
import { ProfileFields } from '../../components/registration/ProfileFields';
import { StepScreen } from '../../components/registration/StepScreen';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  registrationChanged,
  selectIsPermissionSetupPending,
} from '../../store/slices/registrationSlice';
import { saveProfile } from '../../store/thunks/profileThunks';

export function ProfileSetupScreen({
  navigation,
}: RootScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  const isPermissionSetupPending = useAppSelector(
    selectIsPermissionSetupPending,
  );
  const { subscribe } = form;

  // The draft is stored, so leaving the screen or restarting the app loses nothing.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          dispatch(registrationChanged({ profileDraft: { ...values } })),
      }),
    [dispatch, subscribe],
  );

  function openNextScreen(): void {
    if (isPermissionSetupPending) {
      navigation.replace('PermissionSetup');
    } else {
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit(values => {
    dispatch(saveProfile(values));
    openNextScreen();
  });

  return (
    <StepScreen
      stepNumber={3}
      caption={t('registration.profile.caption')}
      title={t('registration.profile.title')}
      leadingAction={<EmergencyShortcut />}
      footer={
        <ButtonRow>
          <Button
            label={t('registration.profile.later')}
            variant="secondary"
            onPress={openNextScreen}
          />
          <Button label={t('common.continue')} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <ProfileFields form={form} />
    </StepScreen>
  );
}

import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ProfileFields } from '../../components/registration/ProfileFields';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectProfileWrites } from '../../store/selectors/profileSelectors';
import { editProfile } from '../../store/thunks/profileThunks';

export function EditProfileScreen({
  navigation,
}: RootScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentWrite = useAppSelector(selectProfileWrites).at(-1);
  const form = useProfileForm();
  const { isDirty, isSubmitSuccessful } = form.formState;

  // Runs after the render that disables the guard, which would otherwise intercept it.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  const submitForm = form.handleSubmit(values => {
    dispatch(editProfile(values));
  });

  return (
    <Screen
      title={t('registration.profile.editTitle')}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      {unsentWrite && !isSubmitSuccessful && (
        <Notice
          icon={
            unsentWrite.rejection ? 'alert-outline' : 'cloud-upload-outline'
          }
          tone={unsentWrite.rejection ? 'warning' : 'info'}
          message={t(
            unsentWrite.rejection
              ? 'registration.profile.rejected'
              : 'registration.profile.queued',
          )}
        />
      )}
      <ProfileFields form={form} />
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsProfileIncomplete,
  selectIsProfileRejected,
} from '../../store/selectors/profileSelectors';
import { Notice } from '../common/Notice';

export function ProfileReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isIncomplete = useAppSelector(selectIsProfileIncomplete);
  const isRejected = useAppSelector(selectIsProfileRejected);
  if (isRejected) {
    return (
      <Notice
        icon="alert-outline"
        tone="warning"
        message={t('registration.profile.rejectedReminder')}
        action={{
          label: t('registration.profile.editTitle'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    );
  }
  return isIncomplete ? (
    <Notice
      icon="account-edit-outline"
      message={t('registration.profile.reminder')}
      action={{
        label: t('registration.profile.finish'),
        onPress: () => navigation.navigate('ProfileSetup'),
      }}
    />
  ) : null;
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

export function NearestHospitalButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.nearestHospital')}
      icon="hospital-box"
      variant="secondary"
      onPress={() => navigation.navigate('NearestHospital')}
    />
  );
}

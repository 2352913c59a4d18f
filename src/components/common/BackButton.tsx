import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../theme/colors';
import { IconButton } from './IconButton';

interface BackButtonProps {
  color?: ColorName;
}

export function BackButton({ color }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color={color}
      onPress={navigation.goBack}
    />
  );
}

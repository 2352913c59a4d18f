import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { IconButton } from './IconButton';

interface BackButtonProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function BackButton(props: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={navigation.goBack}
      {...props}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from './IconButton';

interface CloseButtonProps {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function CloseButton(props: CloseButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      label={t('common.close')}
      color="textSecondary"
      {...props}
    />
  );
}

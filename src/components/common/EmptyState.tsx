import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { TONES, type Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const iconSize = useIsShortScreen() ? 88 : 128;
  return (
    <View style={styles.container}>
      <HaloIcon icon={icon} size={iconSize} {...TONES[tone]} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});

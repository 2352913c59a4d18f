import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink, type TextLinkProps } from './TextLink';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: TextLinkProps;
}

/** A tinted message inside a screen: offline, a missing permission, a failed save. */
export function Notice({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.body}>
        {title && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {action && <TextLink color={foreground} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xs },
});

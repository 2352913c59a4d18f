import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { TONES, type Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';
import { Overlay } from './Overlay';

export interface DialogProps {
  icon: IconName;
  tone?: Tone;
  /** A short line above the title. */
  caption?: string;
  title: string;
  message?: string;
  /** Covers any other overlay, and ignores a tap outside. */
  isUrgent?: boolean;
  onClose(): void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({
  icon,
  tone = 'info',
  caption,
  title,
  message,
  isUrgent,
  onClose,
  footer,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const iconSize = useIsShortScreen() ? 56 : 88;
  const marginVertical = Math.max(useSafeAreaInsets().top, spacing.xxxl);
  return (
    <Overlay
      label={title}
      onClose={onClose}
      alignment="center"
      isUrgent={isUrgent}
    >
      <View
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, marginVertical },
        ]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            footer !== undefined && styles.contentAboveFooter,
          ]}
        >
          <HaloIcon icon={icon} size={iconSize} {...TONES[tone]} />
          {caption && (
            <AppText variant="caption" color="textSecondary" align="center">
              {caption}
            </AppText>
          )}
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          {message && (
            <AppText align="center" style={styles.message}>
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  contentAboveFooter: { paddingBottom: 0 },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  message: { marginBottom: spacing.sm },
});

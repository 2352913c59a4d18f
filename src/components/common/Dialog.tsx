import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      alignment="center"
      isUrgent={isUrgent}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor: colors.surface }]}
        contentContainerStyle={styles.content}
      >
        <HaloIcon icon={icon} size={88} {...TONES[tone]} />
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '90%',
    maxWidth: 400,
    marginVertical: spacing.xxxl,
    borderRadius: radii.sheet,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  message: { marginBottom: spacing.sm },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldDescription {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldDescription {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline, hint and error around a form control. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const idleColor = isFocused ? colors.link : colors.controlBorder;
  const borderColor = error ? colors.dangerText : idleColor;
  const boxShadow = isFocused || error ? `0 0 0 1px ${borderColor}` : undefined;
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.outline,
          { backgroundColor: colors.surface, borderColor, boxShadow },
        ]}
      >
        {children}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});

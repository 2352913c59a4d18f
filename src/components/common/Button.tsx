import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill: ColorName;
  text: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { fill: 'primary', text: 'onFill' },
  danger: { fill: 'danger', text: 'onFill' },
  success: { fill: 'success', text: 'onFill' },
  secondary: { fill: 'surface', text: 'text', border: 'border' },
  dangerOutline: { fill: 'surface', text: 'dangerText', border: 'border' },
  overlay: { fill: 'onFillOverlay', text: 'onFill' },
  plain: { fill: 'transparent', text: 'link' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { fill: 'border', text: 'textSecondary' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const {
    fill,
    text,
    border = 'transparent',
  }: ButtonColors = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <AppText
        variant="bodyStrong"
        color={text}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});

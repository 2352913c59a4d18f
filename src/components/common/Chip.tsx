import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single-choice filter. */
export function Chip({
  label,
  icon,
  iconColor = 'link',
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const { colors, isDark } = useTheme();
  const selectedFill = isDark ? colors.primary : colors.header;
  const backgroundColor = isSelected ? selectedFill : colors.surface;
  const borderColor = isSelected ? selectedFill : colors.border;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      {icon && (
        <Icon name={icon} size={16} color={isSelected ? 'onFill' : iconColor} />
      )}
      <AppText variant="captionStrong" color={isSelected ? 'onFill' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
});

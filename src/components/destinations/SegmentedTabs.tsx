import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface SegmentedTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  const { colors, isDark } = useTheme();
  const trackFill = {
    backgroundColor: isDark ? colors.surface : colors.border,
  };
  const selectedFill = {
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: shadows.card,
  };
  return (
    <View role="tablist" style={[styles.track, trackFill]}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && selectedFill]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.control,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '42%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerAction?: ReactNode;
  color?: ColorName;
}

export function ScreenHeader({
  title,
  isTab = false,
  headerAction,
  color,
}: ScreenHeaderProps): ReactElement {
  const marginTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.header, isTab && styles.tabHeader, { marginTop }]}>
      {!isTab && <BackButton color={color} />}
      <AppText
        role="heading"
        variant={isTab ? 'display' : 'headline'}
        color={color}
        numberOfLines={2}
        {...(!isTab && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  tabHeader: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface HeroTitleBarProps {
  title: string;
  color?: ColorName;
}

/** The back button and title at the top of a HeroScreen's `hero`. */
export function HeroTitleBar({
  title,
  color = 'onFill',
}: HeroTitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <BackButton color={color} />
      <AppText
        role="heading"
        variant="headline"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  title: { flex: 1 },
});

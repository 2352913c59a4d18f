import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import outlines from '../../assets/countryOutlines.json';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const OUTLINES: Partial<Record<string, string>> = outlines;

interface CountryOutlineProps {
  countryCode: string;
}

/** The country's shape, as a background at the right edge of its parent. */
export function CountryOutline({
  countryCode,
}: CountryOutlineProps): ReactElement | null {
  const { colors } = useTheme();
  const path = OUTLINES[countryCode];
  if (!path) {
    return null;
  }
  return (
    <View aria-hidden style={styles.outline}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120">
        <Path
          d={path}
          fill={colors.onFill}
          fillOpacity={0.1}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -spacing.md,
    width: 148,
    pointerEvents: 'none',
  },
});

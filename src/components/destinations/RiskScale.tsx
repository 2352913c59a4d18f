import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import {
  isRiskLevel,
  RISK_LEVELS,
  RISK_SCALE_COLORS,
} from '../../theme/riskLevels';
import { useTheme } from '../../theme/ThemeContext';

interface RiskScaleProps {
  level: number | null | undefined;
}

/** Decorative: the badge beside it states the level. */
export function RiskScale({ level }: RiskScaleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.scale}>
      {RISK_LEVELS.map(step => {
        const isFilled = isRiskLevel(level) && step <= level;
        const backgroundColor = isFilled
          ? RISK_SCALE_COLORS[level]
          : colors.onFillOverlay;
        return <View key={step} style={[styles.step, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill },
});

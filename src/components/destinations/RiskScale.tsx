import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { isRiskLevel, RISK_COLORS, RISK_LEVELS } from '../../theme/riskLevels';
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
          ? RISK_COLORS[level].fill
          : colors.onFillOverlay;
        // The darker levels have too little contrast against the navy header without an outline.
        const borderColor = isFilled
          ? colors.onFillOverlay
          : colors.transparent;
        return (
          <View
            key={step}
            style={[styles.step, { backgroundColor, borderColor }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.pill, borderWidth: 1 },
});

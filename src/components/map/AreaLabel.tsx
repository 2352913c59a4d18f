import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { isRiskLevel, RISK_COLORS } from '../../theme/riskLevels';
import { AppText } from '../common/AppText';

interface AreaLabelProps {
  level: number;
}

/** A RiskBadge that is small enough to leave its area visible. */
export function AreaLabel({ level }: AreaLabelProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isRiskLevel(level)) {
    return null;
  }
  const { fill, text } = RISK_COLORS[level];
  return (
    <View style={[styles.label, { backgroundColor: fill }]}>
      <AppText
        variant="captionStrong"
        color={text}
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {`${level} ${t(`common.risk.level${level}`)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.sm - 2, borderRadius: radii.pill },
  text: { fontSize: 11 },
});

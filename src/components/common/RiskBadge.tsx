import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { isRiskLevel, RISK_COLORS } from '../../theme/riskLevels';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RiskBadgeProps {
  /** null reads "Not assessed". */
  level: number | null;
}

function RiskBadgeView({ level }: RiskBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!isRiskLevel(level)) {
    return (
      <View style={[styles.badge, { backgroundColor: colors.background }]}>
        <AppText variant="caption" color="textSecondary">
          {t('common.risk.notAssessed')}
        </AppText>
      </View>
    );
  }
  const name = t(`common.risk.level${level}`);
  const { fill, text } = RISK_COLORS[level];
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.risk.label', { level, name })}
      style={[styles.badge, { backgroundColor: fill }]}
    >
      <Icon name="shield-half-full" size={14} color={text} />
      <AppText
        variant="captionStrong"
        color={text}
      >{`${level} ${name}`}</AppText>
    </View>
  );
}

export const RiskBadge = memo(RiskBadgeView);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

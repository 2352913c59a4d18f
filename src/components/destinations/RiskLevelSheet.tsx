import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { RISK_LEVELS } from '../../theme/riskLevels';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { RiskBadge } from '../common/RiskBadge';

interface RiskLevelSheetProps {
  onClose(): void;
}

export function RiskLevelSheet({ onClose }: RiskLevelSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('destinations.levels.title')} onClose={onClose}>
      {RISK_LEVELS.map(level => (
        <View key={level} accessible tabIndex={0} style={styles.level}>
          <RiskBadge level={level} />
          <AppText color="textSecondary">
            <AppText variant="bodyStrong">
              {t(`destinations.levels.meaning${level}`)}.
            </AppText>{' '}
            {t(`destinations.levels.description${level}`)}
          </AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  level: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.xs },
});

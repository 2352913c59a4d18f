import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CountryContentResult } from '../../hooks/useCountryContent';
import { useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { sizes, spacing } from '../../theme/metrics';
import { isRiskLevel } from '../../theme/riskLevels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CacheStatus } from './CacheStatus';
import { CountryHeading } from './CountryHeading';
import { CountryOutline } from './CountryOutline';
import { RiskLevelSheet } from './RiskLevelSheet';

interface DestinationHeroProps {
  countryCode: string;
  visibleContent: CountryContentResult<unknown>;
}

export function DestinationHero({
  countryCode,
  visibleContent,
}: DestinationHeroProps): ReactElement {
  const { t } = useTranslation();
  const level = useAppSelector(
    state => selectCountrySummary(state, countryCode)?.level,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.hero}>
      <CountryOutline countryCode={countryCode} />
      <CountryHeading countryCode={countryCode} />
      {isRiskLevel(level) && (
        <Touchable
          accessibilityHint={t('destinations.levels.title')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.meaning}
        >
          <Icon name="information-outline" size={16} color="onFill" />
          <AppText
            variant="bodyStrong"
            color="onFill"
            style={styles.meaningText}
          >
            {t(`destinations.levels.meaning${level}`)}
          </AppText>
        </Touchable>
      )}
      <CacheStatus countryCode={countryCode} content={visibleContent} />
      {isSheetOpen && <RiskLevelSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md },
  meaning: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  meaningText: { flexShrink: 1 },
});

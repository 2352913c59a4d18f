import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { selectUser } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { CountryFlag } from '../common/CountryFlag';
import { RiskBadge } from '../common/RiskBadge';
import { TrackingIndicator } from '../tracking/TrackingIndicator';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const greeting = t(`home.greeting.${getDayPeriod(useCurrentTime())}`);
  const firstName = useAppSelector(selectUser)?.name?.split(' ')[0];
  const countryCode = useCurrentCountry()?.countryCode;
  const summary = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  return (
    <View style={styles.header}>
      <AppText color="onFillSecondary">
        {[greeting, firstName].filter(Boolean).join(', ')}
      </AppText>
      <View style={styles.countryRow}>
        {countryCode && <CountryFlag countryCode={countryCode} />}
        <AppText
          role="heading"
          variant="display"
          color="onFill"
          style={styles.countryName}
        >
          {countryCode
            ? formatCountryName(countryCode)
            : t('home.unknownCountry')}
        </AppText>
        {summary && <RiskBadge level={summary.level} />}
      </View>
      <TrackingIndicator />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  countryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  countryName: { flex: 1 },
});

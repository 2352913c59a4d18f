import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { CountryFlag } from '../common/CountryFlag';
import { RiskBadge } from '../common/RiskBadge';
import { RiskScale } from './RiskScale';

const MAX_DISPLAY_NAME_LENGTH = 12;

interface CountryHeadingProps {
  countryCode: string;
}

/** A country's flag, name and risk level on the navy header. */
export function CountryHeading({
  countryCode,
}: CountryHeadingProps): ReactElement {
  const name = useFormatters().formatCountryName(countryCode);
  const summary = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <View style={styles.country}>
          <CountryFlag countryCode={countryCode} />
          <AppText
            role="heading"
            variant={
              name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'
            }
            color="onFill"
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
        {summary && <RiskBadge level={summary.level} />}
      </View>
      <RiskScale level={summary?.level} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  country: {
    minHeight: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flexShrink: 1 },
});

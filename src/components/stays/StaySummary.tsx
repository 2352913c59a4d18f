import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAvailableOffline } from '../../hooks/useIsAvailableOffline';
import { useStayFormatters } from '../../hooks/useStayFormatters';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { CalendarDate } from '../../utils/calendarDate';
import { countStayDays, type LocalStay } from '../../utils/stays';
import { AppText } from '../common/AppText';
import { CountryFlag } from '../common/CountryFlag';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { StayRiskBadge } from './StayRiskBadge';
import { StayStatusLabel } from './StayStatusLabel';

interface StaySummaryProps {
  stay: LocalStay;
  today: CalendarDate;
}

/** The large row of a current or upcoming stay. */
export function StaySummary({ stay, today }: StaySummaryProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatStayTitle, formatDateRange, formatStayProgress } =
    useStayFormatters();
  const isAvailableOffline = useIsAvailableOffline(stay.countryCode);
  const progress =
    countStayDays({ ...stay, endDate: today }) / countStayDays(stay);

  return (
    <Touchable
      onPress={() => navigation.navigate('StayForm', { stayId: stay.id })}
    >
      <ListRow
        title={formatStayTitle(stay)}
        subtitle={stay.accommodation}
        subtitleLineCount={2}
        leading={<CountryFlag countryCode={stay.countryCode} />}
        trailing={<StayRiskBadge countryCode={stay.countryCode} />}
      />
      <View style={styles.details}>
        {progress > 0 && (
          <View style={[styles.bar, { backgroundColor: colors.border }]}>
            <View
              style={[
                styles.bar,
                { backgroundColor: colors.link, width: `${progress * 100}%` },
              ]}
            />
          </View>
        )}
        <View style={styles.footer}>
          <AppText variant="caption" color="textSecondary">
            {`${formatDateRange(stay)} · ${formatStayProgress(stay, today)}`}
          </AppText>
          {stay.syncStatus === 'synced' ? (
            isAvailableOffline && <StayStatusLabel status="availableOffline" />
          ) : (
            <StayStatusLabel status={stay.syncStatus} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    marginTop: -2,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  bar: { height: 6, borderRadius: radii.pill },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});

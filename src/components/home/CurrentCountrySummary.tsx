import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import type { CurrentCountry } from '../../store/selectors/countrySelectors';
import { selectCurrentStay } from '../../store/selectors/staySelectors';
import { spacing } from '../../theme/metrics';
import { Touchable } from '../common/Touchable';
import { CountryHeading } from '../destinations/CountryHeading';
import { HeaderCaption } from '../destinations/HeaderCaption';
import { TrackingIndicator } from '../tracking/TrackingIndicator';

/** Reserves the indicator's height, so that its appearance does not move the Emergency button. */
const STATUS_ROW_HEIGHT = 28;

export function CurrentCountrySummary({
  countryCode,
  source,
}: CurrentCountry): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const city = useAppSelector(state => selectCurrentStay(state, now)?.city);
  return (
    <View style={styles.summary}>
      <Touchable
        accessibilityHint={t('home.openCountry')}
        onPress={() =>
          navigation.navigate('DestinationDetail', { countryCode })
        }
      >
        <CountryHeading countryCode={countryCode} />
      </Touchable>
      <View style={styles.statusRow}>
        {source === 'position' ? (
          <HeaderCaption
            icon="crosshairs-gps"
            text={t('home.source.position')}
          />
        ) : (
          <HeaderCaption
            icon="calendar-check-outline"
            text={t('home.source.stay', { city })}
          />
        )}
        <TrackingIndicator />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  statusRow: {
    minHeight: STATUS_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

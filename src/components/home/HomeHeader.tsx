import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { CountryOutline } from '../destinations/CountryOutline';
import { CurrentCountrySummary } from './CurrentCountrySummary';
import { UnknownCountry } from './UnknownCountry';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const greeting = t(`home.greeting.${getDayPeriod(useCurrentTime())}`);
  const firstName = useAppSelector(selectUser)?.name?.split(' ')[0];
  const country = useCurrentCountry();
  return (
    <View>
      {country && <CountryOutline countryCode={country.countryCode} />}
      <View style={styles.greetingRow}>
        <AppText
          color="onFillSecondary"
          numberOfLines={1}
          style={styles.greeting}
        >
          {[greeting, firstName].filter(Boolean).join(', ')}
        </AppText>
        <IconButton
          icon="cog-outline"
          label={t('home.settings')}
          color="onFill"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {country ? <CurrentCountrySummary {...country} /> : <UnknownCountry />}
    </View>
  );
}

const styles = StyleSheet.create({
  greetingRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  greeting: { flex: 1 },
});

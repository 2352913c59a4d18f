import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectArrivalCountryCode } from '../../store/selectors/areaWarningSelectors';
import { arrivalDismissed } from '../../store/slices/areaWarningsSlice';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { formatEmergencyNumbers } from '../../utils/areaWarningText';
import { CountryFlag } from '../common/CountryFlag';
import { RegionCard } from './RegionCard';

export function ArrivalCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const countryCode = useAppSelector(state =>
    selectArrivalCountryCode(state, now),
  );
  const summary = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  if (!countryCode) {
    return null;
  }
  return (
    <RegionCard
      leading={<CountryFlag countryCode={countryCode} />}
      title={t('extras.arrival.title', {
        country: formatCountryName(countryCode),
      })}
      detail={summary && formatEmergencyNumbers(t, summary)}
      level={summary?.level ?? null}
      action={{
        label: t('extras.arrival.readAdvice'),
        onPress: () =>
          navigation.navigate('DestinationDetail', { countryCode }),
      }}
      onDismiss={() => dispatch(arrivalDismissed())}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentCountry } from '../../hooks/useCurrentCountry';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { callNumber } from '../../store/thunks/handOffThunks';
import { formatServiceLabel } from '../../utils/emergencyServices';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Help that does not depend on our server: the country's emergency numbers and cached hospitals. */
export function LocalHelpRows(): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const countryCode = useCurrentCountry()?.countryCode;
  const country = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  const entries = country?.emergencyNumbers ?? [];
  const distinctNumbers = [...new Set(entries.map(entry => entry.number))];
  return (
    <RowGroup>
      {country &&
        distinctNumbers.map(number => (
          <ListRow
            key={number}
            leading={<IconTile icon="ambulance" tone="danger" />}
            title={t('emergency.localServices', {
              country: formatCountryName(country.countryCode),
            })}
            subtitle={entries
              .filter(entry => entry.number === number)
              .map(entry => formatServiceLabel(t, entry.label))
              .join(' · ')}
            trailing={
              <AppText variant="headline" color="link">
                {number}
              </AppText>
            }
            onPress={() => dispatch(callNumber(number))}
          />
        ))}
      <ListRow
        leading={<IconTile icon="hospital-box" />}
        title={t('common.nearestHospital')}
        onPress={() => navigation.navigate('NearestHospital')}
      />
    </RowGroup>
  );
}

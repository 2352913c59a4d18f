import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { StayRiskBadge } from './StayRiskBadge';

interface CountryRiskRowProps {
  countryCode: string;
}

export function CountryRiskRow({
  countryCode,
}: CountryRiskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        title={t('stays.form.safetyInformation')}
        trailing={<StayRiskBadge countryCode={countryCode} />}
        hasChevron
        onPress={() =>
          navigation.navigate('DestinationDetail', { countryCode })
        }
      />
    </RowGroup>
  );
}

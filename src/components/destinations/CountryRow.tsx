import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StayRead } from '../../api/generatedApi';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsAvailableOffline } from '../../hooks/useIsAvailableOffline';
import { useAppSelector } from '../../store/hooks';
import { selectCountrySummary } from '../../store/slices/countriesSlice';
import { CountryFlag } from '../common/CountryFlag';
import { ListRow } from '../common/ListRow';
import { RiskBadge } from '../common/RiskBadge';

interface CountryRowProps {
  countryCode: string;
  stay?: Pick<StayRead, 'startDate' | 'endDate'>;
  onPress(countryCode: string): void;
}

function CountryRowView({
  countryCode,
  stay,
  onPress,
}: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName, formatDate } = useFormatters();
  const summary = useAppSelector(state =>
    selectCountrySummary(state, countryCode),
  );
  const isAvailableOffline = useIsAvailableOffline(countryCode);

  const subtitleLines: string[] = [];
  if (stay) {
    const startDay = parseISO(stay.startDate);
    subtitleLines.push(
      isFuture(startDay)
        ? t('destinations.list.stayFrom', { date: formatDate(startDay) })
        : t('destinations.list.stayUntil', {
            date: formatDate(parseISO(stay.endDate)),
          }),
    );
  }
  if (isAvailableOffline) {
    subtitleLines.push(t('destinations.availableOffline'));
  }

  return (
    <ListRow
      leading={<CountryFlag countryCode={countryCode} />}
      title={formatCountryName(countryCode)}
      subtitle={subtitleLines.join('\n')}
      trailing={summary && <RiskBadge level={summary.level} />}
      onPress={() => onPress(countryCode)}
    />
  );
}

export const CountryRow = memo(CountryRowView);

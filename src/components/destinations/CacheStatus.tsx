import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREACHABLE_ERROR } from '../../api/apiError';
import type { CountryContentResult } from '../../hooks/useCountryContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsAvailableOffline } from '../../hooks/useIsAvailableOffline';
import { useAppSelector } from '../../store/hooks';
import { selectCountriesFetchedAt } from '../../store/slices/countriesSlice';
import { HeaderCaption } from './HeaderCaption';

interface CacheStatusProps {
  countryCode: string;
  /** The resource that the screen shows. */
  content: CountryContentResult<unknown>;
}

/** How old the content on screen is, and whether it can be read without a connection. */
export function CacheStatus({
  countryCode,
  content,
}: CacheStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isAvailableOffline = useIsAvailableOffline(countryCode);
  const countriesFetchedAt = useAppSelector(selectCountriesFetchedAt);
  // Without the resource, the level and the emergency numbers come from the country list.
  const fetchedAt = content.fetchedAt ?? countriesFetchedAt;

  if (content.isLoading) {
    return (
      <HeaderCaption icon="cloud-download-outline" text={t('common.loading')} />
    );
  }
  if (fetchedAt === undefined) {
    return (
      <HeaderCaption
        icon="cloud-off-outline"
        text={t('destinations.status.notDownloaded')}
      />
    );
  }
  const time = formatDateTime(fetchedAt);
  if (content.error?.code === UNREACHABLE_ERROR.code) {
    return (
      <HeaderCaption
        icon="cloud-off-outline"
        text={t('common.offlineAsOf', { time })}
      />
    );
  }
  if (content.error) {
    return (
      <HeaderCaption
        icon="cloud-alert-outline"
        text={t('destinations.status.refreshFailed', { time })}
      />
    );
  }
  if (isAvailableOffline) {
    return (
      <HeaderCaption
        icon="cloud-check-outline"
        text={t('destinations.status.availableOffline', { time })}
      />
    );
  }
  return (
    <HeaderCaption icon="clock-outline" text={t('common.asOf', { time })} />
  );
}

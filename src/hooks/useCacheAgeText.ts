import { useTranslation } from 'react-i18next';
import { UNREACHABLE_ERROR } from '../api/apiError';
import type { CountryContentResult } from './useCountryContent';
import { useFormatters } from './useFormatters';

export type CacheState = Pick<
  CountryContentResult<unknown>,
  'error' | 'fetchedAt'
>;

/** The "as of" text of cached content whose refresh failed, else undefined. */
export function useCacheAgeText({
  error,
  fetchedAt,
}: CacheState): string | undefined {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (!error || fetchedAt === undefined) {
    return undefined;
  }
  const isOffline = error.code === UNREACHABLE_ERROR.code;
  return t(isOffline ? 'common.offlineAsOf' : 'common.asOf', {
    time: formatDateTime(fetchedAt),
  });
}

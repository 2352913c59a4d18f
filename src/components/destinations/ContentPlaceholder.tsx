import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREACHABLE_ERROR } from '../../api/apiError';
import type { CountryContentResult } from '../../hooks/useCountryContent';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';

interface ContentPlaceholderProps {
  content: CountryContentResult<unknown>;
}

/** The loading, offline or error state of a resource that is not cached. */
export function ContentPlaceholder({
  content: { error, isRefreshing, refresh },
}: ContentPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (!error) {
    return <Skeleton rowCount={4} />;
  }
  if (error.code !== UNREACHABLE_ERROR.code) {
    return (
      <ErrorState error={error} isRetrying={isRefreshing} onRetry={refresh} />
    );
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title={t('destinations.notCached.title')}
      message={t('destinations.notCached.message')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isBusy: isRefreshing,
        onPress: refresh,
      }}
    />
  );
}

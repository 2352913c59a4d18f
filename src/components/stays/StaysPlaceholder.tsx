import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import {
  selectStaysFetchedAt,
  selectStaysRefreshError,
} from '../../store/slices/staysSlice';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';

interface StaysPlaceholderProps {
  onRetry(): Promise<unknown>;
}

/** The empty, error or loading state of a list without stays. */
export function StaysPlaceholder({
  onRetry,
}: StaysPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectStaysFetchedAt) !== null;
  const error = useAppSelector(selectStaysRefreshError);
  const [isRetrying, setIsRetrying] = useState(false);

  function retryRefresh(): void {
    setIsRetrying(true);
    onRetry().finally(() => setIsRetrying(false));
  }

  if (isLoaded) {
    return (
      <EmptyState
        icon="bag-suitcase-outline"
        title={t('stays.empty.title')}
        message={t('stays.empty.message')}
      />
    );
  }
  return error ? (
    <ErrorState error={error} isRetrying={isRetrying} onRetry={retryRefresh} />
  ) : (
    <Skeleton />
  );
}

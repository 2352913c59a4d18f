import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREACHABLE_ERROR, type ApiError } from '../../api/apiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: ApiError | SerializedError;
  isRetrying?: boolean;
  onRetry(): void;
}

/** A failed request with no cached content to show instead. */
export function ErrorState({
  error,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const cause =
    error.code === UNREACHABLE_ERROR.code ? 'unreachable' : 'unexpected';
  return (
    <EmptyState
      icon={
        cause === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'
      }
      tone="warning"
      title={t(`common.error.${cause}Title`)}
      message={t(`common.error.${cause}`)}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isBusy: isRetrying,
        onPress: onRetry,
      }}
    />
  );
}

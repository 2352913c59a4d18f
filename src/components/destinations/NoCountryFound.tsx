import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function NoCountryFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="map-search-outline"
      title={t('destinations.search.emptyTitle')}
      message={t('destinations.search.emptyMessage')}
    />
  );
}

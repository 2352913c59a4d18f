import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocateAction } from '../../hooks/useLocateAction';
import type { MapContent } from '../../hooks/useMapContent';
import { useAppDispatch } from '../../store/hooks';
import { callHotline } from '../../store/thunks/handOffThunks';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';

interface PlaceListPlaceholderProps {
  content: MapContent;
  isFiltered: boolean;
  onClearFilters(): void;
}

/** Explains why the list has no rows. */
export function PlaceListPlaceholder({
  content,
  isFiltered,
  onClearFilters,
}: PlaceListPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const dispatch = useAppDispatch();
  const { label, isBusy, requestPosition } = useLocateAction();
  const { countryCode, error } = content;

  if (content.isLoading || (!countryCode && content.isLocating)) {
    return <Skeleton rowCount={5} />;
  }
  if (!countryCode) {
    return (
      <EmptyState
        icon="crosshairs-question"
        title={t('places.list.noCountry.title')}
        message={t('places.list.noCountry.message')}
        action={{ label, isBusy, onPress: requestPosition }}
      />
    );
  }
  if (error && content.fetchedAt === undefined) {
    return <ErrorState error={error} onRetry={content.refresh} />;
  }
  const country = formatCountryName(countryCode);
  return isFiltered ? (
    <EmptyState
      icon="map-search-outline"
      title={t('places.list.noMatch.title')}
      message={t('places.list.noMatch.message')}
      action={{
        label: t('places.list.noMatch.action'),
        variant: 'secondary',
        onPress: onClearFilters,
      }}
    />
  ) : (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('places.list.empty.title')}
      message={t('places.list.empty.message', { country })}
      action={{
        label: t('common.callHotline'),
        icon: 'phone',
        onPress: () => dispatch(callHotline()),
      }}
    />
  );
}

import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { MapContent } from '../../hooks/useMapContent';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';
import { filterFeatures, type PlaceFilter } from '../../utils/mapFeatures';
import { buildListItems, searchListItems } from '../../utils/placeListItems';
import { RowGroupCell } from '../common/RowGroupCell';
import { SearchResultList } from '../common/SearchResultList';
import { FeatureRow } from './FeatureRow';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceListPlaceholder } from './PlaceListPlaceholder';

export interface PlaceListProps {
  content: MapContent;
  query: string;
  filter: PlaceFilter;
  notice: ReactNode;
  onSelect(featureId: string): void;
  onClearFilters(): void;
}

function PlaceListView({
  content,
  query,
  filter,
  notice,
  onSelect,
  onClearFilters,
}: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(content.refresh);

  const { countryCode, places, areas } = content;
  const originPoint = content.origin?.point;
  const sortedItems = useMemo(() => {
    const features = filterFeatures({ places, areas }, filter);
    return buildListItems(
      filter === 'areas' ? features.areas : features.places,
      originPoint,
    );
  }, [places, areas, filter, originPoint]);
  const items = useMemo(() => {
    const typeNames = t('places.type', { returnObjects: true });
    return searchListItems(sortedItems, query, typeNames);
  }, [sortedItems, query, t]);

  return (
    <SearchResultList
      key={`${countryCode}:${filter}`}
      query={query}
      data={items}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={items.length}>
          <FeatureRow item={item} onSelect={onSelect} />
        </RowGroupCell>
      )}
      ListHeaderComponent={
        items.length > 0 ? (
          <PlaceListHeader content={content} notice={notice} />
        ) : null
      }
      ListEmptyComponent={
        <PlaceListPlaceholder
          content={content}
          isFiltered={query !== '' || filter !== 'all'}
          onClearFilters={onClearFilters}
        />
      }
      refreshControl={refreshControl}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

export const PlaceList = memo(PlaceListView);

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
});

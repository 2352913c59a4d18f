import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { PlaceFilter } from '../../utils/mapFeatures';
import { SearchField } from '../common/SearchField';
import { FilterChips } from './FilterChips';
import { PlaceList, type PlaceListProps } from './PlaceList';

const FILTERS: PlaceFilter[] = [
  'all',
  'office',
  'hotel',
  'embassy',
  'hospital',
  'other',
  'areas',
];

/** The search field and the filters above a PlaceList. Typing does not wait for the list to render. */
export function PlaceSearch(
  listProps: Pick<PlaceListProps, 'content' | 'notice' | 'onSelect'>,
): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PlaceFilter>('all');
  const deferredQuery = useDeferredValue(query);

  const clearFilters = useCallback(() => {
    setQuery('');
    setFilter('all');
  }, []);

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('places.list.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FilterChips
        filters={FILTERS}
        selectedFilter={filter}
        onSelect={setFilter}
      />
      <PlaceList
        {...listProps}
        query={deferredQuery}
        filter={filter}
        onClearFilters={clearFilters}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

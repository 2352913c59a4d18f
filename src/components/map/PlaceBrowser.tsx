import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFormatters } from '../../hooks/useFormatters';
import { useMapContent } from '../../hooks/useMapContent';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme/metrics';
import { filterFeatures, type PlaceFilter } from '../../utils/mapFeatures';
import { buildListItems, searchListItems } from '../../utils/placeListItems';
import { CountryFlag } from '../common/CountryFlag';
import { Icon } from '../common/Icon';
import { RowGroupCell } from '../common/RowGroupCell';
import { Screen } from '../common/Screen';
import { SearchField } from '../common/SearchField';
import { CountryButton } from './CountryButton';
import { FeatureRow } from './FeatureRow';
import { FeatureSheetLayout } from './FeatureSheetLayout';
import { FilterChips } from './FilterChips';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceListPlaceholder } from './PlaceListPlaceholder';

const FILTERS: PlaceFilter[] = [
  'all',
  'office',
  'hotel',
  'embassy',
  'hospital',
  'other',
  'areas',
];

interface PlaceBrowserProps {
  requestedCountryCode: string | undefined;
  isTab?: boolean;
  notice?: ReactNode;
  onCountryChange(countryCode: string): void;
}

/** A whole screen: the places and areas of a country as a searchable list. */
export function PlaceBrowser({
  requestedCountryCode,
  isTab,
  notice,
  onCountryChange,
}: PlaceBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const content = useMapContent(requestedCountryCode);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(content.refresh);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PlaceFilter>('all');
  const [selectedId, setSelectedId] = useState<string>();

  const { countryCode, places, areas } = content;
  const originPoint = content.origin?.point;
  const sortedItems = useMemo(
    () =>
      buildListItems(
        filter === 'areas'
          ? areas
          : filterFeatures({ places, areas }, filter).places,
        originPoint,
      ),
    [places, areas, filter, originPoint],
  );
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () =>
      searchListItems(
        sortedItems,
        deferredQuery,
        t('places.type', { returnObjects: true }),
      ),
    [sortedItems, deferredQuery, t],
  );

  const selectFeature = useCallback((featureId: string) => {
    Keyboard.dismiss();
    setSelectedId(featureId);
  }, []);

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <FeatureSheetLayout
      feature={items.find(item => item.feature.id === selectedId)?.feature}
      origin={content.origin}
      onClose={() => setSelectedId(undefined)}
    >
      <Screen
        title={t('places.title')}
        isTab={isTab}
        isScrollable={false}
        headerAction={
          <CountryButton
            countryCode={countryCode}
            accessibilityLabel={
              countryCode
                ? formatCountryName(countryCode)
                : t('places.chooseCountry')
            }
            onChange={onCountryChange}
            style={styles.countryButton}
          >
            {countryCode ? (
              <CountryFlag countryCode={countryCode} />
            ) : (
              <Icon name="earth" color="link" />
            )}
            <Icon name="chevron-down" size={20} color="textSecondary" />
          </CountryButton>
        }
      >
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
        <FlatList
          key={`${countryCode}:${filter}`}
          data={items}
          keyExtractor={item => item.feature.id}
          renderItem={({ item, index }) => (
            <RowGroupCell index={index} rowCount={items.length}>
              <FeatureRow item={item} onSelect={selectFeature} />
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
              onClearFilters={clearFilters}
            />
          }
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      </Screen>
    </FeatureSheetLayout>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
});

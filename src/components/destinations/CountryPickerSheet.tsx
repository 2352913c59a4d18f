import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import { useCountrySearch } from '../../hooks/useCountrySearch';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { BottomSheetFrame } from '../common/BottomSheetFrame';
import { CountryFlag } from '../common/CountryFlag';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroupCell } from '../common/RowGroupCell';
import { SearchResultList } from '../common/SearchResultList';
import { SearchField } from '../common/SearchField';
import { NoCountryFound } from './NoCountryFound';

interface CountryPickerSheetProps {
  title: string;
  selectedCountryCode?: string;
  onSelect(countryCode: string): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function CountryPickerSheet({
  title,
  selectedCountryCode,
  onSelect,
  onClose,
}: CountryPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatCountryName } = useFormatters();
  const { query, setQuery, deferredQuery, countryCodes } = useCountrySearch();

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: countryCode, index }) => (
      <RowGroupCell index={index} rowCount={countryCodes.length}>
        <ListRow
          title={formatCountryName(countryCode)}
          leading={<CountryFlag countryCode={countryCode} />}
          trailing={
            countryCode === selectedCountryCode && (
              <Icon name="check" color="link" />
            )
          }
          hasChevron={false}
          onPress={() => onSelect(countryCode)}
        />
      </RowGroupCell>
    ),
    [countryCodes.length, formatCountryName, onSelect, selectedCountryCode],
  );

  return (
    <BottomSheetFrame
      title={title}
      background="background"
      isFullHeight
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField
          label={t('destinations.search.label')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SearchResultList
        query={deferredQuery}
        data={countryCodes}
        renderItem={renderRow}
        ListEmptyComponent={NoCountryFound}
        contentContainerStyle={styles.list}
      />
    </BottomSheetFrame>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
});

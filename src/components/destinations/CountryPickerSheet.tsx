import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useCountrySearch } from '../../hooks/useCountrySearch';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { CountryFlag } from '../common/CountryFlag';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Overlay } from '../common/Overlay';
import { RowGroupCell } from '../common/RowGroupCell';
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
  const { colors } = useTheme();
  const { formatCountryName } = useFormatters();
  const { query, setQuery, countryCodes } = useCountrySearch();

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
    <Overlay label={title} onClose={onClose} alignment="flex-end">
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            color="textSecondary"
            onPress={onClose}
          />
        </View>
        <View style={styles.search}>
          <SearchField
            label={t('destinations.search.label')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
        <FlatList
          data={countryCodes}
          renderItem={renderRow}
          keyExtractor={String}
          ListEmptyComponent={NoCountryFound}
          initialNumToRender={12}
          maxToRenderPerBatch={5}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    height: '88%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
});

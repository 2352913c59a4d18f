import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ListRenderItem } from 'react-native';
import {
  useDestinationItems,
  type DestinationItem,
} from '../../hooks/useDestinationItems';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch } from '../../store/hooks';
import { refreshDestinations } from '../../store/thunks/destinationThunks';
import { spacing } from '../../theme/metrics';
import { RowGroupCell } from '../common/RowGroupCell';
import { SearchResultList } from '../common/SearchResultList';
import { SectionTitle } from '../common/SectionTitle';
import { CountryListNotice } from './CountryListNotice';
import { CountryRow } from './CountryRow';
import { NoCountryFound } from './NoCountryFound';

interface DestinationListProps {
  countryCodes: string[];
  /** The text that `countryCodes` match. */
  query: string;
}

function DestinationListView({
  countryCodes,
  query,
}: DestinationListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const items = useDestinationItems(countryCodes, query !== '');
  const refreshControl = useRefreshControl(() =>
    dispatch(refreshDestinations()),
  );

  const openCountry = useCallback(
    (countryCode: string) => {
      Keyboard.dismiss();
      navigation.navigate('DestinationDetail', { countryCode });
    },
    [navigation],
  );

  const renderItem = useCallback<ListRenderItem<DestinationItem>>(
    ({ item, index }) =>
      'groupName' in item ? (
        <View style={[styles.title, index > 0 && styles.laterTitle]}>
          <SectionTitle title={t(`destinations.list.${item.groupName}`)} />
        </View>
      ) : (
        <RowGroupCell index={item.index} rowCount={item.rowCount}>
          <CountryRow
            countryCode={item.countryCode}
            stay={item.stay}
            onPress={openCountry}
          />
        </RowGroupCell>
      ),
    [t, openCountry],
  );

  return (
    <SearchResultList
      query={query}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={CountryListNotice}
      ListEmptyComponent={NoCountryFound}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

export const DestinationList = memo(DestinationListView);

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  title: { paddingBottom: spacing.sm },
  laterTitle: { paddingTop: spacing.lg },
});

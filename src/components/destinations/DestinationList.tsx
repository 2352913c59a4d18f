import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';
import {
  useDestinationItems,
  type DestinationItem,
} from '../../hooks/useDestinationItems';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch } from '../../store/hooks';
import { refreshDestinations } from '../../store/thunks/destinationThunks';
import { spacing } from '../../theme/metrics';
import { RowGroupCell } from '../common/RowGroupCell';
import { SectionTitle } from '../common/SectionTitle';
import { CountryListNotice } from './CountryListNotice';
import { CountryRow } from './CountryRow';
import { NoCountryFound } from './NoCountryFound';

interface DestinationListProps {
  countryCodes: string[];
  isFiltered: boolean;
}

function DestinationListView({
  countryCodes,
  isFiltered,
}: DestinationListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const items = useDestinationItems(countryCodes, isFiltered);
  const refreshControl = useRefreshControl(() =>
    dispatch(refreshDestinations()),
  );
  const listRef = useRef<FlatList<DestinationItem>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [countryCodes]);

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
    <FlatList
      ref={listRef}
      data={items}
      // Rows have no state, and with index keys a search updates them instead of remounting them.
      keyExtractor={(_item, index) => String(index)}
      renderItem={renderItem}
      ListHeaderComponent={CountryListNotice}
      ListEmptyComponent={NoCountryFound}
      refreshControl={refreshControl}
      initialNumToRender={12}
      maxToRenderPerBatch={5}
      windowSize={3}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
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

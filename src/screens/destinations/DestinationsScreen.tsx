import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { DestinationList } from '../../components/destinations/DestinationList';
import { useCountrySearch } from '../../hooks/useCountrySearch';
import { useAppDispatch } from '../../store/hooks';
import { refreshDestinations } from '../../store/thunks/destinationThunks';
import { spacing } from '../../theme/metrics';

/** Holds the query, so that a keystroke does not render the screen around it. */
function SearchableList(): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, deferredQuery, countryCodes } = useCountrySearch();
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('destinations.search.label')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <DestinationList countryCodes={countryCodes} query={deferredQuery} />
    </>
  );
}

export function DestinationsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      dispatch(refreshDestinations());
    }, [dispatch]),
  );

  return (
    <Screen title={t('common.tabs.destinations')} isTab isScrollable={false}>
      <SearchableList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

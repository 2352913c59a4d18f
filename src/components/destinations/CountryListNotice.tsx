import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCountriesFetchedAt,
  selectHasCountriesRefreshFailed,
} from '../../store/slices/countriesSlice';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import { refreshDestinations } from '../../store/thunks/destinationThunks';
import { spacing } from '../../theme/metrics';
import { Notice } from '../common/Notice';

/** Shown while the list's risk levels are missing or cannot be refreshed. */
export function CountryListNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const fetchedAt = useAppSelector(selectCountriesFetchedAt);
  const hasRefreshFailed = useAppSelector(selectHasCountriesRefreshFailed);
  if (isOnline && !hasRefreshFailed) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {fetchedAt === undefined ? (
        <Notice
          icon="cloud-off-outline"
          tone="warning"
          title={t('destinations.list.notLoadedTitle')}
          message={t('common.error.unreachable')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(refreshDestinations()),
          }}
        />
      ) : (
        <Notice
          icon="cloud-off-outline"
          tone="neutral"
          message={t(
            isOnline
              ? 'destinations.status.refreshFailed'
              : 'common.offlineAsOf',
            { time: formatDateTime(fetchedAt) },
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });

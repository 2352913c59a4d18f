import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectPendingDeletionCount } from '../../store/selectors/staySelectors';
import { selectIsOnline } from '../../store/slices/deviceSlice';
import {
  selectStaysFetchedAt,
  selectStaysRefreshError,
} from '../../store/slices/staysSlice';
import { spacing } from '../../theme/metrics';
import { Notice } from '../common/Notice';

export function StaysOfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useAppSelector(selectIsOnline);
  const fetchedAt = useAppSelector(selectStaysFetchedAt);
  const refreshError = useAppSelector(selectStaysRefreshError);
  const deletionCount = useAppSelector(selectPendingDeletionCount);
  if (fetchedAt === null || (isOnline && !refreshError)) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice
        icon="cloud-off-outline"
        tone="neutral"
        title={t(isOnline ? 'common.asOf' : 'common.offlineAsOf', {
          time: formatDateTime(fetchedAt),
        })}
        message={
          deletionCount > 0
            ? t('stays.pendingDeletion', { count: deletionCount })
            : t('stays.offline')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: spacing.md } });

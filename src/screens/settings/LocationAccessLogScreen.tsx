import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { RowGroupCell } from '../../components/common/RowGroupCell';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Skeleton } from '../../components/common/Skeleton';
import { LocationAccessRow } from '../../components/settings/LocationAccessRow';
import { RefreshFailureNotice } from '../../components/settings/RefreshFailureNotice';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { useLocationAccesses } from '../../hooks/useLocationHistory';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';
import { groupAccessesByDay } from '../../utils/locationAccesses';

export function LocationAccessLogScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const query = useLocationAccesses();
  const { currentData: accesses, error, isFetching, refetch } = query;
  const days = useMemo(() => groupAccessesByDay(accesses ?? []), [accesses]);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(refetch);

  function renderPlaceholder(): ReactElement {
    if (error) {
      return (
        <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
      );
    }
    return accesses ? (
      <EmptyState
        icon="eye-off-outline"
        title={t('settings.accessLog.emptyTitle')}
        message={t('settings.accessLog.empty')}
      />
    ) : (
      <Skeleton rowCount={4} />
    );
  }

  return (
    <Screen
      title={t('settings.accessLog.title')}
      isScrollable={days.length === 0}
      onRefresh={refetch}
    >
      {days.length === 0 ? (
        renderPlaceholder()
      ) : (
        <SectionList
          sections={days}
          keyExtractor={access => access.id}
          stickySectionHeadersEnabled={false}
          // No row takes focus, so the list itself must, to be scrolled with a keyboard.
          tabIndex={0}
          ListHeaderComponent={
            <View style={styles.header}>
              <RefreshFailureNotice query={query} />
              <AppText color="textSecondary" style={styles.introduction}>
                {t('settings.accessLog.introduction')}
              </AppText>
            </View>
          }
          renderSectionHeader={({ section }) => (
            <View style={styles.sectionHeader}>
              <SectionTitle title={formatDay(section.dayStart)} />
            </View>
          )}
          renderItem={({ item, index, section }) => (
            <RowGroupCell index={index} rowCount={section.data.length}>
              <LocationAccessRow access={item} />
            </RowGroupCell>
          )}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { gap: spacing.md },
  introduction: { paddingHorizontal: spacing.xs },
  sectionHeader: { paddingVertical: spacing.md },
});

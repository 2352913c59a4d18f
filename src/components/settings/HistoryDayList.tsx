import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { HistoryDay } from '../../api/generatedApi';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useFormatters } from '../../hooks/useFormatters';
import { useDayLocations } from '../../hooks/useLocationHistory';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppDispatch } from '../../store/hooks';
import { copyText } from '../../store/thunks/handOffThunks';
import { spacing } from '../../theme/metrics';
import { formatCoordinates } from '../../utils/coordinates';
import { findNearbyCity } from '../../utils/nearbyCity';
import { clusterPoints, type PointCluster } from '../../utils/pointClusters';
import { formatTimeRange } from '../../utils/timeRange';
import { AppText } from '../common/AppText';
import { ErrorState } from '../common/ErrorState';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroupCell } from '../common/RowGroupCell';
import { Skeleton } from '../common/Skeleton';
import { HistoryDayCard } from './HistoryDayCard';
import { RefreshFailureNotice } from './RefreshFailureNotice';

/** A press copies the coordinates. */
function ClusterRow({
  newestPoint: point,
  firstRecordedAt,
  pointCount,
}: PointCluster): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const isEmergency = point.reason === 'emergency';
  const coordinates = formatCoordinates(point);
  const city = point.countryCode && findNearbyCity(point, point.countryCode);
  const details = [
    city && t('settings.history.nearCity', { city: city.name }),
    isEmergency && t('settings.history.duringAlert'),
    pointCount > 1 && t('settings.history.clusterSize', { count: pointCount }),
  ];
  const accuracy = formatters
    .formatDistance(point.accuracyM)
    .replace(' ', '\u00A0');
  return (
    <ListRow
      leading={
        isEmergency ? (
          <IconTile icon="alarm-light" tone="danger" />
        ) : (
          <IconTile
            icon={pointCount > 1 ? 'map-marker-radius' : 'map-marker-outline'}
          />
        )
      }
      title={formatTimeRange(formatters, firstRecordedAt, point.recordedAt)}
      subtitle={[
        details.filter(Boolean).join(' · '),
        `${coordinates} ±${accuracy}`,
      ]
        .filter(Boolean)
        .join('\n')}
      hasChevron={false}
      onPress={() => dispatch(copyText(coordinates))}
    />
  );
}

interface HistoryDayListProps {
  day: HistoryDay;
  onRefresh(): Promise<unknown>;
}

export function HistoryDayList({
  day,
  onRefresh,
}: HistoryDayListProps): ReactElement {
  const { t } = useTranslation();
  const query = useDayLocations(day);
  const { currentData: points, error, isFetching, refetch } = query;
  const clusters = useMemo(() => clusterPoints(points ?? []), [points]);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(() =>
    Promise.all([refetch(), onRefresh()]),
  );

  if (!points) {
    return (
      <View style={styles.content}>
        {error ? (
          <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
        ) : (
          <Skeleton rowCount={5} />
        )}
      </View>
    );
  }
  return (
    <FlatList
      data={clusters}
      keyExtractor={cluster => cluster.newestPoint.id}
      renderItem={({ item, index }) => (
        <RowGroupCell index={index} rowCount={clusters.length}>
          <ClusterRow {...item} />
        </RowGroupCell>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <RefreshFailureNotice query={query} />
          <HistoryDayCard clusters={clusters} />
        </View>
      }
      ListFooterComponent={
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          style={styles.footer}
        >
          {t('settings.history.retention')}
        </AppText>
      }
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.lg },
});

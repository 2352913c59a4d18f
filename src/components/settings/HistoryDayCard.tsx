import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import {
  calculatePathMeters,
  type PointCluster,
} from '../../utils/pointClusters';
import { formatTimeRange } from '../../utils/timeRange';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StaticMap, type StaticMapPin } from '../map/StaticMap';

/** Each pin is a native view. The path still passes through every cluster. */
const MAX_PIN_COUNT = 30;

interface HistoryDayCardProps {
  clusters: PointCluster[];
}

export function HistoryDayCard({
  clusters,
}: HistoryDayCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const [newest] = clusters;
  const oldest = clusters.at(-1);
  if (!newest || !oldest) {
    return null;
  }
  const points = clusters.map(cluster => cluster.newestPoint);
  const pinStep = Math.ceil(points.length / MAX_PIN_COUNT);
  const pins = points
    .filter((_point, index) => index % pinStep === 0)
    .map((point, index): StaticMapPin => ({
      id: point.id,
      coordinates: point,
      color: point.reason === 'emergency' ? colors.danger : colors.primary,
      icon: index === 0 ? 'account' : undefined,
    }));
  const statistics = [
    {
      label: t('settings.history.positions'),
      value: clusters.reduce((total, { pointCount }) => total + pointCount, 0),
    },
    {
      label: t('settings.history.distance'),
      value: formatters.formatDistance(calculatePathMeters(clusters)),
    },
    {
      label: t('settings.history.period'),
      value: formatTimeRange(
        formatters,
        oldest.firstRecordedAt,
        newest.newestPoint.recordedAt,
      ),
    },
  ];
  return (
    <Card style={styles.card}>
      <StaticMap
        accessibilityLabel={t('settings.history.map')}
        paths={[{ id: 'history', points }]}
        pins={pins}
        style={styles.map}
      />
      <View style={styles.statistics}>
        {statistics.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="headline">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 240 },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

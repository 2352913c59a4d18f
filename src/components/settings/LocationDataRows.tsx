import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocationSummary } from '../../hooks/useLocationHistory';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function LocationDataRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDateTime } = useFormatters();
  const summary = useLocationSummary().currentData;

  function describeLastRead(time: string | null): string {
    if (!time) {
      return t('settings.accessLog.neverViewed');
    }
    return isToday(time)
      ? t('settings.accessLog.lastViewedToday', { time: formatTime(time) })
      : t('settings.accessLog.lastViewed', { time: formatDateTime(time) });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="history" />}
        title={t('settings.history.title')}
        subtitle={
          summary?.pointCount
            ? t('settings.history.summary', { count: summary.pointCount })
            : t('settings.history.subtitle')
        }
        onPress={() => navigation.navigate('TrackingHistory')}
      />
      <ListRow
        leading={<IconTile icon="eye-outline" />}
        title={t('settings.accessLog.title')}
        subtitle={
          summary
            ? describeLastRead(summary.lastReadAt)
            : t('settings.accessLog.subtitle')
        }
        onPress={() => navigation.navigate('LocationAccessLog')}
      />
    </RowGroup>
  );
}

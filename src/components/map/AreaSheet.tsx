import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AreaRead } from '../../api/generatedApi';
import { useFormatters } from '../../hooks/useFormatters';
import { calculateAreaDistanceMeters } from '../../utils/areaGeometry';
import type { DistanceOrigin } from '../../utils/distanceOrigin';
import { Button } from '../common/Button';
import { RiskBadge } from '../common/RiskBadge';
import { DetailRow } from './DetailRow';
import { SheetPanel, type SheetHostProps } from './SheetPanel';

interface AreaSheetProps extends SheetHostProps {
  area: AreaRead;
  origin: DistanceOrigin | null;
  onShowOnMap?(): void;
}

export function AreaSheet({
  area,
  origin,
  onShowOnMap,
  ...hostProps
}: AreaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatters();

  function describeDistance({ source, point }: DistanceOrigin): string {
    const distanceMeters = calculateAreaDistanceMeters(point, area);
    return distanceMeters === 0
      ? t(`places.area.contains.${source}`)
      : t(`places.distanceFrom.${source}`, {
          distance: formatDistance(distanceMeters),
        });
  }

  return (
    <SheetPanel
      title={area.label}
      subtitle={t('places.area.name')}
      footer={
        onShowOnMap && (
          <Button
            icon="map-outline"
            label={t('common.showOnMap')}
            onPress={onShowOnMap}
          />
        )
      }
      {...hostProps}
    >
      <View style={styles.badge}>
        <RiskBadge level={area.level} />
      </View>
      <DetailRow
        icon="calendar-clock-outline"
        text={
          area.validUntil
            ? t('places.area.validUntil', {
                time: formatDateTime(area.validUntil),
              })
            : t('places.area.validIndefinitely')
        }
      />
      {origin && (
        <DetailRow icon="map-marker-distance" text={describeDistance(origin)} />
      )}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'flex-start' } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useActiveAreas } from '../../hooks/useActiveAreas';
import { useFormatters } from '../../hooks/useFormatters';
import { PIN_COLORS } from '../../theme/mapColors';
import { radii, spacing } from '../../theme/metrics';
import { formatCoordinates } from '../../utils/coordinates';
import type { DistanceOrigin } from '../../utils/distanceOrigin';
import type { RankedPlace } from '../../utils/placeRanking';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Touchable } from '../common/Touchable';
import { ContainingAreaNotice } from './ContainingAreaNotice';
import { PlaceActions } from './PlaceActions';
import { PLACE_APPEARANCES, STAY_ICON } from './placeAppearance';
import { PlaceSourceLabel } from './PlaceSourceLabel';
import { StaticMap, type StaticMapPin } from './StaticMap';

/** In a shorter window, the map would push Directions out of view. */
const MIN_WINDOW_HEIGHT_FOR_MAP = 640;

interface HospitalCardProps {
  hospital: RankedPlace;
  origin: DistanceOrigin;
  /** Defined if the hospital is across a border. */
  borderText: string | undefined;
  onPress(): void;
}

export function HospitalCard({
  hospital: { place, distanceMeters },
  origin,
  borderText,
  onPress,
}: HospitalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const areas = useActiveAreas(place.countryCode);
  const pins: StaticMapPin[] = [
    {
      id: place.id,
      coordinates: place,
      icon: PLACE_APPEARANCES.hospital.icon,
      color: PIN_COLORS.hospital,
    },
  ];
  if (origin.source === 'stay') {
    pins.push({
      id: origin.point.id,
      coordinates: origin.point,
      icon: STAY_ICON,
      color: PIN_COLORS.stay,
    });
  }
  return (
    <Card style={styles.card}>
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_MAP && (
        <StaticMap
          accessibilityLabel={t('places.hospital.mapLabel', {
            name: place.name,
          })}
          pins={pins}
          paths={[
            { id: 'line', points: [origin.point, place], isDotted: true },
          ]}
          areas={areas}
          position={origin.source === 'stay' ? null : origin.point}
          style={styles.map}
        />
      )}
      <View style={styles.body}>
        <Touchable onPress={onPress} style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="title" style={styles.name}>
              {place.name}
            </AppText>
            <AppText variant="title" color="link">
              {formatDistance(distanceMeters)}
            </AppText>
          </View>
          <PlaceSourceLabel source={place.source} />
          <View>
            <AppText color="textSecondary">
              {place.addressText || formatCoordinates(place)}
            </AppText>
            {place.notes ? (
              <AppText color="textSecondary" numberOfLines={2}>
                {place.notes}
              </AppText>
            ) : null}
          </View>
        </Touchable>
        {borderText && (
          <Notice
            icon="passport"
            tone="warning"
            title={borderText}
            message={t('places.hospital.borderHint')}
          />
        )}
        <ContainingAreaNotice point={place} />
        <PlaceActions place={place} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { gap: spacing.md, padding: spacing.lg },
  summary: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

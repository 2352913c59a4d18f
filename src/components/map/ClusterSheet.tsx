import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceRead } from '../../api/generatedApi';
import { spacing } from '../../theme/metrics';
import { formatPlaceType } from './placeAppearance';
import { PlaceRow } from './PlaceRow';
import { SheetPanel, type SheetHostProps } from './SheetPanel';

interface ClusterSheetProps extends SheetHostProps {
  places: PlaceRead[];
  onSelect(place: PlaceRead): void;
}

/** Lists places that are too close together for zooming to separate them. */
export function ClusterSheet({
  places,
  onSelect,
  ...hostProps
}: ClusterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetPanel
      title={t('places.placeCount', { count: places.length })}
      subtitle={t('places.map.sameLocation')}
      {...hostProps}
    >
      <View style={styles.rows}>
        {places.map(place => (
          <PlaceRow
            key={place.id}
            place={place}
            details={[formatPlaceType(t, place)]}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceRead } from '../../api/generatedApi';
import { useServerTime } from '../../hooks/useServerTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCountryAreas } from '../../store/selectors/contentSelectors';
import { openDirections } from '../../store/thunks/directionsThunks';
import { spacing } from '../../theme/metrics';
import { findAreasAtPoint } from '../../utils/areaGeometry';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { PLACE_APPEARANCES } from './placeAppearance';

interface PlaceRowProps {
  place: PlaceRead;
  /** The parts of the subtitle. Empty ones are omitted. */
  details: (string | false | undefined)[];
  onPress(): void;
}

export function PlaceRow({
  place,
  details,
  onPress,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areas = useAppSelector(state =>
    selectCountryAreas(state, place.countryCode),
  );
  const now = useServerTime();
  const isInArea = findAreasAtPoint(place, areas ?? [], now).length > 0;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          leading={<IconTile {...PLACE_APPEARANCES[place.type]} />}
          title={place.name}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={
            isInArea && (
              <View style={styles.warning}>
                <Icon name="shield-alert" size={14} color="warningText" />
                <AppText variant="captionStrong" color="warningText">
                  {t('places.sheet.inArea')}
                </AppText>
              </View>
            )
          }
          hasChevron={false}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="directions"
        label={t('places.directionsTo', { name: place.name })}
        color="link"
        onPress={() => dispatch(openDirections(place))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  warning: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  summary: { flex: 1, marginRight: -spacing.md },
});

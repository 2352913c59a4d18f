import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceRead } from '../../api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { openDirections } from '../../store/thunks/directionsThunks';
import { callNumber } from '../../store/thunks/handOffThunks';
import { spacing } from '../../theme/metrics';
import { Button } from '../common/Button';

interface PlaceActionsProps {
  place: PlaceRead;
}

export function PlaceActions({ place }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { phone } = place;
  return (
    <View style={styles.row}>
      <Button
        label={t('places.directions')}
        icon="directions"
        onPress={() => dispatch(openDirections(place))}
        style={styles.directions}
      />
      {phone ? (
        <Button
          label={t('common.call')}
          icon="phone"
          variant="secondary"
          onPress={() => dispatch(callNumber(phone))}
          style={styles.call}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  directions: { flexGrow: 3 },
  call: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EmergencyNumber } from '../../api/generatedApi';
import { useAppDispatch } from '../../store/hooks';
import { callNumber } from '../../store/thunks/handOffThunks';
import { spacing } from '../../theme/metrics';
import {
  findKnownService,
  formatServiceLabel,
  type KnownService,
} from '../../utils/emergencyServices';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SERVICE_ICONS = {
  police: 'police-badge',
  ambulance: 'ambulance',
  fire: 'fire-truck',
  emergency: 'phone',
} satisfies Record<KnownService, IconName>;

interface EmergencyNumbersProps {
  numbers: EmergencyNumber[];
}

export function EmergencyNumbers({
  numbers,
}: EmergencyNumbersProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tileStyle =
    numbers.length % 3 === 0 ? styles.narrowTile : styles.wideTile;
  return (
    <View style={styles.grid}>
      {numbers.map(({ label, number }, index) => {
        const service = findKnownService(label) ?? 'emergency';
        const name = formatServiceLabel(t, label);
        return (
          <Touchable
            key={index}
            aria-label={t('destinations.numbers.call', { name, number })}
            onPress={() => dispatch(callNumber(number))}
            style={tileStyle}
          >
            <Card style={styles.card}>
              <View style={styles.number}>
                <Icon name={SERVICE_ICONS[service]} size={20} color="link" />
                <AppText variant="headline" color="link">
                  {number}
                </AppText>
              </View>
              <AppText variant="caption" color="textSecondary">
                {name}
              </AppText>
            </Card>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowTile: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
  wideTile: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
  card: { flexGrow: 1, gap: 0, padding: spacing.md },
  number: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

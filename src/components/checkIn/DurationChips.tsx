import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { formatDuration } from '../../utils/formatDuration';
import { MINUTE_MS } from '../../utils/time';
import { Chip } from '../common/Chip';

const DURATIONS_MS = [30, 60, 180, 360].map(minutes => minutes * MINUTE_MS);

interface DurationChipsProps {
  selectedMs: number | null;
  onSelect(durationMs: number): void;
}

export function DurationChips({
  selectedMs,
  onSelect,
}: DurationChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('extras.checkIn.form.duration')}
      style={styles.row}
    >
      {DURATIONS_MS.map(durationMs => (
        <View key={durationMs} style={styles.cell}>
          <Chip
            label={formatDuration(t, durationMs)}
            isSelected={durationMs === selectedMs}
            onPress={() => onSelect(durationMs)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1 },
});

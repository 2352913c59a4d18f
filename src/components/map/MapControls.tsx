import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocateAction } from '../../hooks/useLocateAction';
import type { Position } from '../../services/LocationService';
import { radii, shadows, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { isPositionStale } from '../../utils/distanceOrigin';
import { IconButton } from '../common/IconButton';
import { MapLegend } from './MapLegend';

interface MapControlsProps {
  position: Position | null;
  bottomInset: number;
  /** Called at once with a current `position`, else when a new fix arrives. */
  onLocate(position: Position): void;
}

export function MapControls({
  position,
  bottomInset,
  onLocate,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isBusy, requestPosition } = useLocateAction();
  const [isLegendOpen, setIsLegendOpen] = useState(false);

  async function showPosition(): Promise<void> {
    const isCurrent = position && !isPositionStale(position, Date.now());
    const request = requestPosition();
    const target = isCurrent ? position : await request;
    if (target) {
      onLocate(target);
    }
  }

  return (
    <View style={[styles.column, { bottom: bottomInset + spacing.md }]}>
      <IconButton
        icon="information-outline"
        label={t('places.legend.title')}
        fill="surface"
        onPress={() => setIsLegendOpen(true)}
        style={styles.button}
      />
      {isBusy ? (
        <ActivityIndicator
          aria-label={t('places.locate.busy')}
          color={colors.link}
          style={[styles.button, { backgroundColor: colors.surface }]}
        />
      ) : (
        <IconButton
          icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
          label={t('places.map.locate')}
          color="link"
          fill="surface"
          onPress={showPosition}
          style={styles.button}
        />
      )}
      {isLegendOpen && <MapLegend onClose={() => setIsLegendOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: spacing.lg, gap: spacing.md },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});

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
  const buttonStyle = [
    styles.button,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];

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
        onPress={() => setIsLegendOpen(true)}
        style={buttonStyle}
      />
      {isBusy ? (
        <ActivityIndicator
          aria-label={t('places.locate.busy')}
          color={colors.link}
          style={buttonStyle}
        />
      ) : (
        <IconButton
          icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
          label={t('places.map.locate')}
          color="link"
          onPress={showPosition}
          style={buttonStyle}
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
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
});

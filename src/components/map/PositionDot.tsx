import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PIN_SHADOW, POSITION_HALO_COLOR } from '../../theme/mapColors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface PositionDotProps {
  /** A stale position is grey and has no halo. */
  isStale?: boolean;
}

export function PositionDot({
  isStale = false,
}: PositionDotProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isStale ? colors.controlBorder : colors.primary;
  return (
    <View style={[styles.frame, !isStale && styles.halo]}>
      <View
        style={[styles.dot, { backgroundColor, borderColor: colors.onFill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  halo: { backgroundColor: POSITION_HALO_COLOR },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.pill,
    borderWidth: 3,
    boxShadow: PIN_SHADOW,
  },
});

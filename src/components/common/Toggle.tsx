import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** Unlike the platform switch, it moves only when `isOn` changes, so a dialog can come first. */
export function Toggle({
  label,
  isOn,
  isDisabled = false,
  onChange,
}: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.success : colors.controlBorder },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    marginVertical: -2,
    justifyContent: 'center',
  },
  disabled: { opacity: 0.5 },
  track: { width: 50, padding: 2, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
});

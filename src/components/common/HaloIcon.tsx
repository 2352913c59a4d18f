import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

interface HaloIconProps {
  icon: IconName;
  foreground: ColorName;
  background: ColorName;
  halo?: ColorName;
  size?: number;
}

/** An icon on a disc inside two fading rings. */
export function HaloIcon({
  icon,
  foreground,
  background,
  halo = background,
  size = 128,
}: HaloIconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { width: size, height: size }]} aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="-64 -64 128 128"
        style={StyleSheet.absoluteFill}
      >
        <Circle r={64} fill={colors[halo]} opacity={0.12} />
        <Circle r={54} fill={colors[halo]} opacity={0.22} />
        <Circle r={44} fill={colors[background]} />
      </Svg>
      <Icon name={icon} size={size * 0.36} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

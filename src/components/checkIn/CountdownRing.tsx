import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';

const DIAMETER = 168;
const RADIUS = 94;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface CountdownRingProps {
  text: string;
  remainingFraction: number;
  color: ColorName;
}

export function CountdownRing({
  text,
  remainingFraction,
  color,
}: CountdownRingProps): ReactElement {
  const stroke = useTheme().colors[color];
  const ring = { r: RADIUS, fill: 'none', stroke, strokeWidth: 9 };
  return (
    <View style={styles.container}>
      <Svg viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle {...ring} opacity={0.18} />
        <Circle
          {...ring}
          strokeLinecap="round"
          strokeDasharray={[remainingFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      </Svg>
      {/* The ring has a fixed size, and the text inside it is already large. */}
      <AppText
        role="timer"
        variant="display"
        color={color}
        maxFontSizeMultiplier={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontVariant: ['tabular-nums'] },
});

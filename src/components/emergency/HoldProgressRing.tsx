import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { HOLD_DURATION_MS } from '../../hooks/useHoldGesture';

const RADIUS = 96;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface HoldProgressRingProps {
  startedAt: number | null;
  color: string;
}

export function HoldProgressRing({
  startedAt,
  color,
}: HoldProgressRingProps): ReactElement {
  const [frameTime, setFrameTime] = useState(0);

  useEffect(() => {
    if (startedAt === null) {
      return;
    }
    let frame = requestAnimationFrame(function drawFrame() {
      setFrameTime(Date.now());
      frame = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frame);
  }, [startedAt]);

  const progress =
    startedAt === null
      ? 0
      : Math.min(1, (frameTime - startedAt) / HOLD_DURATION_MS);
  const ring = { r: RADIUS, fill: 'none', stroke: color, strokeWidth: 8 };
  return (
    <Svg viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
      <Circle {...ring} opacity={0.16} />
      {progress > 0 && (
        <Circle
          {...ring}
          strokeLinecap="round"
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      )}
    </Svg>
  );
}

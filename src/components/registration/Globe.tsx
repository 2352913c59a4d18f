import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import globe from '../../assets/globe.json';
import { useTheme } from '../../theme/ThemeContext';

const { radius, landPath, graticulePath, origin, destination } = globe;
const ROUTE_PATH = `M${origin.x},${origin.y}Q${destination.x},${origin.y + 60} ${destination.x},${destination.y}`;

interface GlobeProps {
  size: number;
}

export function Globe({ size }: GlobeProps): ReactElement {
  const { onFill, primary } = useTheme().colors;
  const center = { cx: radius, cy: radius };
  const marker = { cx: destination.x, cy: destination.y, fill: onFill };
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${2 * radius} ${2 * radius}`}>
      <Circle
        {...center}
        r={radius - 1}
        fill={primary}
        fillOpacity={0.22}
        stroke={onFill}
        strokeOpacity={0.22}
        strokeWidth={2}
      />
      <Path
        d={graticulePath}
        fill="none"
        stroke={onFill}
        strokeOpacity={0.08}
        strokeWidth={2}
      />
      <Path d={landPath} fill={primary} />
      <Path d={landPath} fill={onFill} fillOpacity={0.14} />
      <Path
        d={ROUTE_PATH}
        fill="none"
        stroke={onFill}
        strokeWidth={5}
        strokeDasharray="2 14"
        strokeLinecap="round"
      />
      <Circle cx={origin.x} cy={origin.y} r={8} fill={onFill} />
      <Circle {...marker} r={70} opacity={0.14} />
      <Circle {...marker} r={42} opacity={0.26} />
      <Circle {...marker} r={17} />
    </Svg>
  );
}

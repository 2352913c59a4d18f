import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { PIN_SHADOW } from '../../theme/mapColors';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, type IconName } from '../common/Icon';

const DIAMETERS = { dot: 14, regular: 34, large: 46 };

export interface MapPinProps {
  color: string;
  icon?: IconName;
  size?: keyof typeof DIAMETERS;
}

function MapPinView({
  color,
  icon,
  size = icon ? 'regular' : 'dot',
}: MapPinProps): ReactElement {
  const { colors } = useTheme();
  const diameter = DIAMETERS[size];
  return (
    <View
      style={[
        styles.pin,
        {
          width: diameter,
          height: diameter,
          backgroundColor: color,
          borderColor: colors.onFill,
        },
      ]}
    >
      {icon && <Icon name={icon} size={diameter / 2 + 1} color="onFill" />}
    </View>
  );
}

export const MapPin = memo(MapPinView);

const styles = StyleSheet.create({
  pin: {
    // The margin enlarges the touch target and keeps the shadow inside Android's marker bitmap.
    margin: spacing.xs + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    boxShadow: PIN_SHADOW,
  },
});

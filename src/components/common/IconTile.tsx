import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

function IconTileView({ icon, tone = 'info' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}
    >
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

export const IconTile = memo(IconTileView);

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

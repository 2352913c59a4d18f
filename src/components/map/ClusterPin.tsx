import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PIN_SHADOW } from '../../theme/mapColors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';

interface ClusterPinProps {
  placeCount: number;
}

function ClusterPinView({ placeCount }: ClusterPinProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pin,
        { backgroundColor: colors.onFill, borderColor: colors.primary },
      ]}
    >
      <AppText
        variant="captionStrong"
        color="onLightFill"
        maxFontSizeMultiplier={1.3}
      >
        {placeCount}
      </AppText>
    </View>
  );
}

export const ClusterPin = memo(ClusterPinView);

const styles = StyleSheet.create({
  pin: {
    minWidth: 36,
    height: 36,
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    boxShadow: PIN_SHADOW,
  },
});

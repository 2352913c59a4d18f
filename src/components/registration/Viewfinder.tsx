import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../common/AppText';

const MAX_FRAME_SIZE = 264;
const CORNERS_PATH =
  'M1 20V9a8 8 0 0 1 8-8h11M80 1h11a8 8 0 0 1 8 8v11M99 80v11a8 8 0 0 1-8 8H80M20 99H9a8 8 0 0 1-8-8V80';

interface ViewfinderProps {
  message: string;
  isBusy: boolean;
  isWarning: boolean;
}

/** The frame in the centre of the camera picture, with a status line below it. */
export function Viewfinder({
  message,
  isBusy,
  isWarning,
}: ViewfinderProps): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(MAX_FRAME_SIZE, useSafeAreaFrame().height * 0.36);
  useAnnouncement(message);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.half} />
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={isWarning ? colors.alertUndelivered : colors.onFill}
          strokeWidth={1.7}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.half}>
        <View
          role="status"
          style={[styles.status, { backgroundColor: colors.scrim }]}
        >
          {isBusy && <ActivityIndicator color={colors.onFill} aria-hidden />}
          <AppText
            color="onFill"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', pointerEvents: 'none' },
  half: { flex: 1, maxWidth: 300 },
  status: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  message: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppSelector } from '../../store/hooks';
import {
  isBlockingProblem,
  selectTrackingStatus,
} from '../../store/selectors/trackingSelectors';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The pill on Home's header. Its dot is green only while the server has a current position. */
export function TrackingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const now = useCurrentTime();
  const status = useAppSelector(state => selectTrackingStatus(state, now));
  if (status === 'off') {
    return null;
  }
  const isBlocked = isBlockingProblem(status);
  const backgroundColor = isBlocked
    ? colors.alertUndelivered
    : colors.onFillOverlay;
  const dotColor =
    status === 'sharing' ? colors.liveIndicator : colors.alertUndelivered;
  return (
    <View aria-live="polite" style={[styles.pill, { backgroundColor }]}>
      {isBlocked ? (
        <Icon name="map-marker-off" size={14} color="onLightFill" />
      ) : (
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
      )}
      <AppText
        variant="captionStrong"
        color={isBlocked ? 'onLightFill' : 'onFill'}
        style={styles.label}
      >
        {t(`tracking.status.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});

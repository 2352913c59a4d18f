import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimerStatus } from '../../hooks/useTimerStatus';
import { TONES } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { LocalTimer } from '../../utils/checkInTimer';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';
import { TimerActions } from './TimerActions';
import { TIMER_APPEARANCES } from './timerAppearance';

interface CheckInCardProps {
  timer: LocalTimer;
}

/** Home's view of a timer that awaits a check-in. */
export function CheckInCard({ timer }: CheckInCardProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { phase, title, summary, countdown } = useTimerStatus(timer);
  const { icon, tone } = TIMER_APPEARANCES[phase];
  const { foreground } = TONES[tone];
  const note = phase === 'running' ? timer.server.note : null;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('CheckInTimer')}
        style={[styles.row, styles.header]}
      >
        <IconTile icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={note ? 2 : undefined}
          >
            {note ?? summary}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="controlBorder" />
      </Touchable>
      {countdown && (
        <View style={styles.row}>
          <AppText
            role="timer"
            variant="title"
            color={foreground}
            style={styles.countdown}
          >
            {countdown.text}
          </AppText>
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: colors[foreground],
                  width: `${countdown.remainingFraction * 100}%`,
                },
              ]}
            />
          </View>
        </View>
      )}
      <TimerActions timer={timer} canExtend={countdown !== null} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: { minHeight: sizes.touchTarget },
  text: { flex: 1 },
  countdown: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, borderRadius: radii.pill },
  bar: { height: 6, borderRadius: radii.pill },
});

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTimerStatus } from '../../hooks/useTimerStatus';
import { spacing } from '../../theme/metrics';
import type { LocalTimer } from '../../utils/checkInTimer';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HaloIcon } from '../common/HaloIcon';
import { HeroScreen } from '../common/HeroScreen';
import { HeroTitleBar } from '../common/HeroTitleBar';
import { CallHotlineButton } from '../emergency/CallHotlineButton';
import { CountdownRing } from './CountdownRing';
import { TimerActions } from './TimerActions';
import { TIMER_APPEARANCES } from './timerAppearance';
import { TimerFacts } from './TimerFacts';

/** "Check in" appears where "Start timer" was, so a double tap would end the new timer. */
const TOUCH_DELAY_MS = 800;

interface TimerViewProps {
  timer: LocalTimer;
}

export function TimerView({ timer }: TimerViewProps): ReactElement {
  const { t } = useTranslation();
  const { phase, title, summary, countdown } = useTimerStatus(timer);
  const { icon, fill, text } = TIMER_APPEARANCES[phase];
  const isUndelivered =
    phase === 'undelivered' || phase === 'undeliveredOverdue';

  const [acceptsTouches, setAcceptsTouches] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsTouches(true), TOUCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  useAnnouncement(title);

  const hero = (
    <View style={styles.hero}>
      <HeroTitleBar title={t('extras.checkIn.title')} color={text} />
      {countdown ? (
        <CountdownRing {...countdown} color={text} />
      ) : (
        <HaloIcon icon={icon} foreground={fill} background={text} />
      )}
      <AppText
        role="heading"
        variant="title"
        color={text}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color={text} align="center">
        {summary}
      </AppText>
    </View>
  );

  return (
    <HeroScreen
      hero={hero}
      heroColor={fill}
      footer={
        isUndelivered ? (
          <CallHotlineButton />
        ) : (
          <View style={!acceptsTouches && styles.inert}>
            <TimerActions timer={timer} canExtend={countdown !== null} />
          </View>
        )
      }
    >
      {timer.server.note ? (
        <Card style={styles.note}>
          <AppText variant="caption" color="textSecondary">
            {t('extras.checkIn.note.label')}
          </AppText>
          <AppText>{timer.server.note}</AppText>
        </Card>
      ) : null}
      {countdown && <TimerFacts />}
      {!countdown && !isUndelivered && <CallHotlineButton />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingBottom: spacing.xs },
  title: { marginTop: spacing.md },
  inert: { pointerEvents: 'none' },
  note: { gap: spacing.xs },
});

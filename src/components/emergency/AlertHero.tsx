import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { spacing } from '../../theme/metrics';
import type { AlertPhase } from '../../utils/alertPhase';
import type { LocalAlert } from '../../utils/localAlert';
import { AppText } from '../common/AppText';
import { HaloIcon } from '../common/HaloIcon';
import { IconButton } from '../common/IconButton';
import { PHASE_APPEARANCES } from './phaseAppearance';

interface AlertHeroProps {
  alert: LocalAlert;
  phase: AlertPhase;
  isOnline: boolean;
  onMinimise(): void;
}

export function AlertHero({
  alert: { server },
  phase,
  isOnline,
  onMinimise,
}: AlertHeroProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  // The icon shrinks on a short screen, so that "Call hotline" needs no scrolling.
  const isCompact = useIsShortScreen();
  const { icon, fill, text } = PHASE_APPEARANCES[phase];

  function getSummary(): string {
    if (phase === 'acknowledged') {
      return t('emergency.summary.acknowledged', {
        name: server?.acknowledgedByName ?? t('emergency.unnamedOfficer'),
        time: formatTime(server?.acknowledgedAt ?? Date.now()),
      });
    }
    if (phase === 'sent' && server?.kind === 'missed_check_in') {
      return t('emergency.summary.missedCheckIn');
    }
    if (phase === 'sent' && server?.positionRecordedAt) {
      return t('emergency.summary.sentWithPosition');
    }
    if (phase === 'unanswered' && !isOnline) {
      return t('emergency.summary.unansweredOffline');
    }
    return t(
      `emergency.summary.${phase === 'notDelivered' && !isOnline ? 'offline' : phase}`,
    );
  }

  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <HaloIcon
        icon={icon}
        foreground={fill}
        background={text}
        halo="onFill"
        size={isCompact ? 72 : 128}
      />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color={text}
        align="center"
      >
        {t(`emergency.title.${phase}`)}
      </AppText>
      <AppText color={text} align="center">
        {getSummary()}
      </AppText>
      <IconButton
        icon="chevron-down"
        label={t('emergency.minimise')}
        color={text}
        onPress={onMinimise}
        style={styles.minimiseButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  compactHero: { paddingTop: spacing.xs },
  minimiseButton: { position: 'absolute', top: 0, left: -spacing.sm },
});

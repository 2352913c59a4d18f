import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing } from '../../theme/metrics';
import { isDeadlineValid, stepDeadline } from '../../utils/deadlineSelection';
import { formatDuration } from '../../utils/formatDuration';
import { MINUTE_MS } from '../../utils/time';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface DeadlineStepperProps {
  dueAt: number;
  now: number;
  onChange(dueAt: number): void;
}

/** The deadline in large type on a navy header, between its two step buttons. */
export function DeadlineStepper({
  dueAt,
  now,
  onChange,
}: DeadlineStepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const earlierDueAt = stepDeadline(dueAt, -1);
  const laterDueAt = stepDeadline(Math.max(dueAt, now + MINUTE_MS), 1);
  const day = isSameDay(dueAt, now) ? 'today' : 'tomorrow';
  return (
    <View style={styles.container}>
      <AppText color="onFillSecondary" align="center">
        {t('extras.checkIn.form.prompt')}
      </AppText>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('extras.checkIn.form.earlier')}
          color="onFill"
          fill="onFillOverlay"
          isDisabled={!isDeadlineValid(earlierDueAt, now)}
          onPress={() => onChange(earlierDueAt)}
          style={styles.button}
        />
        <AppText
          aria-live="polite"
          variant="display"
          color="onFill"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.time}
        >
          {formatTime(dueAt)}
        </AppText>
        <IconButton
          icon="plus"
          label={t('extras.checkIn.form.later')}
          color="onFill"
          fill="onFillOverlay"
          isDisabled={!isDeadlineValid(laterDueAt, now)}
          onPress={() => onChange(laterDueAt)}
          style={styles.button}
        />
      </View>
      <AppText variant="bodyStrong" color="onFill" align="center">
        {isDeadlineValid(dueAt, now)
          ? t(`extras.checkIn.form.${day}`, {
              duration: formatDuration(t, dueAt - now),
            })
          : t('extras.checkIn.form.tooEarly')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 310,
    flexDirection: 'row',
    alignItems: 'center',
  },
  button: { borderRadius: radii.pill },
  time: {
    flex: 1,
    fontSize: 42,
    lineHeight: 60,
    fontVariant: ['tabular-nums'],
  },
});

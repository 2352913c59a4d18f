import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getCancelSecondsLeft,
  isAlertOpen,
  type LocalAlert,
} from '../../utils/localAlert';
import { formatCountdown } from '../../utils/time';
import { Button } from '../common/Button';

interface AlertEndButtonProps {
  alert: LocalAlert;
  now: number;
  onCancel(): void;
  onReportSafe(): void;
  onClose(): void;
}

/** Cancel for 60 seconds, then "I'm safe now", and after either only a close button. */
export function AlertEndButton({
  alert,
  now,
  onCancel,
  onReportSafe,
  onClose,
}: AlertEndButtonProps): ReactElement {
  const { t } = useTranslation();
  const secondsLeft = getCancelSecondsLeft(alert, now);
  if (!isAlertOpen(alert)) {
    return <Button label={t('common.done')} onPress={onClose} />;
  }
  if (secondsLeft > 0) {
    return (
      <Button
        label={`${t('emergency.cancel')} · ${formatCountdown(secondsLeft)}`}
        accessibilityLabel={t('emergency.cancel')}
        icon="timer-sand"
        variant="dangerOutline"
        onPress={onCancel}
      />
    );
  }
  if (
    alert.cancelledAt !== null ||
    alert.isSafeReported ||
    alert.server?.safeReportedAt
  ) {
    return (
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    );
  }
  return (
    <Button
      label={t('emergency.safeNow')}
      icon="check-circle"
      variant="secondary"
      onPress={onReportSafe}
    />
  );
}

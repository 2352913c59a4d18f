import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/apiError';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../store/hooks';
import { toastShown } from '../../store/slices/feedbackSlice';
import { extendCheckInTimer } from '../../store/thunks/checkInThunks';
import { roundToMinute, type LocalTimer } from '../../utils/checkInTimer';
import { isDeadlineValid } from '../../utils/deadlineSelection';
import { formatDuration } from '../../utils/formatDuration';
import { MINUTE_MS } from '../../utils/time';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { TimerChangeError } from './TimerChangeError';

const EXTENSIONS_MS = [15, 30, 60, 120].map(minutes => minutes * MINUTE_MS);

interface ExtendTimerSheetProps {
  timer: LocalTimer;
  onClose(): void;
}

export function ExtendTimerSheet({
  timer,
  onClose,
}: ExtendTimerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const [pendingMs, setPendingMs] = useState<number | null>(null);
  const [error, setError] = useState<ApiError | null>(null);
  const dueAt = roundToMinute(timer.dueAt);
  const failureTitle = t('extras.checkIn.extend.failed', {
    time: formatTime(dueAt),
  });

  async function submitExtension(extensionMs: number): Promise<void> {
    setPendingMs(extensionMs);
    const requestError = await dispatch(extendCheckInTimer(timer, extensionMs));
    setPendingMs(null);
    setError(requestError);
    if (!requestError) {
      const time = formatTime(dueAt + extensionMs);
      dispatch(toastShown(t('extras.checkIn.extend.done', { time })));
      onClose();
    }
  }

  return (
    <BottomSheet title={t('extras.checkIn.extend.title')} onClose={onClose}>
      {error ? (
        <TimerChangeError title={failureTitle} error={error} />
      ) : (
        <AppText color="textSecondary">
          {t('extras.checkIn.extend.message', { time: formatTime(dueAt) })}
        </AppText>
      )}
      {EXTENSIONS_MS.map(extensionMs => (
        <Button
          key={extensionMs}
          label={t('extras.checkIn.extend.option', {
            duration: formatDuration(t, extensionMs),
            time: formatTime(dueAt + extensionMs),
          })}
          variant="secondary"
          isBusy={pendingMs === extensionMs}
          isDisabled={
            (pendingMs !== null && pendingMs !== extensionMs) ||
            !isDeadlineValid(dueAt + extensionMs, now)
          }
          onPress={() => submitExtension(extensionMs)}
        />
      ))}
    </BottomSheet>
  );
}

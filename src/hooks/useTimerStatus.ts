import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectCheckInDelivery } from '../store/slices/checkInSlice';
import {
  getRemainingMs,
  getTimerPhase,
  roundToMinute,
  type LocalTimer,
  type TimerPhase,
} from '../utils/checkInTimer';
import { formatCountdown } from '../utils/time';
import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

export interface TimerStatus {
  phase: TimerPhase;
  title: string;
  summary: string;
  /** null once the deadline has passed. */
  countdown: { text: string; remainingFraction: number } | null;
}

/** Renders its caller every second. */
export function useTimerStatus(timer: LocalTimer): TimerStatus {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useCurrentTime(1_000);
  const delivery = useAppSelector(selectCheckInDelivery);
  const phase = getTimerPhase(timer, delivery, now);
  const remainingMs = getRemainingMs(timer, now);
  const time = formatTime(roundToMinute(timer.dueAt));
  const countdown = {
    text: formatCountdown(Math.ceil(remainingMs / 1000)),
    remainingFraction: Math.min(
      1,
      remainingMs / (timer.dueAt - timer.startedAt),
    ),
  };
  return {
    phase,
    title: t(`extras.checkIn.phase.${phase}.title`, { time }),
    summary: t(`extras.checkIn.phase.${phase}.summary`, { time }),
    countdown: remainingMs > 0 ? countdown : null,
  };
}

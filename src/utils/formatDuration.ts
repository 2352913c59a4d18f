import type { TFunction } from 'i18next';
import { HOUR_MS, MINUTE_MS } from './time';

/** "45 min", "2 h" or "1 h 15 min", rounded down. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return t('extras.duration.minutes', { minutes });
  }
  return minutes === 0
    ? t('extras.duration.hours', { hours })
    : t('extras.duration.hoursAndMinutes', { hours, minutes });
}

import type { Formatters } from './formatters';

/** "8:05 – 9:41", or "9:41" if both are in the same minute. */
export function formatTimeRange(
  { formatTime }: Formatters,
  start: string,
  end: string,
): string {
  return [...new Set([formatTime(start), formatTime(end)])].join(' – ');
}

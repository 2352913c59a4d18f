import type { TFunction } from 'i18next';
import type { Position } from '../services/LocationService';
import { formatCoordinates } from './coordinates';
import type { LocalAlert } from './localAlert';
import { formatIsoTime, MINUTE_MS } from './time';

const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;

function formatUtcTime(timeMs: number): string {
  return `${formatIsoTime(timeMs).slice(0, 16).replace('T', ' ')} UTC`;
}

function describePosition(
  t: TFunction,
  alert: LocalAlert,
  position: Position | null,
): string {
  if (!position) {
    return alert.stay
      ? t('emergency.sms.stay', alert.stay)
      : t('emergency.sms.noPosition');
  }
  const details = [`${Math.round(position.accuracyM)} m`];
  if (Math.abs(alert.createdAt - position.recordedAt) > STALE_POSITION_AGE_MS) {
    details.push(formatUtcTime(position.recordedAt));
  }
  return `${formatCoordinates(position)} (${details.join(', ')})`;
}

/** The position comes first, so that it arrives even if only the first SMS segment does. */
export function buildAlertSmsBody(
  t: TFunction,
  alert: LocalAlert,
  travellerName: string,
  position: Position | null,
): string {
  return t('emergency.sms.body', {
    position: describePosition(t, alert, position),
    name: travellerName,
    time: formatUtcTime(alert.createdAt),
    reference: alert.id.slice(0, 8),
  });
}

import type { AlertCreate, AlertRead, AlertState } from '../api/generatedApi';
import type { Position } from '../services/LocationService';
import { formatIsoTime } from './time';

const CANCEL_WINDOW_MS = 60_000;
export const RETRY_INTERVAL_MS = 10_000;

/** An alert as this phone knows it. Times are milliseconds of the device clock. */
export interface LocalAlert {
  id: string;
  userId: string;
  createdAt: number;
  position: Position | null;
  stay: { city: string; countryCode: string } | null;
  note: string | null;
  cancelledAt: number | null;
  isSafeReported: boolean;
  /** `attemptCount`, `lastAttemptAt` and `hasFailedAttempt` describe the pending request. */
  attemptCount: number;
  lastAttemptAt: number | null;
  hasFailedAttempt: boolean;
  /** When our API first confirmed this id. */
  deliveredAt: number | null;
  /** The server's latest version. It is still null after a 409 `duplicate_alert`. */
  server: AlertRead | null;
}

export type AlertRequestType = 'raise' | 'cancel' | 'reportSafe' | 'refresh';

const STATE_RANKS: Record<AlertState, number> = {
  sent: 0,
  acknowledged: 1,
  cancelled: 2,
  resolved: 2,
};

export function createLocalAlert(
  values: Pick<LocalAlert, 'id' | 'userId' | 'createdAt'> & Partial<LocalAlert>,
): LocalAlert {
  return {
    position: null,
    stay: null,
    note: null,
    cancelledAt: null,
    isSafeReported: false,
    attemptCount: 0,
    lastAttemptAt: null,
    hasFailedAttempt: false,
    deliveredAt: null,
    server: null,
    ...values,
  };
}

export function isOpenState(state: AlertState): boolean {
  return state === 'sent' || state === 'acknowledged';
}

/** An alert is open until the server says otherwise, also after a cancellation on the phone. */
export function isAlertOpen(alert: LocalAlert): boolean {
  return alert.server === null || isOpenState(alert.server.state);
}

/** Responses and socket frames can arrive out of order, and the server never undoes a change. */
export function isOlderVersion(
  candidate: AlertRead,
  current: AlertRead,
): boolean {
  if (candidate.state !== current.state) {
    return STATE_RANKS[candidate.state] < STATE_RANKS[current.state];
  }
  return Boolean(
    (current.cancelRequestedAt && !candidate.cancelRequestedAt) ||
    (current.safeReportedAt && !candidate.safeReportedAt),
  );
}

export function isCancelledBeforeDelivery(alert: LocalAlert): boolean {
  return alert.cancelledAt !== null && alert.deliveredAt === null;
}

export function getCancelSecondsLeft(alert: LocalAlert, now: number): number {
  const isCancellable =
    isAlertOpen(alert) &&
    alert.cancelledAt === null &&
    alert.server?.kind !== 'missed_check_in';
  // The absolute value ends the window when the clock is set back, instead of extending it.
  const remainingMs = CANCEL_WINDOW_MS - Math.abs(now - alert.createdAt);
  return isCancellable ? Math.max(0, Math.ceil(remainingMs / 1000)) : 0;
}

/** The next request that the server has not confirmed. A cancellation queues behind its alert. */
export function getPendingRequestType(
  alert: LocalAlert,
): AlertRequestType | null {
  if (alert.deliveredAt === null) {
    return 'raise';
  }
  if (!isAlertOpen(alert)) {
    return null;
  }
  if (alert.cancelledAt !== null && !alert.server?.cancelRequestedAt) {
    return 'cancel';
  }
  if (alert.isSafeReported && !alert.server?.safeReportedAt) {
    return 'reportSafe';
  }
  return alert.server ? null : 'refresh';
}

export function buildAlertRequest(alert: LocalAlert, now: number): AlertCreate {
  const { position, stay, cancelledAt } = alert;
  return {
    id: alert.id,
    createdAt: formatIsoTime(alert.createdAt),
    cancelledAt: cancelledAt === null ? undefined : formatIsoTime(cancelledAt),
    note: alert.note ?? undefined,
    stayCity: stay?.city,
    stayCountryCode: stay?.countryCode,
    ...(position && {
      lat: position.lat,
      lng: position.lng,
      accuracyM: position.accuracyM,
      positionAgeSeconds: Math.round((now - position.recordedAt) / 1000),
    }),
  };
}

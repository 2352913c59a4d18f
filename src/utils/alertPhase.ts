import type { LocalAlert } from './localAlert';

/** How long a first attempt counts as "sending" before the screen offers the fallbacks. */
const SENDING_TIMEOUT_MS = 3_000;
const UNANSWERED_TIMEOUT_MS = 120_000;

export type AlertPhase =
  | 'sending'
  | 'notDelivered'
  | 'sent'
  | 'unanswered'
  | 'acknowledged'
  | 'cancellationPending'
  | 'cancellationUnconfirmed'
  | 'cancelled'
  | 'resolved';

/** The phase of `alert` at time `now`, which the screen displays. */
export function getAlertPhase(alert: LocalAlert, now: number): AlertPhase {
  const state = alert.server?.state;
  if (state === 'cancelled' || state === 'resolved') {
    return state;
  }
  if (alert.server?.cancelRequestedAt) {
    return 'cancellationUnconfirmed';
  }
  if (alert.cancelledAt !== null) {
    return 'cancellationPending';
  }
  // With absolute values, a clock that is set back does not postpone the advice to call.
  if (alert.deliveredAt === null) {
    const isOverdue = Math.abs(now - alert.createdAt) >= SENDING_TIMEOUT_MS;
    return alert.hasFailedAttempt || isOverdue ? 'notDelivered' : 'sending';
  }
  if (state === 'acknowledged') {
    return state;
  }
  return Math.abs(now - alert.deliveredAt) >= UNANSWERED_TIMEOUT_MS
    ? 'unanswered'
    : 'sent';
}

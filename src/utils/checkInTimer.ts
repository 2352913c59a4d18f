import type { CheckInTimerRead } from '../api/generatedApi';
import { MINUTE_MS } from './time';

export const REMINDER_LEAD_TIME_MS = 5 * MINUTE_MS;

/** A timer that the server has confirmed. `startedAt` and `dueAt` are device times. */
export interface LocalTimer {
  server: CheckInTimerRead;
  startedAt: number;
  dueAt: number;
}

/** The state of a check-in that the server has not confirmed. */
export type CheckInDelivery = 'sending' | 'undelivered';

/** `overdue` is by the phone's clock alone; `missed` is confirmed by the server. */
export type TimerPhase =
  | 'running'
  | 'dueSoon'
  | 'overdue'
  | 'missed'
  | 'undelivered'
  | 'undeliveredOverdue';

/**
 * Converts the times of `server` to the device clock. `requestedAt` is the device time at which the
 * request started, so that latency can shorten the countdown but never lengthen it.
 */
export function createLocalTimer(
  server: CheckInTimerRead,
  requestedAt: number,
): LocalTimer {
  const clockOffsetMs = requestedAt - Date.parse(server.serverTime);
  return {
    server,
    startedAt: Date.parse(server.createdAt) + clockOffsetMs,
    dueAt: Date.parse(server.dueAt) + clockOffsetMs,
  };
}

export function getTimerPhase(
  timer: LocalTimer,
  delivery: CheckInDelivery | null,
  now: number,
): TimerPhase {
  const isMissed = timer.server.state === 'missed';
  const isOverdue = isMissed || now >= timer.dueAt;
  if (delivery === 'undelivered') {
    return isOverdue ? 'undeliveredOverdue' : 'undelivered';
  }
  if (isOverdue) {
    return isMissed ? 'missed' : 'overdue';
  }
  return timer.dueAt - now <= REMINDER_LEAD_TIME_MS ? 'dueSoon' : 'running';
}

export function getRemainingMs(timer: LocalTimer, now: number): number {
  return timer.server.state === 'running' ? Math.max(0, timer.dueAt - now) : 0;
}

/** Latency moves a converted deadline by seconds, which must not turn 18:00 into 17:59. */
export function roundToMinute(time: number): number {
  return Math.round(time / MINUTE_MS) * MINUTE_MS;
}

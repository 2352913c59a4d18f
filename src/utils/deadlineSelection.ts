import { DAY_MS, MINUTE_MS } from './time';

const STEP_MS = 15 * MINUTE_MS;
const MIN_DURATION_MS = MINUTE_MS;
const MAX_DURATION_MS = DAY_MS;

/** A duration moves with the clock while the form is open; a time of day does not. */
export type DeadlineSelection = { durationMs: number } | { dueAt: number };

export function resolveDeadline(
  selection: DeadlineSelection,
  now: number,
): number {
  return 'dueAt' in selection
    ? selection.dueAt
    : Math.ceil((now + selection.durationMs) / MINUTE_MS) * MINUTE_MS;
}

/** The quarter hour after `dueAt` for `direction` 1, or before it for -1. */
export function stepDeadline(dueAt: number, direction: 1 | -1): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return (round(dueAt / STEP_MS) + direction) * STEP_MS;
}

export function isDeadlineValid(dueAt: number, now: number): boolean {
  return dueAt - now >= MIN_DURATION_MS && dueAt - now <= MAX_DURATION_MS;
}

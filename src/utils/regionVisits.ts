import { MINUTE_MS } from './time';

/** Twice the tracking interval, so that fixes that alternate across an edge are one visit. */
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

interface RegionVisit {
  /** Null while inside. */
  exitedAt: number | null;
  /** The time of the last fix inside. Version 1.0.0 did not store it. */
  lastInsideAt?: number;
}

/** By region key. */
export type RegionVisits = Record<string, RegionVisit>;

interface VisitUpdate {
  visits: RegionVisits;
  /** The keys whose visit starts with this fix. */
  enteredKeys: string[];
}

/** Days can pass between two fixes, so the first fix outside can be long after the exit. */
function estimateExitTime(visit: RegionVisit, now: number): number {
  return Math.min(now, (visit.lastInsideAt ?? now) + VISIT_TIMEOUT_MS);
}

/** Applies a fix at time `now` that lies in the regions `currentKeys`. */
export function updateRegionVisits(
  previousVisits: RegionVisits,
  currentKeys: string[],
  now: number,
): VisitUpdate {
  const visits: RegionVisits = {};
  for (const [key, visit] of Object.entries(previousVisits)) {
    const exitedAt =
      visit.exitedAt ??
      (currentKeys.includes(key) ? now : estimateExitTime(visit, now));
    // The absolute value ends a visit when the clock is set back, instead of extending it.
    if (Math.abs(now - exitedAt) < VISIT_TIMEOUT_MS) {
      visits[key] = { exitedAt };
    }
  }
  const enteredKeys = currentKeys.filter(key => !(key in visits));
  for (const key of currentKeys) {
    visits[key] = { exitedAt: null, lastInsideAt: now };
  }
  return { visits, enteredKeys };
}

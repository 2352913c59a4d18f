import { MINUTE_MS } from './time';

/** Twice the tracking interval, so that fixes that alternate across an edge are one visit. */
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

/** By region key. `exitedAt` is the time of the first fix outside, or null while inside. */
export type RegionVisits = Record<string, { exitedAt: number | null }>;

interface VisitUpdate {
  visits: RegionVisits;
  /** The keys whose visit starts with this fix. */
  enteredKeys: string[];
}

/** Applies a fix at time `now` that lies in the regions `currentKeys`. */
export function updateRegionVisits(
  previousVisits: RegionVisits,
  currentKeys: string[],
  now: number,
): VisitUpdate {
  const visits: RegionVisits = {};
  for (const [key, visit] of Object.entries(previousVisits)) {
    const exitedAt = visit.exitedAt ?? now;
    // The absolute value ends a visit when the clock is set back, instead of extending it.
    if (Math.abs(now - exitedAt) < VISIT_TIMEOUT_MS) {
      visits[key] = { exitedAt };
    }
  }
  const enteredKeys = currentKeys.filter(key => !(key in visits));
  for (const key of currentKeys) {
    visits[key] = { exitedAt: null };
  }
  return { visits, enteredKeys };
}

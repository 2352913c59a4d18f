import { REQUEST_TIMEOUT_MS } from '../../api/baseApi';
import { isAlertOpen } from '../../utils/localAlert';
import type { RootState } from '../types';

/** The state of the alert that the last user had when the server ended their session. */
export function selectInterruptedAlertState(
  state: RootState,
): 'queued' | 'open' | null {
  const alerts = state.alerts.items.filter(
    alert =>
      alert.userId === state.session.lastEnd?.userId && isAlertOpen(alert),
  );
  if (alerts.length === 0) {
    return null;
  }
  return alerts.some(alert => alert.deliveredAt === null) ? 'queued' : 'open';
}

/** The session ended after a DELETE /me without a response, possibly for another reason. */
export function selectNeedsDeletionCheck({
  unregistration,
  session,
}: RootState): boolean {
  return (
    unregistration.requestedAt !== null &&
    session.lastEnd?.reason === 'unauthorized'
  );
}

/** Whether the server can still be processing the latest DELETE /me at `now`. */
export function selectIsDeletionInFlight(
  { unregistration: { requestedAt } }: RootState,
  now: number,
): boolean {
  return (
    requestedAt !== null && Math.abs(now - requestedAt) <= REQUEST_TIMEOUT_MS
  );
}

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

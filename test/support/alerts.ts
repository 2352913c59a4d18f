import { selectAlertById } from '../../src/store/selectors/alertSelectors';
import { getAlertPhase } from '../../src/utils/alertPhase';

export const RAISE_ROUTE = 'POST /alerts';

export function buildServerAlert(overrides) {
  const now = new Date().toISOString();
  return {
    userId: 'maya',
    threadId: 'alert-thread',
    kind: 'emergency',
    state: 'sent',
    createdAt: now,
    receivedAt: now,
    accuracyM: null,
    positionRecordedAt: null,
    acknowledgedAt: null,
    cancelRequestedAt: null,
    safeReportedAt: null,
    ...overrides,
  };
}

/** A handler for RAISE_ROUTE. */
export function acceptAlert({ body }) {
  const state = body.cancelledAt ? 'cancelled' : 'sent';
  return { status: 201, data: buildServerAlert({ ...body, state }) };
}

export function getPhase(phone, alertId) {
  return getAlertPhase(selectAlertById(phone.state, alertId), Date.now());
}

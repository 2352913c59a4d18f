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

/** A handler for POST /alerts. */
export function acceptAlert({ body }) {
  const state = body.cancelledAt ? 'cancelled' : 'sent';
  return { status: 201, data: buildServerAlert({ ...body, state }) };
}

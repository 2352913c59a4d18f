import {
  selectHasOpenAlert,
  selectHasPendingAlertRequest,
} from '../../src/store/selectors/alertSelectors';
import { sessionEnded } from '../../src/store/slices/sessionSlice';
import {
  receiveServerAlert,
  refreshAlerts,
} from '../../src/store/thunks/alertDeliveryThunks';
import {
  cancelAlert,
  raiseAlert,
  reportSafe,
} from '../../src/store/thunks/alertThunks';
import { HOUR_MS } from '../../src/utils/time';
import {
  acceptAlert,
  buildServerAlert,
  getPhase,
  RAISE_ROUTE,
} from '../support/alerts';
import { createErrorResponse, delayResponse } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';

const EMPTY_LIST = { data: { items: [], nextCursor: null } };

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
  phone.api.handleRoute(RAISE_ROUTE, acceptAlert);
});

function receiveAlert(overrides) {
  return phone.dispatchAction(receiveServerAlert(buildServerAlert(overrides)));
}

describe('an open alert that the server does not list', () => {
  beforeEach(() => phone.api.handleRoute('GET /alerts', () => EMPTY_LIST));

  it('is sent again', async () => {
    await phone.dispatchAction(raiseAlert());

    await phone.dispatchAction(refreshAlerts());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.api.listRequests(RAISE_ROUTE)).toHaveLength(2);
  });

  it('is removed if it was a missed check-in', async () => {
    await receiveAlert({ id: 'missed', kind: 'missed_check_in' });

    await phone.dispatchAction(refreshAlerts());

    expect(selectHasOpenAlert(phone.state)).toBe(false);
  });

  it('stays delivered if the list was requested before the delivery', async () => {
    phone.api.handleRoute('GET /alerts', () =>
      delayResponse(EMPTY_LIST, 1_000),
    );
    phone.runtime.store.dispatch(refreshAlerts());

    const id = await phone.dispatchAction(raiseAlert());
    await jest.advanceTimersByTimeAsync(1_000);

    expect(getPhase(phone, id)).toBe('sent');
  });
});

describe('a delivered alert', () => {
  let id;

  beforeEach(async () => {
    id = await phone.dispatchAction(raiseAlert());
  });

  function refuseCancellation(status, code) {
    phone.api.handleRoute(`POST /alerts/${id}/cancel`, () =>
      createErrorResponse(status, code),
    );
  }

  it('ends as cancelled although the server answers its cancellation with not_found', async () => {
    refuseCancellation(404, 'not_found');

    await phone.dispatchAction(cancelAlert(id));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getPhase(phone, id)).toBe('cancelled');
  });

  it('gets a safe report if the server refuses its cancellation', async () => {
    refuseCancellation(409, 'cancel_window_expired');

    await phone.dispatchAction(cancelAlert(id));

    expect(phone.api.listRequests(`POST /alerts/${id}/safe`)).toHaveLength(1);
  });

  it('keeps its confirmed safe report after a late response', async () => {
    await phone.dispatchAction(reportSafe(id));
    await receiveAlert({ id, safeReportedAt: new Date().toISOString() });

    await receiveAlert({ id });

    expect(selectHasPendingAlertRequest(phone.state)).toBe(false);
  });

  it('reads as unanswered after 2 minutes although the clock was set back', async () => {
    jest.setSystemTime(Date.now() - HOUR_MS);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(getPhase(phone, id)).toBe('unanswered');
  });

  it('is removed with the session once it is closed', async () => {
    await receiveAlert({ id, state: 'resolved' });

    await phone.dispatchAction(sessionEnded('unauthorized'));

    expect(phone.state.alerts.items).toEqual([]);
  });
});

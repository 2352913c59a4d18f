import { selectUserId } from '../../src/store/slices/sessionSlice';
import { receiveServerAlert } from '../../src/store/thunks/alertDeliveryThunks';
import {
  cancelAlert,
  raiseAlert,
  reportSafe,
} from '../../src/store/thunks/alertThunks';
import {
  acceptAlert,
  buildServerAlert,
  getPhase,
  RAISE_ROUTE,
} from '../support/alerts';
import {
  createErrorResponse,
  createPortalResponse,
  hangRequest,
} from '../support/FakeApi';
import { buildSession, startSignedInPhone } from '../support/TestPhone';
import { connectivityChanged } from '../../src/store/slices/deviceSlice';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
});

describe('the first attempt', () => {
  beforeEach(() => phone.api.handleRoute(RAISE_ROUTE, acceptAlert));

  it('carries the last known position and its age', async () => {
    phone.device.updateState({ position: null });
    await jest.advanceTimersByTimeAsync(90_000);

    await phone.dispatchAction(raiseAlert());

    expect(phone.api.listRequests(RAISE_ROUTE)[0].body).toMatchObject({
      lat: -1.2864,
      lng: 36.8172,
      positionAgeSeconds: 90,
    });
  });

  it('is sent at once when the location provider never answers', async () => {
    const phoneWithoutFix = await startSignedInPhone({ position: null });

    await phoneWithoutFix.dispatchAction(raiseAlert());

    expect(phoneWithoutFix.api.listRequests(RAISE_ROUTE)).toHaveLength(1);
  });

  it('is delivered while NetInfo reports offline', async () => {
    await phone.dispatchAction(connectivityChanged(false));

    expect(getPhase(phone, await phone.dispatchAction(raiseAlert()))).toBe(
      'sent',
    );
  });

  it('is delivered when the storage write fails', async () => {
    phone.storage.isWriteFailing = true;

    expect(getPhase(phone, await phone.dispatchAction(raiseAlert()))).toBe(
      'sent',
    );
  });

  it('is repeated without optional fields when the server refuses one', async () => {
    phone.api.handleRoute(RAISE_ROUTE, request =>
      request.body.lat
        ? createErrorResponse(422, 'validation_error')
        : acceptAlert(request),
    );

    expect(getPhase(phone, await phone.dispatchAction(raiseAlert()))).toBe(
      'sent',
    );
  });
});

describe('what counts as delivery', () => {
  describe.each([200, 401, 403])('an HTML page with status %i', status => {
    let id;

    beforeEach(async () => {
      phone.api.handleRoute(RAISE_ROUTE, () =>
        createPortalResponse(status, '<html>Hotel Wi-Fi</html>'),
      );
      id = await phone.dispatchAction(raiseAlert());
    });

    it('keeps the alert queued', () => {
      expect(getPhase(phone, id)).toBe('notDelivered');
    });

    it('keeps the session', () => {
      expect(selectUserId(phone.state)).toBe('maya');
    });
  });

  it('an answer for another id does not count', async () => {
    phone.api.handleRoute(RAISE_ROUTE, () =>
      acceptAlert({ body: { id: 'other' } }),
    );

    expect(getPhase(phone, await phone.dispatchAction(raiseAlert()))).toBe(
      'notDelivered',
    );
  });

  it('409 duplicate_alert counts', async () => {
    phone.api.handleRoute(RAISE_ROUTE, () =>
      createErrorResponse(409, 'duplicate_alert'),
    );

    expect(getPhase(phone, await phone.dispatchAction(raiseAlert()))).toBe(
      'sent',
    );
  });

  it('a late response does not move the state backwards', async () => {
    const id = await phone.dispatchAction(raiseAlert());
    await phone.dispatchAction(
      receiveServerAlert(buildServerAlert({ id, state: 'resolved' })),
    );

    await phone.dispatchAction(
      receiveServerAlert(buildServerAlert({ id, state: 'sent' })),
    );

    expect(getPhase(phone, id)).toBe('resolved');
  });
});

describe('an undelivered alert', () => {
  let id;

  beforeEach(async () => {
    id = await phone.dispatchAction(raiseAlert());
  });

  describe('after a recovery without a connectivity event', () => {
    let handler;

    beforeEach(async () => {
      await jest.advanceTimersByTimeAsync(60_000);
      handler = jest.fn(acceptAlert);
      phone.api.handleRoute(RAISE_ROUTE, handler);
    });

    it('arrives within 10 s', async () => {
      await jest.advanceTimersByTimeAsync(10_000);

      expect(getPhase(phone, id)).toBe('sent');
    });

    it('is sent exactly once', async () => {
      await jest.advanceTimersByTimeAsync(70_000);

      expect(handler).toHaveBeenCalledTimes(1);
    });
  });

  it('is retried every 10 s although each request hangs for 15 s', async () => {
    const handler = jest.fn(hangRequest);
    phone.api.handleRoute(RAISE_ROUTE, handler);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(handler).toHaveBeenCalledTimes(3);
  });

  it.each([
    ['a reconnection', { isAirplaneMode: true }, { isAirplaneMode: false }],
    ['a return to the app', { isForeground: false }, { isForeground: true }],
    [
      'a background refresh',
      { isForeground: false },
      { backgroundWakeCount: 1 },
    ],
  ])('is retried at once after %s', async (_name, stateBefore, stateAfter) => {
    phone.device.updateState(stateBefore);
    phone.api.handleRoute(RAISE_ROUTE, acceptAlert);

    phone.device.updateState(stateAfter);
    await jest.advanceTimersByTimeAsync(0);

    expect(getPhase(phone, id)).toBe('sent');
  });

  it('is sent after a restart', async () => {
    phone.api.handleRoute(RAISE_ROUTE, acceptAlert);

    await phone.restartApp();

    expect(getPhase(phone, id)).toBe('sent');
  });

  it('keeps the app running in the background', () => {
    expect(phone.device.state.keepRunningCount).toBe(1);
  });

  describe('after a 401', () => {
    beforeEach(async () => {
      phone.api.handleRoute(RAISE_ROUTE, () =>
        createErrorResponse(401, 'unauthorized'),
      );
      await jest.advanceTimersByTimeAsync(10_000);
    });

    it('is sent when the same user signs in again', async () => {
      phone.api.handleRoute(RAISE_ROUTE, acceptAlert);

      await phone.signIn();

      expect(getPhase(phone, id)).toBe('sent');
    });

    it('is never sent as another user', async () => {
      const handler = jest.fn(acceptAlert);
      phone.api.handleRoute(RAISE_ROUTE, handler);

      await phone.signIn(buildSession({ user: { id: 'tomas' } }));
      await jest.advanceTimersByTimeAsync(30_000);

      expect(handler).not.toHaveBeenCalled();
    });
  });
});

describe('cancelling', () => {
  it('before delivery sends the alert with cancelledAt', async () => {
    const id = await phone.dispatchAction(raiseAlert());
    phone.api.handleRoute(RAISE_ROUTE, acceptAlert);

    await phone.dispatchAction(cancelAlert(id));

    expect(getPhase(phone, id)).toBe('cancelled');
  });

  it('follows an alert that had already arrived', async () => {
    const id = await phone.dispatchAction(raiseAlert());
    phone.api.handleRoute(RAISE_ROUTE, () =>
      createErrorResponse(409, 'duplicate_alert'),
    );

    await phone.dispatchAction(cancelAlert(id));

    expect(phone.api.listRequests(`POST /alerts/${id}/cancel`)).toHaveLength(1);
  });

  it('has no effect 60 s after the hold', async () => {
    const id = await phone.dispatchAction(raiseAlert());
    await jest.advanceTimersByTimeAsync(60_000);

    await phone.dispatchAction(cancelAlert(id));

    expect(getPhase(phone, id)).toBe('notDelivered');
  });
});

it('retries a safe report until the server confirms it', async () => {
  phone.api.handleRoute(RAISE_ROUTE, acceptAlert);
  const id = await phone.dispatchAction(raiseAlert());
  await phone.dispatchAction(reportSafe(id));
  const data = buildServerAlert({
    id,
    safeReportedAt: new Date().toISOString(),
  });
  phone.api.handleRoute(`POST /alerts/${id}/safe`, () => ({ data }));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.api.listRequests(`POST /alerts/${id}/safe`)).toHaveLength(2);
});

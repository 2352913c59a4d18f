import {
  selectCheckInDelivery,
  selectCheckInTimer,
} from '../../src/store/slices/checkInSlice';
import { sessionEnded } from '../../src/store/slices/sessionSlice';
import { receiveServerAlert } from '../../src/store/thunks/alertDeliveryThunks';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import {
  extendCheckInTimer,
  refreshCheckInTimer,
  startCheckInTimer,
  submitCheckIn,
} from '../../src/store/thunks/checkInThunks';
import { unregisterAccount } from '../../src/store/thunks/unregistrationThunks';
import { enqueueWrite } from '../../src/store/thunks/writeQueueThunks';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { buildServerAlert } from '../support/alerts';
import {
  CHECK_IN_ROUTE,
  EXTEND_ROUTE,
  handleTimerRoutes,
  startPhoneWithTimerFeature,
} from '../support/checkInTimers';
import {
  createPortalResponse,
  delayResponse,
  failRequest,
  hangRequest,
} from '../support/FakeApi';

const TIMER_DURATION_MS = 6 * MINUTE_MS;

let phone;
let server;

beforeEach(async () => {
  phone = await startPhoneWithTimerFeature();
  server = handleTimerRoutes(phone.api);
});

function startTimer() {
  return phone.dispatchAction(
    startCheckInTimer(Date.now() + TIMER_DURATION_MS, 'Taxi'),
  );
}

function extendTimer(extensionMs) {
  return phone.dispatchAction(extendCheckInTimer(getTimer(), extensionMs));
}

function getTimer() {
  return selectCheckInTimer(phone.state);
}

function listNotificationTitles() {
  return phone.device.state.notifications.map(({ title }) => title);
}

describe('starting', () => {
  it('shows no timer that the server has not confirmed', async () => {
    phone.api.handleRoute('POST /check-in-timers', failRequest);

    await startTimer();

    expect(getTimer()).toBeNull();
  });

  it('finds the timer of a request whose response was lost', async () => {
    const storeTimer = phone.api.handlers.get('POST /check-in-timers');
    phone.api.handleRoute('POST /check-in-timers', request => {
      storeTimer(request);
      return failRequest();
    });

    await startTimer();

    expect(getTimer().server.state).toBe('running');
  });

  it('ignores a list response that is older than the timer', async () => {
    phone.api.handleRoute('GET /check-in-timers', () =>
      delayResponse({ data: { items: [] } }, 1_000),
    );
    phone.runtime.store.dispatch(refreshCheckInTimer());
    await startTimer();

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getTimer()).not.toBeNull();
  });
});

describe('the deadline', () => {
  it.each([-3 * HOUR_MS, 3 * HOUR_MS])(
    'is not shifted by a clock offset of %d ms',
    async clockOffsetMs => {
      handleTimerRoutes(phone.api, clockOffsetMs);
      await startTimer();

      await extendTimer(HOUR_MS);

      expect(getTimer().dueAt - Date.now()).toBe(TIMER_DURATION_MS + HOUR_MS);
    },
  );

  it('stays when an extension is not confirmed', async () => {
    await startTimer();
    phone.api.handleRoute(EXTEND_ROUTE, failRequest);

    await extendTimer(HOUR_MS);

    expect(getTimer().dueAt - Date.now()).toBe(TIMER_DURATION_MS);
  });

  it('counts as missed once its alert arrives', async () => {
    await startTimer();
    server.timer.state = 'missed';

    await phone.dispatchAction(
      receiveServerAlert(
        buildServerAlert({ id: 'alert-1', kind: 'missed_check_in' }),
      ),
    );

    expect(getTimer().server.state).toBe('missed');
  });
});

describe('the reminder', () => {
  beforeEach(() => startTimer());

  it('is displayed 5 minutes before the deadline', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listNotificationTitles()).toEqual(['Time to check in']);
  });

  it('makes no sound during an open alert', async () => {
    await phone.dispatchAction(raiseAlert());

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.device.state.notifications).toMatchObject([
      { channel: 'silent' },
    ]);
  });

  it('is not repeated by a refresh', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    await phone.dispatchAction(refreshCheckInTimer());

    expect(phone.device.state.soundCount).toBe(1);
  });

  it('moves with an extension', async () => {
    await extendTimer(HOUR_MS);

    const [reminder] = phone.device.state.scheduledNotifications;
    expect(reminder.displayTime).toBe(getTimer().dueAt - 5 * MINUTE_MS);
  });

  it('is cancelled by a delivered check-in', async () => {
    await phone.dispatchAction(submitCheckIn());

    expect(phone.device.state.scheduledNotifications).toEqual([]);
  });

  it('reports a check-in that is still undelivered', async () => {
    phone.api.handleRoute(CHECK_IN_ROUTE, failRequest);
    await phone.dispatchAction(submitCheckIn());

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listNotificationTitles()).toEqual(['Check-in not delivered yet']);
  });
});

describe('a check-in', () => {
  beforeEach(() => startTimer());

  it('is sent when the same user signs in after an ended session', async () => {
    phone.device.updateState({ isAirplaneMode: true });
    await phone.dispatchAction(submitCheckIn());
    await phone.dispatchAction(sessionEnded('unauthorized'));
    phone.device.updateState({ isAirplaneMode: false });

    await phone.signIn();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(server.timer.checkedInAt).not.toBeNull();
  });

  it('is sent before the account is deleted', async () => {
    phone.api.handleRoute('GET /me', () => ({ data: {} }));
    phone.api.handleRoute('DELETE /me', () => ({ status: 204 }));
    phone.api.handleRoute(CHECK_IN_ROUTE, failRequest);
    await phone.dispatchAction(submitCheckIn());

    await phone.dispatchAction(unregisterAccount());

    expect(phone.api.listRequests(CHECK_IN_ROUTE)).toHaveLength(2);
  });

  it('is undelivered behind a captive portal', async () => {
    phone.api.handleRoute(CHECK_IN_ROUTE, () => createPortalResponse());

    await phone.dispatchAction(submitCheckIn());

    expect(selectCheckInDelivery(phone.state)).toBe('undelivered');
  });

  it('is retried every 10 seconds while requests hang', async () => {
    phone.api.handleRoute(CHECK_IN_ROUTE, hangRequest);
    await phone.dispatchAction(submitCheckIn());

    await jest.advanceTimersByTimeAsync(20_000);

    expect(phone.api.listRequests(CHECK_IN_ROUTE)).toHaveLength(3);
  });

  it('is delivered after a restart', async () => {
    phone.device.updateState({ isAirplaneMode: true });
    await phone.dispatchAction(submitCheckIn());
    await phone.restartApp();

    phone.device.updateState({ isAirplaneMode: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(server.timer.checkedInAt).not.toBeNull();
  });

  it('is not undone by the slow response to an extension', async () => {
    const storeExtension = phone.api.handlers.get(EXTEND_ROUTE);
    phone.api.handleRoute(EXTEND_ROUTE, request =>
      delayResponse(storeExtension(request), 1_000),
    );
    phone.runtime.store.dispatch(extendCheckInTimer(getTimer(), HOUR_MS));
    await phone.dispatchAction(submitCheckIn());

    await jest.advanceTimersByTimeAsync(1_000);

    expect(getTimer()).toBeNull();
  });

  it('does not wait behind a hanging write', async () => {
    phone.api.handleRoute('PATCH /me', hangRequest);
    await phone.dispatchAction(
      enqueueWrite('updateAccount', { userUpdate: { name: 'Slow' } }),
    );

    await phone.dispatchAction(submitCheckIn());

    expect(getTimer()).toBeNull();
  });
});

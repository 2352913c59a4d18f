import {
  selectLastSharedAt,
  selectTrackingReason,
  selectTrackingStatus,
} from '../../src/store/selectors/trackingSelectors';
import {
  accountReceived,
  sessionEnded,
} from '../../src/store/slices/sessionSlice';
import { receiveServerAlert } from '../../src/store/thunks/alertDeliveryThunks';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import {
  receiveTrackedPosition,
  recordPoint,
  setTrackingOptIn,
} from '../../src/store/thunks/trackingThunks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { buildServerAlert } from '../support/alerts';
import { failRequest } from '../support/FakeApi';
import { buildSession } from '../support/TestPhone';
import {
  acceptPoints,
  CHANGES_ROUTE,
  listSentPoints,
  POINTS_ROUTE,
  startConnectedPhone,
  startTrackingPhone,
  updateDevice,
} from '../support/tracking';

const METERS_PER_DEGREE = 111_195;

function moveNorth(phone, meters) {
  const { lat, lng } = phone.device.state.position;
  return updateDevice(phone, {
    position: { lat: lat + meters / METERS_PER_DEGREE, lng },
  });
}

function getStatus(phone) {
  return selectTrackingStatus(phone.state, Date.now());
}

describe('recording', () => {
  test('nothing is recorded by default', async () => {
    const phone = await startConnectedPhone();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listSentPoints(phone)).toEqual([]);
    expect(phone.device.state.isTrackerRunning).toBe(false);
  });

  test('switching on sends one point at once, with its country', async () => {
    const phone = await startTrackingPhone();

    expect(listSentPoints(phone)).toMatchObject([
      { lat: -1.2864, reason: 'tracking', countryCode: 'KE' },
    ]);
  });

  test.each([true, false])(
    'a stationary phone records every 15 minutes (foreground: %s)',
    async isForeground => {
      const phone = await startTrackingPhone({ isForeground });

      await jest.advanceTimersByTimeAsync(HOUR_MS);

      expect(listSentPoints(phone)).toHaveLength(5);
    },
  );

  test.each([
    [450, 1],
    [550, 2],
  ])('a move of %i m gives %i points', async (meters, expectedCount) => {
    const phone = await startTrackingPhone();

    await moveNorth(phone, meters);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(listSentPoints(phone)).toHaveLength(expectedCount);
  });

  test('an open alert records every 60 seconds', async () => {
    const phone = await startConnectedPhone();

    await phone.dispatchAction(raiseAlert());
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(listSentPoints(phone).map(point => point.reason)).toEqual(
      Array(4).fill('emergency'),
    );
  });

  test.each([true, false])(
    'the end of an alert restores the switch (on: %s)',
    async isOptedIn => {
      const phone = await startConnectedPhone();
      await phone.dispatchAction(setTrackingOptIn(isOptedIn));
      const id = await phone.dispatchAction(raiseAlert());

      await phone.dispatchAction(
        receiveServerAlert(buildServerAlert({ id, state: 'resolved' })),
      );

      expect(selectTrackingReason(phone.state)).toBe(
        isOptedIn ? 'tracking' : null,
      );
      expect(phone.device.state.isTrackerRunning).toBe(isOptedIn);
    },
  );

  test('switching off stops the recording without a connection', async () => {
    const phone = await startTrackingPhone();
    await updateDevice(phone, { isAirplaneMode: true });

    await phone.dispatchAction(setTrackingOptIn(false));
    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

    expect(phone.state.tracking.pendingPoints).toEqual([]);
    expect(phone.device.state.isTrackerRunning).toBe(false);
  });

  test('tracking resumes after a restart in the background', async () => {
    const phone = await startTrackingPhone({ isForeground: false });

    await phone.restartApp();
    await moveNorth(phone, 600);

    expect(listSentPoints(phone)).toHaveLength(2);
  });

  test.each([
    [true, 2],
    [false, 1],
  ])(
    'without the background permission, foreground %s gives %i points',
    async (isForeground, expectedCount) => {
      const phone = await startTrackingPhone({
        permissions: { backgroundLocation: 'blocked' },
      });

      await updateDevice(phone, { isForeground });
      await jest.advanceTimersByTimeAsync(16 * MINUTE_MS);

      expect(listSentPoints(phone)).toHaveLength(expectedCount);
    },
  );

  test('a fix from before the switch-on is not recorded', async () => {
    const phone = await startTrackingPhone({ position: null });

    await phone.dispatchAction(
      receiveTrackedPosition({
        lat: 1,
        lng: 2,
        accuracyM: 5,
        recordedAt: Date.now() - HOUR_MS,
      }),
    );

    expect(listSentPoints(phone)).toEqual([]);
  });
});

describe('uploading', () => {
  test('offline changes are sent ahead of their points, and points newest first', async () => {
    const phone = await startTrackingPhone({ isAirplaneMode: true });
    const startTime = new Date().toISOString();
    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
    await phone.dispatchAction(setTrackingOptIn(false));
    const endTime = new Date().toISOString();
    await phone.restartApp();

    await updateDevice(phone, { isAirplaneMode: false });

    const requests = phone.api.requests.filter(({ route }) =>
      route.startsWith(POINTS_ROUTE),
    );
    expect(requests.map(({ body }) => body)).toMatchObject([
      {
        changes: [
          { isEnabled: true, changedAt: startTime },
          { isEnabled: false, changedAt: endTime },
        ],
      },
      { points: [{ recordedAt: endTime }, { recordedAt: startTime }] },
    ]);
  });

  test('a backlog is sent in batches', async () => {
    const phone = await startTrackingPhone({
      isAirplaneMode: true,
      position: null,
    });
    for (let index = 0; index < 450; index += 1) {
      phone.runtime.store.dispatch(
        recordPoint({
          lat: index / 100,
          lng: 0,
          accuracyM: 5,
          recordedAt: Date.now(),
        }),
      );
    }

    await updateDevice(phone, { isAirplaneMode: false });

    expect(
      phone.api
        .listRequests(POINTS_ROUTE)
        .map(({ body }) => body.points.length),
    ).toEqual([200, 200, 50]);
  });

  test('a failed batch is retried with the same ids', async () => {
    const phone = await startConnectedPhone();
    phone.api.handleRoute(POINTS_ROUTE, failRequest);
    await phone.dispatchAction(setTrackingOptIn(true));

    phone.api.handleRoute(POINTS_ROUTE, acceptPoints);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(new Set(listSentPoints(phone).map(point => point.id)).size).toBe(1);
    expect(phone.state.tracking.pendingPoints).toEqual([]);
    expect(getStatus(phone)).toBe('sharing');
  });

  test('a rejected point is dropped and does not count as shared', async () => {
    const phone = await startConnectedPhone();
    phone.api.handleRoute(POINTS_ROUTE, () => ({
      data: { acceptedCount: 0, rejections: [{ index: 0, code: 'invalid' }] },
    }));

    await phone.dispatchAction(setTrackingOptIn(true));

    expect(phone.state.tracking.pendingPoints).toEqual([]);
    expect(selectLastSharedAt(phone.state)).toBeNull();
  });

  test('emergency points wait for their alert', async () => {
    const phone = await startConnectedPhone();
    phone.api.handleRoute('POST /alerts', failRequest);

    await phone.dispatchAction(raiseAlert());

    expect(listSentPoints(phone)).toEqual([]);
    expect(phone.state.tracking.pendingPoints).toHaveLength(1);
  });

  test('points keep their order when the clock is set back', async () => {
    const phone = await startTrackingPhone({ isAirplaneMode: true });
    jest.setSystemTime(Date.now() - 3 * HOUR_MS);
    await moveNorth(phone, 600);

    await updateDevice(phone, { isAirplaneMode: false });

    const [newerTime, olderTime] = listSentPoints(phone).map(point =>
      Date.parse(point.recordedAt),
    );
    expect(olderTime).toBeLessThan(newerTime);
  });

  test('buffered points expire after 30 days', async () => {
    const phone = await startTrackingPhone({ isAirplaneMode: true });
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    await updateDevice(phone, { isAirplaneMode: false });

    expect(listSentPoints(phone)).toEqual([]);
    expect(JSON.stringify(phone.state)).not.toContain('36.8172');
  });

  test('signing in again does not undo an unsent switch-off', async () => {
    const phone = await startTrackingPhone();
    phone.api.handleRoute(CHANGES_ROUTE, failRequest);
    await phone.dispatchAction(setTrackingOptIn(false));
    await phone.dispatchAction(sessionEnded('unauthorized'));

    await phone.signIn(buildSession({ user: { trackingOptIn: true } }));

    expect(getStatus(phone)).toBe('off');
  });

  test.each([
    [0, 'sharing'],
    [MINUTE_MS, 'off'],
  ])(
    'a profile that says off, %i ms after the switch-on, gives %s',
    async (delayMs, expectedStatus) => {
      const phone = await startTrackingPhone();
      const { user, client } = buildSession();
      await jest.advanceTimersByTimeAsync(delayMs);

      await phone.dispatchAction(accountReceived({ user, client }));

      expect(getStatus(phone)).toBe(expectedStatus);
    },
  );
});

describe('status', () => {
  test.each([
    ['sharing', {}],
    ['waiting', { isAirplaneMode: true }],
    ['waiting', { isAirplaneMode: true, position: null }],
    ['locating', { position: null }],
    ['approximate', { isLocationPrecise: false }],
    ['servicesOff', { isLocationEnabled: false }],
    ['noPermission', { permissions: { location: 'blocked' } }],
    ['foregroundOnly', { permissions: { backgroundLocation: 'blocked' } }],
  ])('is %s with %j', async (expectedStatus, deviceState) => {
    expect(getStatus(await startTrackingPhone(deviceState))).toBe(
      expectedStatus,
    );
  });

  test('is locating once the last shared position is overdue', async () => {
    const phone = await startTrackingPhone();

    await updateDevice(phone, { position: null });
    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

    expect(getStatus(phone)).toBe('locating');
  });

  test('is foregroundOnly when the tracker fails to start', async () => {
    const phone = await startConnectedPhone();
    jest
      .spyOn(phone.runtime.services.location, 'startTracking')
      .mockRejectedValue(new Error('Invalid licence.'));

    await phone.dispatchAction(setTrackingOptIn(true));

    expect(getStatus(phone)).toBe('foregroundOnly');
  });
});

import { selectTrackingReason } from '../../src/store/selectors/trackingSelectors';
import { receiveServerAlert } from '../../src/store/thunks/alertDeliveryThunks';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import {
  receiveTrackedPosition,
  setTrackingOptIn,
} from '../../src/store/thunks/trackingThunks';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { acceptAlert, buildServerAlert, RAISE_ROUTE } from '../support/alerts';
import { failRequest } from '../support/FakeApi';
import {
  listSentPoints,
  moveDeviceNorth,
  startConnectedPhone,
  startTrackingPhone,
  updateDevice,
} from '../support/tracking';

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

  await moveDeviceNorth(phone, meters);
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
  await moveDeviceNorth(phone, 600);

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

describe('an undelivered alert without the background permission', () => {
  let phone;

  beforeEach(async () => {
    phone = await startConnectedPhone({
      permissions: { location: 'granted', backgroundLocation: 'requestable' },
    });
    phone.api.handleRoute(RAISE_ROUTE, failRequest);
    await phone.dispatchAction(raiseAlert());
    await updateDevice(phone, { isForeground: false });
  });

  it('runs the tracker, which keeps the app running', () => {
    expect(phone.device.state.isTrackerRunning).toBe(true);
  });

  it('records no point in the background', async () => {
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(phone.state.tracking.pendingPoints).toHaveLength(1);
  });

  it('stops the tracker on delivery', async () => {
    phone.api.handleRoute(RAISE_ROUTE, acceptAlert);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.device.state.isTrackerRunning).toBe(false);
  });
});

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

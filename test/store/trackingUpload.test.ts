import { selectLastSharedAt } from '../../src/store/selectors/trackingSelectors';
import {
  accountReceived,
  sessionEnded,
} from '../../src/store/slices/sessionSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import {
  recordPoint,
  setTrackingOptIn,
} from '../../src/store/thunks/trackingThunks';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { failRequest } from '../support/FakeApi';
import { buildSession } from '../support/TestPhone';
import {
  acceptPoints,
  CHANGES_ROUTE,
  getTrackingStatus,
  listSentPoints,
  moveDeviceNorth,
  POINTS_ROUTE,
  startConnectedPhone,
  startTrackingPhone,
  updateDevice,
} from '../support/tracking';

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
    phone.api.listRequests(POINTS_ROUTE).map(({ body }) => body.points.length),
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
  expect(getTrackingStatus(phone)).toBe('sharing');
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
  await moveDeviceNorth(phone, 600);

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

  expect(getTrackingStatus(phone)).toBe('off');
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

    expect(getTrackingStatus(phone)).toBe(expectedStatus);
  },
);

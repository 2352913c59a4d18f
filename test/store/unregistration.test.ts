import { selectHandOffFallback } from '../../src/store/slices/feedbackSlice';
import {
  selectClient,
  selectUserId,
} from '../../src/store/slices/sessionSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { unregisterAccount } from '../../src/store/thunks/unregistrationThunks';
import { HOUR_MS } from '../../src/utils/time';
import { acceptAlert } from '../support/alerts';
import { createErrorResponse, failRequest } from '../support/FakeApi';
import {
  listSentPoints,
  POINTS_ROUTE,
  startTrackingPhone,
  updateDevice,
} from '../support/tracking';

async function startRegisteredPhone() {
  const phone = await startTrackingPhone();
  phone.api.handleRoute('GET /me', () => ({ data: {} }));
  phone.api.handleRoute('DELETE /me', () => ({ status: 204 }));
  return phone;
}

async function readStoredText(phone) {
  await jest.advanceTimersByTimeAsync(1000);
  const values = [];
  for (const storage of [phone.storage, phone.keychain]) {
    for (const key of await storage.getAllKeys()) {
      values.push(await storage.getItem(key));
    }
  }
  return values.join();
}

const PERSONAL_DATA_PATTERN = /maya|northwind|36\.8172/i;

test('unregistering clears the storage, the keychain and the tracker', async () => {
  const phone = await startRegisteredPhone();
  await phone.storage.setItem('cached-content', 'Northwind office');
  await phone.dispatchAction(raiseAlert());

  const failure = await phone.dispatchAction(unregisterAccount());

  expect(failure).toBeNull();
  expect(await readStoredText(phone)).not.toMatch(PERSONAL_DATA_PATTERN);
  expect(JSON.stringify(phone.state)).not.toMatch(PERSONAL_DATA_PATTERN);
  expect(phone.device.state).toMatchObject({
    isTrackerRunning: false,
    keepRunningCount: 0,
  });
});

test('a replaced phone is told to unregister on the new one', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute('DELETE /me', () =>
    createErrorResponse(409, 'signed_in_elsewhere'),
  );

  const failure = await phone.dispatchAction(unregisterAccount());

  expect(failure).toBe('signedInElsewhere');
});

test('a queued point is never sent after unregistering', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute(POINTS_ROUTE, failRequest);
  await updateDevice(phone, { position: { lat: 3, lng: 35 } });
  await phone.dispatchAction(unregisterAccount());
  phone.api.requests.length = 0;

  await phone.signIn();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listSentPoints(phone)).toEqual([]);
});

test('nothing is deleted offline', async () => {
  const phone = await startRegisteredPhone();
  await updateDevice(phone, { isAirplaneMode: true });

  expect(await phone.dispatchAction(unregisterAccount())).toBe('unreachable');
  expect(selectUserId(phone.state)).toBe('maya');
});

test('an undelivered alert prevents the deletion', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute('POST /alerts', failRequest);
  await phone.dispatchAction(raiseAlert());

  expect(await phone.dispatchAction(unregisterAccount())).toBe(
    'alertUndelivered',
  );
  expect(phone.api.listRequests('DELETE /me')).toEqual([]);
});

test('a queued alert is delivered before the deletion', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute('POST /alerts', failRequest);
  await phone.dispatchAction(raiseAlert());
  phone.api.handleRoute('POST /alerts', acceptAlert);
  phone.api.requests.length = 0;

  await phone.dispatchAction(unregisterAccount());

  const routes = phone.api.requests.map(({ route }) => route);
  expect(routes.filter(route => /POST \/alerts|DELETE/.test(route))).toEqual([
    'POST /alerts',
    'DELETE /me',
  ]);
});

test('an alert raised during the deletion leads to the hotline number', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute('POST /alerts', failRequest);
  phone.api.handleRoute('DELETE /me', () => {
    phone.runtime.store.dispatch(raiseAlert());
    return { status: 204 };
  });

  await phone.dispatchAction(unregisterAccount());

  expect(selectHandOffFallback(phone.state)).toMatchObject({
    title: 'Your alert was not sent',
    text: '+44 20 7946 0000',
  });
});

test('after a lost response, the next 401 clears the phone', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute('DELETE /me', failRequest);
  expect(await phone.dispatchAction(unregisterAccount())).toBe('unconfirmed');
  await jest.advanceTimersByTimeAsync(1000);

  phone.api.handleRoute('POST /auth/refresh', () =>
    createErrorResponse(401, 'unauthorized'),
  );
  await phone.restartApp();

  expect(await readStoredText(phone)).not.toMatch(PERSONAL_DATA_PATTERN);
});

describe('when the session ends an hour after a lost response', () => {
  let phone;

  const refuseToken = () => createErrorResponse(401, 'unauthorized');

  beforeEach(async () => {
    phone = await startRegisteredPhone();
    phone.api.handleRoute('DELETE /me', failRequest);
    await phone.dispatchAction(unregisterAccount());
    jest.setSystemTime(Date.now() + HOUR_MS);
    phone.api.handleRoute('POST /auth/refresh', refuseToken);
  });

  test('an account that still exists is not reported as deleted', async () => {
    phone.api.handleRoute('DELETE /me', refuseToken);

    await phone.restartApp();

    expect(phone.state.feedback.toast.message).toMatch(/^Nothing was deleted/);
  });

  test('the token is kept for the check', async () => {
    await phone.restartApp();

    expect(await phone.runtime.sessionToken.readToken()).not.toBeNull();
  });

  test('the token is discarded after the check', async () => {
    phone.api.handleRoute('DELETE /me', refuseToken);

    await phone.restartApp();

    expect(await phone.keychain.getAllKeys()).toEqual([]);
  });

  test('the phone is cleared once the server confirms the deletion', async () => {
    await phone.restartApp();

    phone.api.handleRoute('DELETE /me', () => ({ status: 204 }));
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await readStoredText(phone)).not.toMatch(PERSONAL_DATA_PATTERN);
  });
});

test('a session that had already ended does not count as a deletion', async () => {
  const phone = await startRegisteredPhone();
  phone.api.handleRoute('GET /me', () =>
    createErrorResponse(401, 'unauthorized'),
  );

  await phone.dispatchAction(unregisterAccount());

  expect(phone.state.feedback.toast.message).toMatch(/^Nothing was deleted/);
  expect(selectClient(phone.state)).not.toBeNull();
});

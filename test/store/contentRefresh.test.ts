import {
  savedCountryToggled,
  selectCountrySummary,
} from '../../src/store/slices/countriesSlice';
import { refreshDestinations } from '../../src/store/thunks/destinationThunks';
import { HOUR_MS } from '../../src/utils/time';
import {
  getRiskCopy,
  receiveKenyaPosition,
  refreshRisk,
  restartOffline,
  RISK_ROUTE,
} from '../support/contentCache';
import {
  buildRisk,
  serveCountry,
  serveWithEtag,
} from '../support/destinations';
import {
  createErrorResponse,
  createPortalResponse,
  failRequest,
  hangRequest,
} from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone({ position: null });
  serveCountry(phone, 'KE');
  await phone.dispatchAction(savedCountryToggled('KE'));
  phone.api.requests.length = 0;
});

function syncAfterDelay(delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  return phone.dispatchAction(refreshDestinations());
}

test('shows the cached copy while the request hangs', async () => {
  await restartOffline(phone);
  phone.api.handleRoute(RISK_ROUTE, hangRequest);

  refreshRisk(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(getRiskCopy(phone).data).toEqual(buildRisk());
});

test.each([
  ['a network error', failRequest],
  ['a server error', () => createErrorResponse(500, 'internal_error')],
  ['an unknown route', () => createErrorResponse(404, 'not_found')],
  ['a captive portal', () => createPortalResponse(200, '<html>Sign in</html>')],
  ['a captive portal that answers JSON', () => createPortalResponse()],
])('keeps the copy and its time after %s', async (_name, handler) => {
  const copy = getRiskCopy(phone);
  phone.api.handleRoute(RISK_ROUTE, handler);

  await syncAfterDelay(25 * HOUR_MS);

  expect(getRiskCopy(phone)).toBe(copy);
});

test('skips content younger than 24 hours', async () => {
  await syncAfterDelay(23 * HOUR_MS);

  expect(phone.api.listRequests(RISK_ROUTE)).toEqual([]);
});

test('confirms older content with its ETag', async () => {
  const { etag } = getRiskCopy(phone);

  await syncAfterDelay(25 * HOUR_MS);

  expect(phone.api.listRequests(RISK_ROUTE)[0].headers['If-None-Match']).toBe(
    etag,
  );
  expect(getRiskCopy(phone).fetchedAt).toBe(Date.now());
});

test('does not wait 24 hours for the areas of the current country', async () => {
  await phone.dispatchAction(receiveKenyaPosition());

  await syncAfterDelay(HOUR_MS / 4);

  expect(phone.api.listRequests('GET /countries/KE/areas')).toHaveLength(1);
});

test('does not wait 24 hours for an assessment whose level has changed', async () => {
  serveCountry(phone, 'KE', { risk: buildRisk({ level: 5 }) });
  serveWithEtag(phone, '/countries', {
    items: [{ countryCode: 'KE', level: 5, emergencyNumbers: [] }],
  });

  await syncAfterDelay(HOUR_MS);

  expect(getRiskCopy(phone).data.level).toBe(5);
});

test('retries an assessment whose level has changed', async () => {
  serveWithEtag(phone, '/countries', {
    items: [{ countryCode: 'KE', level: 5, emergencyNumbers: [] }],
  });
  phone.api.handleRoute(RISK_ROUTE, failRequest);
  await syncAfterDelay(HOUR_MS);
  serveCountry(phone, 'KE', { risk: buildRisk({ level: 5 }) });

  await syncAfterDelay(HOUR_MS);

  expect(getRiskCopy(phone).data.level).toBe(5);
});

test('a missing assessment keeps the default numbers of the country list', async () => {
  const summary = {
    countryCode: 'KE',
    level: null,
    emergencyNumbers: [{ label: 'Emergency', number: '112' }],
  };
  serveWithEtag(phone, '/countries', { items: [summary] });
  phone.api.handleRoute(RISK_ROUTE, () =>
    createErrorResponse(404, 'not_assessed'),
  );
  await syncAfterDelay(HOUR_MS);
  await jest.advanceTimersByTimeAsync(1);

  await refreshRisk(phone);

  expect(selectCountrySummary(phone.state, 'KE')).toEqual(summary);
});

test('an assessment updates its level in the country list', async () => {
  serveCountry(phone, 'KE', { risk: buildRisk({ level: 4 }) });

  await refreshRisk(phone);

  expect(selectCountrySummary(phone.state, 'KE').level).toBe(4);
});

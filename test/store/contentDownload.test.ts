import { selectIsAvailableOffline } from '../../src/store/selectors/contentSelectors';
import { savedCountryToggled } from '../../src/store/slices/countriesSlice';
import { staysReceived } from '../../src/store/slices/staysSlice';
import { loadCountryContent } from '../../src/store/thunks/contentThunks';
import {
  getRiskCopy,
  receiveKenyaPosition,
  restartOffline,
  RISK_ROUTE,
} from '../support/contentCache';
import { buildRisk, cacheCountry, serveCountry } from '../support/destinations';
import { createErrorResponse, failRequest } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone({ position: null });
});

function receiveKenyaStay(startDate, endDate) {
  return staysReceived({
    items: [
      { id: 'stay', countryCode: 'KE', city: 'Nairobi', startDate, endDate },
    ],
    fetchedAt: Date.now(),
  });
}

describe('downloading', () => {
  test.each([
    ['saved', () => savedCountryToggled('KE')],
    ['a stay country', () => receiveKenyaStay('2027-03-01', '2027-03-05')],
    ['current', receiveKenyaPosition],
  ])('starts as soon as a country is %s', async (_name, createAction) => {
    serveCountry(phone, 'KE');

    await phone.dispatchAction(createAction());

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(true);
  });

  test('skips the country of a past stay', async () => {
    await phone.dispatchAction(receiveKenyaStay('2026-03-01', '2026-03-05'));

    expect(phone.api.listRequests(RISK_ROUTE)).toEqual([]);
  });

  test('resumes on reconnection', async () => {
    phone.device.updateState({ isAirplaneMode: true });
    await phone.dispatchAction(savedCountryToggled('KE'));
    serveCountry(phone, 'KE');

    phone.device.updateState({ isAirplaneMode: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(true);
  });
});

describe('"Available offline"', () => {
  test('is false while one resource is missing', async () => {
    serveCountry(phone, 'KE');
    phone.api.handleRoute('GET /countries/KE/areas', failRequest);

    await phone.dispatchAction(savedCountryToggled('KE'));

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(false);
  });

  test('is true for a country that has no advice', async () => {
    serveCountry(phone, 'KE');
    phone.api.handleRoute('GET /countries/KE/advice', () =>
      createErrorResponse(404, 'no_advice'),
    );

    await phone.dispatchAction(savedCountryToggled('KE'));

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(true);
  });

  test('is false when the storage refuses the download, which stays readable', async () => {
    phone.storage.isWriteFailing = true;

    await cacheCountry(phone, 'KE');

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(false);
    expect(getRiskCopy(phone).data).toEqual(buildRisk());
  });

  test('becomes false when an entry proves unreadable', async () => {
    await cacheCountry(phone, 'KE');
    phone.storage.entries.set('content:KE:risk', '{"da');
    await restartOffline(phone);

    await phone.dispatchAction(loadCountryContent('KE', 'risk'));

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(false);
  });
});

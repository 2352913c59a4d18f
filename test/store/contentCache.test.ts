import { selectHasPendingAlertRequest } from '../../src/store/selectors/alertSelectors';
import {
  selectContentEntry,
  selectIsAvailableOffline,
} from '../../src/store/selectors/contentSelectors';
import {
  savedCountryToggled,
  selectCountrySummary,
  selectSavedCountryCodes,
} from '../../src/store/slices/countriesSlice';
import {
  accountErased,
  sessionEnded,
} from '../../src/store/slices/sessionSlice';
import { staysReceived } from '../../src/store/slices/staysSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import {
  loadCountryContent,
  refreshCountryContent,
} from '../../src/store/thunks/contentThunks';
import { refreshDestinations } from '../../src/store/thunks/destinationThunks';
import { receivePosition } from '../../src/store/thunks/positionThunks';
import {
  listCountriesToEvict,
  MAX_CACHED_CHARACTERS,
  MAX_CACHED_COUNTRIES,
} from '../../src/utils/contentEviction';
import { COUNTRY_CODES } from '../../src/utils/countryNames';
import { HOUR_MS } from '../../src/utils/time';
import {
  buildAdvice,
  buildRisk,
  cacheCountry,
  serveCountry,
  serveWithEtag,
} from '../support/destinations';
import {
  createErrorResponse,
  createPortalResponse,
  failRequest,
  hangRequest,
} from '../support/FakeApi';
import { buildSession, startSignedInPhone } from '../support/TestPhone';

const RISK_ROUTE = 'GET /countries/KE/risk';
const OVERSIZED_AREAS = { items: [{ label: '𝔸東'.repeat(600_000) }] };

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone({ position: null });
});

function getRiskCopy() {
  return selectContentEntry(phone.state, 'KE', 'risk')?.copy;
}

function refreshRisk() {
  return phone.dispatchAction(refreshCountryContent('KE', 'risk'));
}

function listContentKeys() {
  return [...phone.storage.entries.keys()].filter(key =>
    key.startsWith('content:'),
  );
}

function receiveKenyaStay(startDate, endDate) {
  return staysReceived({
    items: [
      { id: 'stay', countryCode: 'KE', city: 'Nairobi', startDate, endDate },
    ],
    fetchedAt: Date.now(),
  });
}

function receiveKenyaPosition() {
  return receivePosition({
    lat: -1.29,
    lng: 36.82,
    accuracyM: 10,
    recordedAt: Date.now(),
  });
}

function restartOffline() {
  phone.api.handlers.clear();
  return phone.restartApp();
}

function syncAfter(delayMs) {
  jest.setSystemTime(Date.now() + delayMs);
  return phone.dispatchAction(refreshDestinations());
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
    expect(getRiskCopy().data).toEqual(buildRisk());
  });

  test('becomes false when an entry proves unreadable', async () => {
    await cacheCountry(phone, 'KE');
    phone.storage.entries.set('content:KE:risk', '{"da');
    await restartOffline();

    await phone.dispatchAction(loadCountryContent('KE', 'risk'));

    expect(selectIsAvailableOffline(phone.state, 'KE')).toBe(false);
  });
});

describe('refreshing', () => {
  beforeEach(async () => {
    serveCountry(phone, 'KE');
    await phone.dispatchAction(savedCountryToggled('KE'));
    phone.api.requests.length = 0;
  });

  test('shows the cached copy while the request hangs', async () => {
    await restartOffline();
    phone.api.handleRoute(RISK_ROUTE, hangRequest);

    refreshRisk();
    await jest.advanceTimersByTimeAsync(0);

    expect(getRiskCopy().data).toEqual(buildRisk());
  });

  test.each([
    ['a network error', failRequest],
    ['a server error', () => createErrorResponse(500, 'internal_error')],
    ['an unknown route', () => createErrorResponse(404, 'not_found')],
    [
      'a captive portal',
      () => createPortalResponse(200, '<html>Sign in</html>'),
    ],
    ['a captive portal that answers JSON', () => createPortalResponse()],
  ])('keeps the copy and its time after %s', async (_name, handler) => {
    const copy = getRiskCopy();
    phone.api.handleRoute(RISK_ROUTE, handler);

    await syncAfter(25 * HOUR_MS);

    expect(getRiskCopy()).toBe(copy);
  });

  test('skips content younger than 24 hours', async () => {
    await syncAfter(23 * HOUR_MS);

    expect(phone.api.listRequests(RISK_ROUTE)).toEqual([]);
  });

  test('confirms older content with its ETag', async () => {
    const { etag } = getRiskCopy();

    await syncAfter(25 * HOUR_MS);

    expect(phone.api.listRequests(RISK_ROUTE)[0].headers['If-None-Match']).toBe(
      etag,
    );
    expect(getRiskCopy().fetchedAt).toBe(Date.now());
  });

  test('does not wait 24 hours for the areas of the current country', async () => {
    await phone.dispatchAction(receiveKenyaPosition());

    await syncAfter(HOUR_MS / 4);

    expect(phone.api.listRequests('GET /countries/KE/areas')).toHaveLength(1);
  });

  test('does not wait 24 hours for an assessment whose level has changed', async () => {
    serveCountry(phone, 'KE', { risk: buildRisk({ level: 5 }) });
    serveWithEtag(phone, '/countries', {
      items: [{ countryCode: 'KE', level: 5, emergencyNumbers: [] }],
    });

    await syncAfter(HOUR_MS);

    expect(getRiskCopy().data.level).toBe(5);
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
    await syncAfter(HOUR_MS);
    await jest.advanceTimersByTimeAsync(1);

    await refreshRisk();

    expect(selectCountrySummary(phone.state, 'KE')).toEqual(summary);
  });

  test('an assessment updates its level in the country list', async () => {
    serveCountry(phone, 'KE', { risk: buildRisk({ level: 4 }) });

    await refreshRisk();

    expect(selectCountrySummary(phone.state, 'KE').level).toBe(4);
  });
});

describe('storage', () => {
  test('keeps 40 countries and a queued alert across a restart', async () => {
    const countryCodes = COUNTRY_CODES.slice(0, 40);
    const advice = buildAdvice({
      parts: [{ title: 'Safety', body: 'x'.repeat(70_000) }],
    });
    for (const countryCode of countryCodes) {
      await cacheCountry(phone, countryCode, { advice });
    }
    await phone.dispatchAction(raiseAlert());

    await restartOffline();

    expect(selectHasPendingAlertRequest(phone.state)).toBe(true);
    for (const countryCode of countryCodes) {
      expect(selectIsAvailableOffline(phone.state, countryCode)).toBe(true);
      expect(
        await phone.dispatchAction(loadCountryContent(countryCode, 'advice')),
      ).toEqual(advice);
    }
  });

  test('keeps a resource over 2 MB across a restart', async () => {
    await cacheCountry(phone, 'KE', { areas: OVERSIZED_AREAS });

    await restartOffline();

    expect(
      await phone.dispatchAction(loadCountryContent('KE', 'areas')),
    ).toEqual(OVERSIZED_AREAS.items);
  });

  test('holds only text that UTF-8 can encode', async () => {
    await cacheCountry(phone, 'KE', { areas: OVERSIZED_AREAS });

    const values = [...phone.storage.entries.values()];

    expect(values.every(value => Buffer.from(value).toString() === value)).toBe(
      true,
    );
  });

  test('drops the chunks of a replaced resource', async () => {
    await cacheCountry(phone, 'KE', { areas: OVERSIZED_AREAS });

    await cacheCountry(phone, 'KE');

    expect(listContentKeys()).toHaveLength(4);
  });

  test('keeps the previous copy when a write fails', async () => {
    await cacheCountry(phone, 'KE');
    await restartOffline();
    phone.storage.isWriteFailing = true;
    await cacheCountry(phone, 'KE', { areas: OVERSIZED_AREAS });

    await restartOffline();

    expect(
      await phone.dispatchAction(loadCountryContent('KE', 'areas')),
    ).toEqual([]);
  });

  test('is not read at start', async () => {
    await cacheCountry(phone, 'KE');
    await phone.dispatchAction(savedCountryToggled('KE'));
    const getItem = jest.spyOn(phone.storage, 'getItem');

    await phone.restartApp();

    expect(getItem).not.toHaveBeenCalledWith(
      expect.stringMatching(/^content:/),
    );
  });
});

describe('eviction', () => {
  test('removes the least recently used country that is not saved', async () => {
    const countryCodes = COUNTRY_CODES.slice(0, MAX_CACHED_COUNTRIES + 1);
    await phone.dispatchAction(savedCountryToggled(countryCodes[0]));

    for (const countryCode of countryCodes) {
      await jest.advanceTimersByTimeAsync(1);
      await cacheCountry(phone, countryCode);
    }

    expect(
      countryCodes.filter(code => !selectIsAvailableOffline(phone.state, code)),
    ).toEqual([countryCodes[1]]);
    expect(listContentKeys()).toHaveLength(MAX_CACHED_COUNTRIES * 4);
  });

  test('also enforces the size limit', () => {
    const characterCount = MAX_CACHED_CHARACTERS / 2;
    const index = {
      KE: { areas: { fetchedAt: 2, characterCount } },
      MX: { areas: { fetchedAt: 1, characterCount } },
      JP: { areas: { fetchedAt: 3, characterCount } },
    };

    expect(listCountriesToEvict(index, [])).toEqual(['MX']);
  });
});

describe('signing out', () => {
  test('removes all content from the storage', async () => {
    await cacheCountry(phone, 'KE', { areas: OVERSIZED_AREAS });

    await phone.dispatchAction(accountErased());

    expect(listContentKeys()).toEqual([]);
  });

  test('during a write leaves no content behind', async () => {
    serveCountry(phone, 'KE');
    const setItem = phone.storage.setItem.bind(phone.storage);
    phone.storage.setItem = (key, value) =>
      new Promise(resolve =>
        setTimeout(() => resolve(setItem(key, value)), 100),
      );
    refreshRisk();
    await jest.advanceTimersByTimeAsync(50);

    await phone.dispatchAction(accountErased());
    await jest.advanceTimersByTimeAsync(100);

    expect(listContentKeys()).toEqual([]);
  });

  test.each([
    ['maya', ['KE']],
    ['jonas', []],
  ])(
    'by a 401 and signing in as %s leaves the saved countries %j',
    async (id, expected) => {
      await phone.dispatchAction(savedCountryToggled('KE'));
      await phone.dispatchAction(sessionEnded('unauthorized'));

      await phone.signIn(buildSession({ user: { id } }));

      expect(selectSavedCountryCodes(phone.state)).toEqual(expected);
    },
  );
});

import { selectIsAvailableOffline } from '../../src/store/selectors/contentSelectors';
import {
  savedCountryToggled,
  selectSavedCountryCodes,
} from '../../src/store/slices/countriesSlice';
import {
  accountErased,
  sessionEnded,
} from '../../src/store/slices/sessionSlice';
import {
  listCountriesToEvict,
  MAX_CACHED_CHARACTERS,
  MAX_CACHED_COUNTRIES,
} from '../../src/utils/contentEviction';
import { COUNTRY_CODES } from '../../src/utils/countryNames';
import {
  listContentKeys,
  OVERSIZED_AREAS,
  refreshRisk,
} from '../support/contentCache';
import { cacheCountry, serveCountry } from '../support/destinations';
import { buildSession, startSignedInPhone } from '../support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone({ position: null });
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
    expect(listContentKeys(phone)).toHaveLength(MAX_CACHED_COUNTRIES * 4);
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

    expect(listContentKeys(phone)).toEqual([]);
  });

  test('during a write leaves no content behind', async () => {
    serveCountry(phone, 'KE');
    const setItem = phone.storage.setItem.bind(phone.storage);
    phone.storage.setItem = (key, value) =>
      new Promise(resolve =>
        setTimeout(() => resolve(setItem(key, value)), 100),
      );
    refreshRisk(phone);
    await jest.advanceTimersByTimeAsync(50);

    await phone.dispatchAction(accountErased());
    await jest.advanceTimersByTimeAsync(100);

    expect(listContentKeys(phone)).toEqual([]);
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

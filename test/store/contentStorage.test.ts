import { selectHasPendingAlertRequest } from '../../src/store/selectors/alertSelectors';
import { selectIsAvailableOffline } from '../../src/store/selectors/contentSelectors';
import { savedCountryToggled } from '../../src/store/slices/countriesSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { loadCountryContent } from '../../src/store/thunks/contentThunks';
import { COUNTRY_CODES } from '../../src/utils/countryNames';
import {
  listContentKeys,
  OVERSIZED_AREAS,
  restartOffline,
} from '../support/contentCache';
import { buildAdvice, cacheCountry } from '../support/destinations';
import { startSignedInPhone } from '../support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone({ position: null });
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

    await restartOffline(phone);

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

    await restartOffline(phone);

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

    expect(listContentKeys(phone)).toHaveLength(4);
  });

  test('keeps the previous copy when a write fails', async () => {
    await cacheCountry(phone, 'KE');
    await restartOffline(phone);
    phone.storage.isWriteFailing = true;
    await cacheCountry(phone, 'KE', { areas: OVERSIZED_AREAS });

    await restartOffline(phone);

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

import { selectCurrentCountry } from '../../src/store/selectors/countrySelectors';
import { positionReceived } from '../../src/store/slices/positionSlice';
import { staysReceived } from '../../src/store/slices/staysSlice';
import { HOUR_MS } from '../../src/utils/time';
import { startSignedInPhone } from '../support/TestPhone';

const MEXICO_STAY = {
  id: 'stay',
  countryCode: 'MX',
  city: 'Monterrey',
  startDate: '2027-01-10',
  endDate: '2027-01-20',
};

async function findCurrentCountry(
  { ageMs = 0, ...position },
  stays = [MEXICO_STAY],
) {
  const phone = await startSignedInPhone({ position: null });
  await phone.dispatchAction(
    staysReceived({ items: stays, fetchedAt: Date.now() }),
  );
  await phone.dispatchAction(
    positionReceived({
      lat: -1.2864,
      lng: 36.8172,
      accuracyM: 10,
      recordedAt: Date.now() - ageMs,
      ...position,
    }),
  );
  return selectCurrentCountry(phone.state, Date.now());
}

test.each([
  ['a precise', { accuracyM: 10 }],
  ['an approximate', { accuracyM: 5000 }],
])('%s recent fix overrides the stay', async (_name, position) => {
  expect(await findCurrentCountry(position)).toEqual({
    countryCode: 'KE',
    source: 'position',
  });
});

test.each([
  ['old', { ageMs: 2 * HOUR_MS }],
  ['dated in the future', { ageMs: -2 * HOUR_MS }],
  ['too inaccurate', { accuracyM: 100_000 }],
  ['on the open sea', { lat: 30, lng: -40 }],
])('the stay applies when the fix is %s', async (_name, position) => {
  expect(await findCurrentCountry(position)).toEqual({
    countryCode: 'MX',
    source: 'stay',
  });
});

test('there is no current country with an old fix and no stay', async () => {
  expect(await findCurrentCountry({ ageMs: 2 * HOUR_MS }, [])).toBeNull();
});

test('with tracking off, the country is requested and no coordinate is sent', async () => {
  const phone = await startSignedInPhone();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  const requests = JSON.stringify(phone.api.requests);
  expect(requests).toContain('/countries/KE/risk');
  expect(requests).not.toMatch(/1\.28|36\.81/);
});

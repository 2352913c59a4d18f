import { selectCurrentWarningAreas } from '../../src/store/selectors/areaWarningSelectors';
import { clockOffsetMeasured } from '../../src/store/slices/deviceSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { refreshCountryContent } from '../../src/store/thunks/contentThunks';
import { receivePosition } from '../../src/store/thunks/positionThunks';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';
import { buildSession, TestPhone } from '../support/TestPhone';

const INSIDE = { lat: -1.275, lng: 36.8401 };
const OUTSIDE = { lat: -1.275, lng: 36.8399 };
const ARUSHA = { lat: -3.3869, lng: 36.683 };
const AREA = {
  id: 'market',
  countryCode: 'KE',
  level: 4,
  label: 'Market district',
  polygon: [
    [-1.28, 36.84],
    [-1.28, 36.86],
    [-1.27, 36.86],
    [-1.27, 36.84],
  ],
  holes: [],
  validUntil: null,
};
const TANZANIA = {
  countryCode: 'TZ',
  level: 2,
  emergencyNumbers: [
    { label: 'Police', number: '112' },
    { label: 'Ambulance', number: '114' },
    { label: 'Fire', number: '114' },
  ],
};

let phone;

async function cacheAreas(items) {
  phone.api.handleRoute('GET /countries/KE/areas', () => ({ data: { items } }));
  await phone.dispatchAction(refreshCountryContent('KE', 'areas'));
}

async function startPhone(featureFlags) {
  phone = new TestPhone({ position: null });
  phone.api.handleRoute('GET /countries', () => ({
    data: { items: [TANZANIA] },
  }));
  await phone.startApp();
  await phone.signIn(buildSession({ client: { featureFlags } }));
  await cacheAreas([AREA]);
  await reportFix(OUTSIDE);
}

function reportFix(coordinates, delayMs = 0) {
  jest.setSystemTime(Date.now() + delayMs);
  return phone.dispatchAction(
    receivePosition({ accuracyM: 12, ...coordinates, recordedAt: Date.now() }),
  );
}

function countNotices() {
  return phone.device.state.soundCount;
}

function getLatestNotification() {
  return phone.device.state.notifications[0];
}

it('gives no warning without the feature flag', async () => {
  await startPhone([]);

  await reportFix(INSIDE);
  await reportFix(ARUSHA);

  expect(countNotices()).toBe(0);
});

describe('an area', () => {
  beforeEach(() => startPhone(['area_warnings']));

  it('is named with its level on entry', async () => {
    await reportFix(INSIDE);

    expect(getLatestNotification()).toMatchObject({
      title: 'You are in a high-risk area',
      body: 'Market district · Risk level 4 of 5, High',
    });
  });

  it("is reported although the phone's fast clock has passed its validity", async () => {
    await cacheAreas([
      { ...AREA, validUntil: new Date(Date.now() - HOUR_MS).toISOString() },
    ]);
    await phone.dispatchAction(clockOffsetMeasured(-2 * HOUR_MS));

    await reportFix(INSIDE);

    expect(countNotices()).toBe(1);
  });

  it('is reported as uncertain for an approximate position', async () => {
    await reportFix({ ...INSIDE, accuracyM: 3_000 });

    expect(getLatestNotification().title).toBe(
      'You may be in a high-risk area',
    );
  });

  it.each([1_000, 15 * MINUTE_MS, 25 * MINUTE_MS])(
    'gives one notice for ten fixes that alternate across its edge every %d ms',
    async intervalMs => {
      for (let index = 0; index < 10; index += 1) {
        await reportFix(index % 2 === 0 ? INSIDE : OUTSIDE, intervalMs);
      }

      expect(countNotices()).toBe(1);
    },
  );

  it('warns again after an hour outside', async () => {
    await reportFix(INSIDE);
    await reportFix(OUTSIDE);

    await reportFix(INSIDE, HOUR_MS);

    expect(countNotices()).toBe(2);
  });

  it('warns again when the last fix inside is days old', async () => {
    await reportFix(INSIDE);
    await reportFix(OUTSIDE, 96 * HOUR_MS);

    await reportFix(INSIDE, 10 * MINUTE_MS);

    expect(countNotices()).toBe(2);
  });

  it('makes no sound during an open alert', async () => {
    await phone.dispatchAction(raiseAlert());

    await reportFix(INSIDE);

    expect(getLatestNotification().channel).toBe('silent');
  });

  it('warns again when its level rises around the traveller', async () => {
    await reportFix(INSIDE);

    await cacheAreas([{ ...AREA, level: 5 }]);

    expect(getLatestNotification().title).toBe(
      'You are in an extreme-risk area',
    );
  });

  it.each([{ level: 3 }, { validUntil: '2020-01-01T00:00:00Z' }])(
    'gives no warning with %j',
    async overrides => {
      await cacheAreas([{ ...AREA, ...overrides }]);

      await reportFix(INSIDE);

      expect(countNotices()).toBe(0);
    },
  );

  it('is read from storage after a restart in airplane mode', async () => {
    phone.device.updateState({ isAirplaneMode: true });
    await jest.advanceTimersByTimeAsync(100);
    await phone.restartApp();

    await reportFix(INSIDE);

    expect(countNotices()).toBe(1);
  });

  it('does not warn again after a restart inside it', async () => {
    await reportFix(INSIDE);
    await jest.advanceTimersByTimeAsync(100);

    await phone.restartApp();
    await reportFix(INSIDE);

    expect(countNotices()).toBe(1);
  });

  it('causes no request on entry', async () => {
    const requestCount = phone.api.requests.length;

    await reportFix(INSIDE);

    expect(phone.api.requests).toHaveLength(requestCount);
  });

  it('is no longer current after a fix outside', async () => {
    await reportFix(INSIDE);

    await reportFix(OUTSIDE);

    expect(selectCurrentWarningAreas(phone.state, Date.now())).toEqual([]);
  });
});

describe('a country', () => {
  beforeEach(() => startPhone(['area_warnings']));

  it('is no arrival at the first fix', () => {
    expect(countNotices()).toBe(0);
  });

  it('is announced with its level and emergency numbers', async () => {
    await reportFix(ARUSHA, 5 * HOUR_MS);

    expect(getLatestNotification().body).toBe(
      'Risk level 2 of 5, Moderate\nPolice: 112 · Ambulance, Fire: 114',
    );
  });

  it('gives one notice for fixes that alternate across its border', async () => {
    for (let index = 0; index < 10; index += 1) {
      await reportFix(index % 2 === 0 ? ARUSHA : OUTSIDE, MINUTE_MS);
    }

    expect(countNotices()).toBe(1);
  });
});

import {
  getCountryRow,
  openAdviceTab,
  openCountry,
  openDestinations,
} from './support/destinations';
import { expect, test } from './support/fixtures';
import { deleteAllStays } from './support/stays';

async function waitUntilStored(phone, countryCode) {
  await expect(async () => {
    const index = JSON.parse(
      (await phone.readStorage())['persist:contentIndex'],
    );
    const resources = JSON.parse(index.countries)[countryCode];
    expect(Object.keys(resources)).toHaveLength(4);
  }).toPass();
}

async function restartOffline(phone) {
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.restartApp();
  await openDestinations(phone);
}

test.describe('Destinations', () => {
  test.beforeEach(async ({ phone, scenario }) => {
    await phone.openSignedIn(scenario.session);
    await openDestinations(phone);
    await waitUntilStored(phone, 'MX');
  });

  test('the country of a stay is readable offline, with its "as of" time', async ({
    phone,
  }) => {
    await restartOffline(phone);

    await getCountryRow(phone, 'Mexico').click();

    await expect(phone.getText(/Risk differs sharply/)).toBeVisible();
    await expect(
      phone.getText(/^Offline · as of \d+ \w+, \d+:\d\d/),
    ).toBeVisible();
    await openAdviceTab(phone);
    await phone.getButton('Regional risks').click();
    await expect(phone.getHeading('The northern border')).toBeVisible();
  });

  test('a country that was never opened has its level and emergency numbers offline', async ({
    page,
    phone,
  }) => {
    await restartOffline(phone);
    await openCountry(phone, 'Australia');

    await phone.getButton('Call Police, 000').click();

    await expect(
      page.getByRole('img', { name: 'Risk level 1 of 5, Low' }),
    ).toBeVisible();
    expect((await phone.readDevice()).lastOpenedUrl).toBe('tel:000');
  });

  test('current, stay and saved countries come first', async ({ phone }) => {
    await openCountry(phone, 'Brazil');
    await phone.getButton('Save country').click();
    await phone.getButton('Back').click();

    await phone.getButton('Clear search').click();

    await expect(phone.getButton(/Risk level/)).toContainText([
      /^Kenya.*Available offline/s,
      /^Mexico.*Stay from/s,
      /^Japan/,
      /^Brazil.*Available offline/s,
      /^Afghanistan/,
    ]);
  });

  test('a country found under another name reads "Not assessed"', async ({
    page,
    phone,
  }) => {
    await page.getByRole('searchbox').fill('ivory');

    await getCountryRow(phone, 'Côte d’Ivoire').click();

    await expect(
      phone.getText(/does not mean that the country is safe/),
    ).toBeVisible();
    await expect(phone.getText('Not assessed')).toBeVisible();
  });

  test('an assessment that an operator has just written is shown', async ({
    phone,
    operatorApi,
  }) => {
    await operatorApi.put('/staff/countries/TV/risk', {
      level: 2,
      summary: 'Flights are rare.',
      sections: [
        { title: 'Security', body: 'Crime is low.' },
        { title: 'Health', body: 'Bring **all** medicines.' },
      ],
      emergencyNumbers: [],
    });
    await openCountry(phone, 'Tuvalu');

    await phone.getButton('Health').click();

    await expect(phone.getText('Bring all medicines.')).toBeVisible();
    await expect(phone.getText('2 Moderate')).toBeVisible();
  });

  test('official advice names its publisher and last update', async ({
    phone,
  }) => {
    await openCountry(phone, 'Kenya');

    await openAdviceTab(phone);

    await expect(phone.getText('Sample Foreign Ministry')).toBeVisible();
    await expect(phone.getText(/^Last updated 18 Dec/)).toBeVisible();
  });

  test('the detail leads to the map', async ({ page, phone }) => {
    await openCountry(phone, 'Kenya');

    await phone.getButton(/^Security areas/).click();

    await expect(
      page.getByRole('tab', { name: 'Map', selected: true }),
    ).toBeVisible();
  });

  test('the detail starts a stay in its country', async ({ phone }) => {
    await openCountry(phone, 'Brazil');

    await phone.getButton(/^Add a stay here/).click();

    await expect(phone.getButton('Country, Brazil')).toBeVisible();
  });
});

test.describe('Home', () => {
  test('takes the country from the stay without a fix', async ({
    phone,
    scenario,
  }) => {
    await phone.openSignedIn(scenario.session, { position: null });

    await expect(phone.getText('From your stay in Nairobi')).toBeVisible();
  });

  test('takes the country from the position once location is allowed', async ({
    phone,
    scenario,
    travellerApi,
  }) => {
    await deleteAllStays(travellerApi);
    await phone.openSignedIn(scenario.session, {
      position: { lat: 59.91, lng: 10.75 },
      permissions: { location: 'requestable' },
    });

    await phone.getButton('Use my location').click();

    await expect(phone.getHeading('Norway')).toBeVisible();
    await expect(phone.getText('From your location')).toBeVisible();
  });
});

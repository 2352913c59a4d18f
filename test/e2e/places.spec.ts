import { expect, test } from './support/fixtures';
import {
  getFeatureButton,
  openMap,
  openNearestHospital,
  openPlaces,
} from './support/places';

const OFFICE_NAME = 'Northwind Nairobi office';

async function expectOpenedUrl(phone, expectedUrl) {
  await expect
    .poll(async () => (await phone.readDevice()).lastOpenedUrl)
    .toBe(expectedUrl);
}

test('the 2 km hospital is first, and Directions opens the maps app', async ({
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);

  await openNearestHospital(phone);

  await expect(phone.getButton(/\d km/)).toHaveText([
    /Parkside Hospital.*2\.0 km/,
    /Upper Hill Medical Centre.*5\.0 km/,
    /Thika Road Hospital.*40 km/,
  ]);
  await phone.getButton('Directions').click();
  await expectOpenedUrl(phone, 'maps://?daddr=-1.2756,36.8316');
});

test('Nearest Hospital works after a restart in airplane mode', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await page.waitForFunction(
    () =>
      window.preview.runtime.store.getState().contentIndex.countries.KE?.places,
  );
  await openNearestHospital(phone);
  await expect(getFeatureButton(phone, 'Parkside Hospital')).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });

  await phone.restartApp();
  await openNearestHospital(phone);

  await expect(getFeatureButton(phone, 'Parkside Hospital')).toBeVisible();
  await expect(phone.getText(/^Offline · as of/)).toBeVisible();
});

test.describe('in a locale with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  for (const [platform, expectedUrl] of [
    ['ios', 'maps://?daddr=-1.29,36.8293'],
    ['android', 'google.navigation:q=-1.29,36.8293'],
  ]) {
    test(`Directions to an office opens the ${platform} URL`, async ({
      phone,
      scenario,
    }) => {
      await phone.openSignedIn(scenario.session, { platform });
      await openPlaces(phone);
      await getFeatureButton(phone, OFFICE_NAME).click();

      await phone.getButton('Route').click();

      await expectOpenedUrl(phone, expectedUrl);
    });
  }
});

test('a pin opens the Place Sheet with every field', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await openMap(phone);

  await getFeatureButton(phone, OFFICE_NAME).click();

  await expect(page.getByRole('dialog', { name: OFFICE_NAME })).toContainText(
    /Company office · 1\.4 km away.*14 Riverside Drive.*Guarded 24 hours.*\+44 20 7946 0123/,
  );
});

test('a press inside an area shows its label, level and validity', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await openMap(phone);
  const label = getFeatureButton(phone, 'Demonstration route');
  await label.hover();
  const { x, y, width } = await label.boundingBox();

  await page.mouse.click(x + width / 2, y - 6);

  await expect(
    page.getByRole('dialog', { name: 'Demonstration route' }),
  ).toContainText(/3 Medium.*Applies until \d/);
});

test.describe('"Show on map"', () => {
  test.beforeEach(async ({ phone, scenario }) => {
    await phone.openSignedIn(scenario.session);
    await openPlaces(phone);
    await getFeatureButton(phone, 'Thika Road Hospital').click();
    await phone.getButton('Show on map').click();
  });

  test('opens the map on that place', async ({ phone }) => {
    await expect(
      phone.getButton('Thika Road Hospital, Hospital'),
    ).toBeInViewport();
  });

  test('opens a sheet that closes when it is dragged down', async ({
    page,
    phone,
  }) => {
    await expect(
      phone.getButton('Thika Road Hospital, Hospital'),
    ).toBeInViewport();

    await phone.getHeading('Thika Road Hospital').hover();
    await page.mouse.down();
    await page.mouse.move(195, 760, { steps: 5 });
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('the map pans and zooms without an outside request', async ({
  baseURL,
  page,
  phone,
  scenario,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await phone.openSignedIn(scenario.session);
  await openMap(phone);
  const pin = getFeatureButton(phone, OFFICE_NAME);
  await pin.hover();
  const initialBox = await pin.boundingBox();

  await page.getByTestId('map').dragTo(page.getByTestId('map'), {
    sourcePosition: { x: 200, y: 150 },
    targetPosition: { x: 140, y: 150 },
  });
  await expect
    .poll(async () => (await pin.boundingBox()).x)
    .toBeLessThan(initialBox.x - 50);

  await page.mouse.wheel(0, 2_000);
  await expect(phone.getButton(/^\d+ places$/).first()).toBeVisible();
  expect([...origins]).toEqual([new URL(baseURL).origin]);
});

test("a traveller never sees another client's places", async ({
  database,
  phone,
  request,
  scenario,
}) => {
  const otherScenario = await (
    await request.post('/login-api/scenarios')
  ).json();
  await database.query(
    "UPDATE places SET name = 'Rival ' || name WHERE client_id = $1",
    [otherScenario.session.client.id],
  );
  await phone.openSignedIn(scenario.session);

  await openPlaces(phone);

  await expect(getFeatureButton(phone, OFFICE_NAME)).toHaveCount(1);
  await expect(getFeatureButton(phone, 'Rival')).toHaveCount(0);
});

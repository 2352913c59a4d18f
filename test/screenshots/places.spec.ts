import { expect, test } from '../e2e/support/fixtures';
import {
  getFeatureButton,
  LODWAR,
  LONGIDO,
  openMap,
  openNearestHospital,
  openPlaces,
  waitForBasemaps,
} from '../e2e/support/places';
import { captureScreen } from './captureScreen';

const LOCATION_DENIED = { permissions: { location: 'requestable' } };

async function captureSheet(phone, name) {
  await expect(phone.page.getByRole('dialog')).toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)',
  );
  await captureScreen(phone.page, name);
}

async function closeSheet(phone) {
  await phone.getButton(phone.t('common.close')).click();
}

async function captureHospital(phone, name) {
  await expect(phone.getButton(phone.t('places.directions'))).toBeVisible();
  await waitForBasemaps(phone);
  await captureScreen(phone.page, name);
}

async function captureHospitalState(phone, state) {
  await expect(
    phone.getHeading(phone.t(`places.hospital.${state}.title`)),
  ).toBeVisible();
  await captureScreen(phone.page, `hospital-${state}`);
}

test('the map and its sheets', async ({ page, phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await openMap(phone);
  await expect(
    getFeatureButton(phone, 'Northwind Nairobi office'),
  ).toBeVisible();
  await captureScreen(page, 'map');

  for (const [featureName, screenshotName] of [
    ['Acacia Court Hotel', 'map-stay'],
    ['Northwind Nairobi office', 'map-place'],
    ['Eastern market district', 'map-area'],
  ]) {
    await getFeatureButton(phone, featureName).click();
    await captureSheet(phone, screenshotName);
    await closeSheet(phone);
    await phone.getButton(phone.t('places.map.locate')).click();
  }

  await phone.getButton(phone.t('places.legend.title')).click();
  await captureScreen(page, 'map-legend');
  await closeSheet(phone);

  for (let step = 0; step < 8; step++) {
    await page.getByTestId('map').press('Minus');
  }
  await page.getByTestId('map').blur();
  await captureScreen(page, 'map-country');
});

test('the list of places', async ({ page, phone, scenario }) => {
  await phone.openSignedIn(scenario.session, { canOpenLinks: false });
  await openPlaces(phone);
  await expect(getFeatureButton(phone, 'Parkside Hospital')).toBeVisible();
  await captureScreen(page, 'places');

  await page
    .getByRole('radio', { name: phone.t('places.filter.areas') })
    .click();
  await captureScreen(page, 'places-areas');

  await page.getByRole('searchbox').fill('airport');
  await expect(
    phone.getHeading(phone.t('places.list.noMatch.title')),
  ).toBeVisible();
  await captureScreen(page, 'places-no-match');
  await phone.getButton(phone.t('places.list.noMatch.action')).click();

  await getFeatureButton(phone, 'Northwind equipment depot').click();
  await captureSheet(phone, 'places-sheet');

  await phone.getButton(phone.t('places.directions')).click();
  await captureScreen(page, 'places-no-maps-app');
});

test('the map tab without a Maps key, offline', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session, { hasMapsKey: false });
  await page.getByRole('tab', { name: phone.t('common.tabs.map') }).click();
  await expect(getFeatureButton(phone, 'Parkside Hospital')).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });
  await captureScreen(page, 'map-unavailable');
});

test('the nearest hospital as the traveller moves', async ({
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await openNearestHospital(phone);
  await captureHospital(phone, 'hospital');

  await phone.getButton(phone.t('common.back')).click();
  await phone.updateDevice({ position: LODWAR });
  await openNearestHospital(phone);
  await captureHospitalState(phone, 'noneNearby');
});

test('the nearest hospital across a border', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session, { position: LONGIDO });
  await openNearestHospital(phone);
  await captureHospital(phone, 'hospital-border');
});

test('the nearest hospital from an approximate position', async ({
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session, { isLocationPrecise: false });
  await openNearestHospital(phone);
  await captureHospital(phone, 'hospital-approximate');
});

test('the nearest hospital from the stay', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session, LOCATION_DENIED);
  await openNearestHospital(phone);
  await captureHospital(phone, 'hospital-from-stay');
});

test('no position and no stay', async ({ page, phone, scenario, database }) => {
  await database.query('DELETE FROM stays WHERE user_id = $1', [
    scenario.session.user.id,
  ]);
  await phone.openSignedIn(scenario.session, LOCATION_DENIED);
  await openNearestHospital(phone);
  await captureHospitalState(phone, 'noOrigin');
  await phone.getButton(phone.t('common.back')).click();

  await openPlaces(phone);
  await captureScreen(page, 'places-no-country');
  await phone.getButton(phone.t('common.back')).click();

  await openMap(phone);
  await captureScreen(page, 'map-no-country');
});

test('places that are not downloaded', async ({ page, phone, scenario }) => {
  await page.route('**/api/countries/*/places', route => route.abort());
  await phone.openSignedIn(scenario.session);
  await openNearestHospital(phone);
  await captureHospitalState(phone, 'notDownloaded');
  await phone.getButton(phone.t('common.back')).click();

  await openMap(phone);
  await captureScreen(page, 'map-not-downloaded');
});

import { getCountryName } from '../../src/utils/countryNames';
import {
  openAdviceTab,
  openCountry,
  openDestinations,
} from '../e2e/support/destinations';
import { expect, test } from '../e2e/support/fixtures';
import { deleteAllStays } from '../e2e/support/stays';
import { captureScreen } from './captureScreen';

function openCountryByCode(phone, countryCode) {
  return openCountry(phone, getCountryName(countryCode, phone.t.lng));
}

async function captureWithText(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone.page, `destinations-${name}`);
}

function pressBackButton(phone) {
  return phone.getButton(phone.t('common.back')).click();
}

test.describe('Destinations', () => {
  test.beforeEach(async ({ phone, scenario }) => {
    await phone.openSignedIn(scenario.session);
    await openDestinations(phone);
    await expect(
      phone.getButton(
        new RegExp(`^Japan.*${phone.t('destinations.availableOffline')}`),
      ),
    ).toBeVisible();
  });

  test('the list and an assessment', async ({ page, phone }) => {
    await captureScreen(page, 'destinations-list');
    await page.getByRole('searchbox').fill('Atlantis');
    await captureWithText(
      phone,
      phone.t('destinations.search.emptyTitle'),
      'list-empty',
    );

    await openCountryByCode(phone, 'KE');
    await captureWithText(phone, 'Street theft', 'detail');
    await phone.getButton(phone.t('destinations.levels.meaning3')).click();
    await captureWithText(
      phone,
      phone.t('destinations.levels.title'),
      'levels',
    );
    await phone.getButton(phone.t('common.close')).click();

    await phone.getButton(phone.t('destinations.assessment.security')).click();
    await phone.getButton(phone.t('destinations.assessment.health')).click();
    await phone
      .getText(phone.t('destinations.links.addStayHint'))
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'destinations-detail-end');
  });

  test('official advice', async ({ phone }) => {
    await openCountryByCode(phone, 'UA');
    await openAdviceTab(phone);
    await captureWithText(phone, 'Sample Foreign Ministry', 'advice');
    await phone.getButton('Getting help').click();
    await captureWithText(phone, 'If you lose your passport', 'advice-part');
  });

  test('countries without content', async ({ page, phone }) => {
    await openCountryByCode(phone, 'CF');
    await captureWithText(
      phone,
      phone.t('destinations.assessment.emptyTitle'),
      'not-assessed',
    );
    await pressBackButton(phone);

    await page.route('**/countries/FR/*', () => undefined);
    await openCountryByCode(phone, 'FR');
    await captureWithText(phone, phone.t('common.loading'), 'loading');
    await pressBackButton(phone);

    await phone.updateDevice({ isAirplaneMode: true });
    await page.getByRole('searchbox').fill('s');
    await captureWithText(phone, 'Samoa', 'list-offline');
    await openCountryByCode(phone, 'ZA');
    await captureWithText(
      phone,
      phone.t('destinations.notCached.title'),
      'not-cached',
    );
  });
});

test('the sources of Home’s country', async ({
  phone,
  scenario,
  travellerApi,
}) => {
  await phone.openSignedIn(scenario.session, {
    position: { lat: 19.43, lng: -99.13 },
    permissions: { location: 'requestable' },
  });
  await captureWithText(
    phone,
    phone.t('home.source.stay', { city: 'Nairobi' }),
    'home-stay',
  );

  await deleteAllStays(travellerApi);
  await phone.restartApp();
  await captureWithText(phone, phone.t('home.unknownCountry'), 'home-unknown');

  await phone.getButton(phone.t('home.enterStay')).click();
  await phone.getText(phone.t('destinations.picker.placeholder')).click();
  await captureWithText(phone, 'Afghanistan', 'picker');
  await phone.restartApp();

  await phone.getButton(phone.t('home.useLocation')).click();
  await captureWithText(
    phone,
    phone.t('home.source.position'),
    'home-position',
  );
});

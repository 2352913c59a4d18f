import { getCountryRow, openDestinations } from './support/destinations';
import { expect, test } from './support/fixtures';

async function scrollToCountry(phone, name) {
  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 50_000);
    await expect(getCountryRow(phone, name)).toBeInViewport({ timeout: 1_000 });
  }).toPass();
}

test.beforeEach(async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await openDestinations(phone);
});

test('a reused row opens the country that it shows', async ({ phone }) => {
  await scrollToCountry(phone, 'Zimbabwe');

  await getCountryRow(phone, 'Zimbabwe').click();

  await expect(phone.getHeading('Zimbabwe')).toBeVisible();
});

test('a search in a scrolled list shows its first result', async ({
  phone,
  page,
}) => {
  await scrollToCountry(phone, 'Zimbabwe');

  await page.getByRole('searchbox').fill('s');

  await expect(getCountryRow(phone, 'Saint Barthélemy')).toBeInViewport();
});

test('the reading order of the results is their displayed order', async ({
  phone,
  page,
}) => {
  await page.getByRole('searchbox').pressSequentially('south', { delay: 200 });

  await expect(phone.getButton(/^South /)).toHaveText([
    /^South Africa/,
    /^South Georgia/,
    /^South Korea/,
    /^South Sudan/,
  ]);
});

import { getCountryRow, openDestinations } from './support/destinations';
import { expect, test } from './support/fixtures';

async function scrollToCountry(phone, name) {
  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 300);
    await expect(getCountryRow(phone, name)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await openDestinations(phone);
});

test('scrolling reaches a country beyond the first rows', async ({ phone }) => {
  await scrollToCountry(phone, 'Belgium');

  await getCountryRow(phone, 'Belgium').click();

  await expect(phone.getHeading('Belgium')).toBeVisible();
});

test('a search in a scrolled list shows its first result', async ({
  phone,
  page,
}) => {
  await scrollToCountry(phone, 'Belgium');

  await page.getByRole('searchbox').fill('s');

  await expect(getCountryRow(phone, 'Saint Barthélemy')).toBeInViewport();
});

test('fast typing gives the results in reading order', async ({
  phone,
  page,
}) => {
  await page.getByRole('searchbox').pressSequentially('guinea', { delay: 30 });

  await expect(phone.getButton(/Guinea/)).toHaveText([
    /^Guinea(?!-)/,
    /^Guinea-Bissau/,
    /^Equatorial Guinea/,
    /^Papua New Guinea/,
  ]);
});

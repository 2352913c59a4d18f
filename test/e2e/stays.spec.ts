import { expect, test } from './support/fixtures';
import {
  deleteAllStays,
  getCityInput,
  listStays,
  openStays,
  rejectStayWrites,
  selectCountry,
  selectDay,
} from './support/stays';

async function fillNewStay(phone, { city, startDay = 10, endDay = 12 }) {
  await phone.getButton('Add a stay').click();
  await selectCountry(phone, 'Brazil');
  await getCityInput(phone).fill(city);
  await selectDay(phone, 'startDate', startDay);
  await selectDay(phone, 'endDate', endDay);
}

test.describe('without stays', () => {
  test.beforeEach(async ({ phone, scenario, travellerApi }) => {
    await deleteAllStays(travellerApi);
    await phone.openSignedIn(scenario.session);
    await openStays(phone);
    await expect(phone.getHeading('Where are you going?')).toBeVisible();
  });

  test('an end date before the start date shows an error and saves nothing', async ({
    phone,
    travellerApi,
  }) => {
    await fillNewStay(phone, { city: 'Recife', startDay: 12, endDay: 10 });

    await phone.getButton('Save stay').click();

    await expect(
      phone.getText('The end date must be on or after the start date.'),
    ).toBeVisible();
    await phone.getButton('Back').click();
    await phone.getButton('Discard').click();
    await expect(phone.getHeading('Where are you going?')).toBeVisible();
    expect(await listStays(travellerApi)).toEqual([]);
  });

  test('a suggested city gives the stay its coordinates', async ({
    page,
    phone,
    travellerApi,
  }) => {
    await fillNewStay(phone, { city: 'sao p' });
    await page.getByRole('radio', { name: 'São Paulo' }).click();

    await phone.getButton('Save stay').click();

    await expect(phone.getText('São Paulo, Brazil')).toBeVisible();
    await expect
      .poll(() => listStays(travellerApi))
      .toMatchObject([
        {
          city: 'São Paulo',
          lat: expect.closeTo(-23.55),
          lng: expect.closeTo(-46.636),
        },
      ]);
  });

  test('a stay added offline survives a restart and is sent on reconnection', async ({
    phone,
    travellerApi,
  }) => {
    await phone.updateDevice({ isAirplaneMode: true });
    await fillNewStay(phone, { city: 'Platform P-74' });
    await phone.getButton('Save stay').click();
    await expect(phone.getText('Waiting to be sent')).toBeVisible();
    await phone.restartApp();
    await openStays(phone);
    await expect(phone.getText('Waiting to be sent')).toBeVisible();

    await phone.updateDevice({ isAirplaneMode: false });

    await expect(phone.getText('Waiting to be sent')).toBeHidden();
    expect(await listStays(travellerApi)).toMatchObject([
      { city: 'Platform P-74', lat: null },
    ]);
  });

  for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    test.describe(`in ${timezoneId}`, () => {
      test.use({ timezoneId });

      test('the selected days are stored and shown unshifted', async ({
        phone,
        travellerApi,
      }) => {
        await fillNewStay(phone, { city: 'Recife' });

        await phone.getButton('Save stay').click();

        await expect(phone.getText(/^10 – 12 /)).toBeVisible();
        await expect
          .poll(() => listStays(travellerApi))
          .toMatchObject([
            {
              startDate: expect.stringMatching(/-10$/),
              endDate: expect.stringMatching(/-12$/),
            },
          ]);
      });
    });
  }
});

test.describe('with an open stay', () => {
  test.beforeEach(async ({ phone, scenario }) => {
    await phone.openSignedIn(scenario.session);
    await openStays(phone);
    await phone.getButton(/^Monterrey, Mexico/).click();
  });

  async function listCityNames(travellerApi) {
    return (await listStays(travellerApi)).map(stay => stay.city);
  }

  test('an edit changes the list and the server', async ({
    phone,
    travellerApi,
  }) => {
    await getCityInput(phone).fill('Tijuana');

    await phone.getButton('Save stay').click();

    await expect(phone.getText('Tijuana, Mexico')).toBeVisible();
    await expect
      .poll(() => listCityNames(travellerApi))
      .toEqual(['Osaka', 'Tijuana', 'Nairobi', 'Stavanger']);
  });

  test('a confirmed deletion removes the stay', async ({
    phone,
    travellerApi,
  }) => {
    await phone.getButton('Delete stay').click();

    await phone.getButton('Delete').click();

    await expect(phone.getHeading('Upcoming')).toBeVisible();
    await expect(phone.getText('Monterrey, Mexico')).toBeHidden();
    await expect
      .poll(() => listCityNames(travellerApi))
      .toEqual(['Osaka', 'Nairobi', 'Stavanger']);
  });

  test('a rejected edit is reported and can be discarded', async ({
    page,
    phone,
  }) => {
    await rejectStayWrites(page);
    await getCityInput(phone).fill('Tijuana');
    await phone.getButton('Save stay').click();

    await phone.getText('Not saved. Tap to review.').click();
    await phone.getButton('Discard this change').click();

    await expect(phone.getText('Monterrey, Mexico')).toBeVisible();
  });
});

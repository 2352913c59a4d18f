import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await expect(phone.getButton('Services')).toBeVisible();
});

test('a call service opens the dialler', async ({ phone }) => {
  await phone.getButton('Services').click();

  await phone.getButton(/Doctor by phone/).click();

  expect((await phone.readDevice()).lastOpenedUrl).toBe('tel:+442079460321');
});

test('an info service can be read offline after a restart', async ({
  phone,
}) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.restartApp();

  await phone.getButton('Services').click();
  await phone.getButton(/Travel insurance/).click();

  await expect(phone.getText('NW-4471-2093')).toBeVisible();
});

test('Home hides Services once the officer has deleted them all', async ({
  phone,
  officerApi,
}) => {
  const { items } = (await officerApi.get('/staff/services')).data;
  for (const { id } of items) {
    await officerApi.delete(`/staff/services/${id}`);
  }

  await phone.updateDevice({ isForeground: false });
  await phone.updateDevice({ isForeground: true });

  await expect(phone.getButton('Emergency')).toBeVisible();
  await expect(phone.getButton('Services')).toBeHidden();
});

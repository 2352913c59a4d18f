import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

async function createTestSession(request, firstName) {
  const { travellers } = await (await request.get('/login-api/logins')).json();
  const { email } = travellers.find(({ name }) => name.startsWith(firstName));
  return (await request.post(`/login-api/logins/${email}`)).json();
}

for (const firstName of ['Maya', 'Tomas', 'Jonas']) {
  test(`Home of the test login ${firstName}`, async ({
    page,
    phone,
    request,
  }) => {
    const name = `home-${firstName.toLowerCase()}`;
    await phone.openSignedIn(await createTestSession(request, firstName));
    await expect(
      phone.getText(phone.t('common.risk.level3')).first(),
    ).toBeVisible();
    await page.waitForLoadState('networkidle');
    await captureScreen(page, `${name}-top`);

    await page
      .locator('.phone-screen')
      .getByRole('button')
      .last()
      .scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-bottom`);
  });
}

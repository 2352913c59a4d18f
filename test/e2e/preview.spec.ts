import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('the Officer panel acknowledges and resolves the alert of a test login', async ({
  page,
  phone,
}) => {
  await phone.openApp();
  await phone.getButton(/^Maya Lindqvist/).click();
  await phone.holdEmergencyButton();

  await page.getByLabel('Reply as officer').fill('Stay inside.');
  await phone.getButton('Send reply').click();
  await expect(phone.getHeading('An officer is on it')).toBeVisible();
  await phone.getButton('Resolve alert').click();

  await expect(phone.getHeading('Alert resolved')).toBeVisible();
});

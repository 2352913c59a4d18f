import { expect, test as base } from './support/fixtures';
import {
  enterMailedCode,
  fillProfile,
  getField,
  inviteAddress,
  openScanner,
  submitEmail,
  waitForOneTimeCode,
} from './support/registration';

const test = base.extend({
  async invitation({ phone, scenario, officerApi }, provide) {
    const email = `nora@${scenario.emailDomain}`;
    phone.inboxDomain = scenario.emailDomain;
    await provide({ email, link: await inviteAddress(officerApi, email) });
  },
});

async function registerByLink(phone, { email, link }, deviceState = {}) {
  await phone.openApp(deviceState);
  await phone.updateDevice({ incomingLink: { url: link } });
  await submitEmail(phone, email);
  await enterMailedCode(phone, email);
}

test('scanning a valid code and confirming the address opens Profile Setup', async ({
  phone,
  invitation,
}) => {
  await phone.openApp();
  await openScanner(phone);
  await phone.getButton(invitation.email).click();
  await expect(phone.getHeading('Northwind Energy')).toBeVisible();
  await submitEmail(phone, invitation.email);

  const bannerText = await phone
    .getButton(/Your Havenline code \d{6}/)
    .innerText();
  await getField(phone, 'code.label').pressSequentially(bannerText.slice(-6));

  await expect(phone.getHeading('Set up your profile')).toBeVisible();
});

test('a different domain shows an error and creates no account', async ({
  phone,
  invitation,
  database,
}) => {
  await phone.openApp();
  await openScanner(phone);
  await phone.getButton(invitation.email).click();

  await submitEmail(phone, 'nora@mail.example');

  await expect(
    phone.getText('This is not an address of Northwind Energy.'),
  ).toBeVisible();
  const { rowCount } = await database.query(
    'SELECT FROM users WHERE email = ANY($1)',
    [[invitation.email, 'nora@mail.example']],
  );
  expect(rowCount).toBe(0);
});

test('scanning a used code asks for a new invitation', async ({
  phone,
  invitation,
  request,
}) => {
  const data = { invitationCode: invitation.link, email: invitation.email };
  await request.post('/api/auth/email-code', { data });
  const oneTimeCode = await waitForOneTimeCode(invitation.email);
  await request.post('/api/auth/verify', { data: { ...data, oneTimeCode } });
  await phone.openApp();
  await openScanner(phone);

  await phone.getButton(invitation.email).click();

  await expect(
    phone.getHeading('This invitation was already used'),
  ).toBeVisible();
  await expect(
    phone.getText('request a new invitation from your employer'),
  ).toBeVisible();
});

test('a pasted link works without camera permission', async ({
  phone,
  invitation,
}) => {
  await phone.openApp({
    promptAnswer: 'blocked',
    clipboardText: invitation.link,
  });
  await openScanner(phone);

  await phone.getButton('Paste').click();

  await expect(phone.getHeading('Confirm your work e-mail')).toBeVisible();
});

test('the code step survives a restart', async ({ phone, invitation }) => {
  await phone.openApp({ incomingLink: { url: invitation.link } });
  await submitEmail(phone, invitation.email);
  await expect(phone.getHeading('Check your inbox')).toBeVisible();

  await phone.restartApp();
  await enterMailedCode(phone, invitation.email);

  await expect(phone.getHeading('Set up your profile')).toBeVisible();
});

test('the profile and the permission step lead to Home', async ({
  phone,
  invitation,
  database,
}) => {
  await registerByLink(phone, invitation, {
    permissions: { notifications: 'requestable', location: 'requestable' },
  });

  await fillProfile(phone);
  await phone.getButton('Continue').click();
  await phone.getButton('Allow notifications').click();
  await phone.getButton('Not now').click();

  await expect(phone.getButton('Call hotline')).toBeVisible();
  const query =
    'SELECT mobile, emergency_contact_phone AS contact FROM users WHERE email = $1';
  await expect
    .poll(async () => (await database.query(query, [invitation.email])).rows)
    .toEqual([{ mobile: '+351912345678', contact: '+442079460123' }]);
});

test('an alert can be raised from Profile Setup', async ({
  phone,
  invitation,
  officerApi,
}) => {
  await registerByLink(phone, invitation);

  await phone.getButton('Need help now?').click();
  await phone.holdEmergencyButton();

  await expect(phone.getHeading('Help is informed')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  expect((await officerApi.get('/staff/alerts')).data.items).toHaveLength(1);
});

test('a registered traveller signs in on a new phone', async ({
  phone,
  scenario,
  travellerApi,
}) => {
  const { email } = scenario.session.user;
  await phone.openApp();

  await phone.getButton('Already registered? Sign in').click();
  await submitEmail(phone, email);
  await enterMailedCode(phone, email);

  await expect(phone.getButton('Call hotline')).toBeVisible();
  await expect(travellerApi.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a deactivated traveller with an open alert is signed out and keeps the hotline', async ({
  phone,
  scenario,
  officerApi,
}) => {
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  await expect(phone.getHeading('Help is informed')).toBeVisible();

  await officerApi.post(
    `/staff/travellers/${scenario.session.user.id}/deactivate`,
  );

  await expect(phone.getText('You had an open emergency alert')).toBeVisible();
  await phone.getButton('Call hotline').click();
  expect((await phone.readDevice()).lastOpenedUrl).toBe('tel:+442079460000');
});

test('an idle app says that access has ended when the client becomes inactive', async ({
  phone,
  scenario,
  database,
}) => {
  await phone.openSignedIn(scenario.session);
  await phone.page.waitForLoadState('networkidle');

  await database.query(
    'UPDATE client_companies SET active = false WHERE id = $1',
    [scenario.session.client.id],
  );

  await expect(phone.getHeading('Your access has ended')).toBeVisible();
});

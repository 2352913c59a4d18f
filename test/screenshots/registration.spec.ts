import { expect, listMails, test } from '../e2e/support/fixtures';
import {
  enterMailedCode,
  fillProfile,
  getField,
  inviteAddress,
  openScanner,
  submitEmail,
} from '../e2e/support/registration';
import { captureScreen } from './captureScreen';

async function captureWhenShown(phone, textKey, name) {
  const text = phone.t(`registration.${textKey}`, {
    clientName: 'Northwind Energy',
  });
  await expect(phone.getText(text).first()).toBeVisible();
  await captureScreen(phone.page, `registration-${name}`);
}

function pressButton(phone, labelKey) {
  return phone.getButton(phone.t(labelKey)).click();
}

test('registration from Welcome to Home', async ({
  phone,
  scenario,
  officerApi,
}) => {
  const email = `nora@${scenario.emailDomain}`;
  await inviteAddress(officerApi, email);
  phone.inboxDomain = scenario.emailDomain;
  await phone.openApp({
    permissions: { notifications: 'requestable', location: 'requestable' },
  });
  await captureWhenShown(phone, 'welcome.title', 'welcome');

  await pressButton(phone, 'registration.welcome.scan');
  await captureWhenShown(phone, 'scanner.explanation', 'camera-explanation');
  await pressButton(phone, 'registration.scanner.useCamera');
  await expect(phone.getButton(email)).toBeVisible();
  await captureWhenShown(phone, 'scanner.status.scanning', 'scanner');
  await phone.getButton(email).click();

  await submitEmail(phone, 'nora@mail.example');
  await captureWhenShown(phone, 'error.wrongDomain', 'wrong-domain');
  await submitEmail(phone, email);
  await getField(phone, 'code.label').fill('000000');
  await captureWhenShown(phone, 'error.wrongCode', 'wrong-code');
  await getField(phone, 'code.label').fill('482');
  await captureWhenShown(phone, 'code.title', 'code');
  await enterMailedCode(phone, email);

  await captureWhenShown(phone, 'profile.title', 'profile');
  await pressButton(phone, 'registration.needHelp');
  await captureWhenShown(phone, 'needHelp', 'emergency');
  await pressButton(phone, 'common.close');
  await pressButton(phone, 'common.continue');
  await captureWhenShown(phone, 'profile.nameRequired', 'profile-errors');
  await fillProfile(phone);
  await captureWhenShown(phone, 'profile.contactTitle', 'profile-filled');
  await pressButton(phone, 'common.continue');

  await captureWhenShown(phone, 'permissions.title', 'permissions');
  await pressButton(phone, 'registration.permissions.notifications.request');
  await phone.updateDevice({ promptAnswer: 'blocked' });
  await pressButton(phone, 'registration.permissions.location.request');
  await captureWhenShown(
    phone,
    'permissions.location.denied',
    'permissions-answered',
  );
});

test('a code entered without the camera', async ({ phone }) => {
  await phone.openApp({ promptAnswer: 'blocked', isAirplaneMode: true });
  await openScanner(phone);
  await captureWhenShown(phone, 'scanner.denied', 'camera-denied');

  await getField(phone, 'manual.label').fill('wm4k 7qxa 9dhw 2mrb 8tgn');
  await pressButton(phone, 'common.continue');
  await captureWhenShown(phone, 'problem.offline.title', 'offline');
  await phone.updateDevice({ isAirplaneMode: false });
  await pressButton(phone, 'common.retry');
  await captureWhenShown(phone, 'problem.unknown.title', 'unknown');
});

test('a used invitation and sign-in', async ({
  phone,
  scenario,
  officerApi,
  database,
}) => {
  const email = `nora@${scenario.emailDomain}`;
  const url = await inviteAddress(officerApi, email);
  await database.query(
    'UPDATE invitations SET used_at = now() WHERE email = $1',
    [email],
  );
  await phone.openApp({ incomingLink: { url } });
  await captureWhenShown(phone, 'problem.used.title', 'used');

  await pressButton(phone, 'registration.welcome.signIn');
  await captureWhenShown(phone, 'signIn.message', 'sign-in');
  await pressButton(phone, 'common.back');
  await captureWhenShown(phone, 'manual.message', 'manual');
});

test('access that ends during an alert', async ({
  phone,
  scenario,
  database,
}) => {
  await phone.openSignedIn(scenario.session, { isAirplaneMode: true });
  await phone.holdEmergencyButton();
  await database.query(
    'UPDATE client_companies SET active = false WHERE id = $1',
    [scenario.session.client.id],
  );
  await phone.updateDevice({ isAirplaneMode: false });
  await captureWhenShown(
    phone,
    'interruptedAlert.queued.title',
    'access-ended',
  );
});

test('a postponed profile, edited offline', async ({ phone, scenario }) => {
  const user = { ...scenario.session.user, mobile: null };
  await phone.openSignedIn(
    { ...scenario.session, user },
    { isAirplaneMode: true },
  );
  await pressButton(phone, 'registration.profile.later');
  await captureWhenShown(phone, 'profile.reminder', 'reminder');

  const editButton = phone.getButton(
    new RegExp(phone.t('settings.editProfile')),
  );
  await phone.getButton(new RegExp(`^${phone.t('settings.title')}`)).click();
  await editButton.click();
  await getField(phone, 'profile.mobile').fill('070 174 06 12');
  await pressButton(phone, 'common.save');
  await editButton.click();
  await captureWhenShown(phone, 'profile.queued', 'edit-profile');

  await phone.page.route('**/api/me', route =>
    route.continue({ postData: { mobile: 'invalid' } }),
  );
  await phone.updateDevice({ isAirplaneMode: false });
  await pressButton(phone, 'common.back');
  await pressButton(phone, 'common.back');
  await captureWhenShown(
    phone,
    'profile.rejectedReminder',
    'reminder-rejected',
  );
});

test('the invitation mail', async ({ page, scenario, officerApi }) => {
  const email = `nora@${scenario.emailDomain}`;
  await inviteAddress(officerApi, email);
  await page.setContent((await listMails(email))[0].html);
  await captureScreen(page, 'registration-mail');
});

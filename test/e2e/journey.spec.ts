import { replyToLatestAlert, resolveLatestAlert } from './support/alerts';
import { expect, test } from './support/fixtures';
import { sendWarning, WARNING_TITLE } from './support/messages';
import {
  enterMailedCode,
  fillProfile,
  inviteAddress,
  openScanner,
  submitEmail,
} from './support/registration';
import { getCityInput, selectDay } from './support/stays';
import { startTouch } from './support/touch';
import { getTrackingSwitch } from './support/tracking';

test.use({ hasTouch: true, isMobile: true });

test('a new traveller goes from the invitation to unregistering', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  test.slow();
  const email = `nora@${scenario.emailDomain}`;
  const tapButton = name => phone.getButton(name).tap();
  const tapTab = name => page.getByRole('tab', { name }).tap();

  await test.step('registers', async () => {
    await inviteAddress(officerApi, email);
    phone.inboxDomain = scenario.emailDomain;
    await phone.openApp({
      permissions: {
        location: 'requestable',
        backgroundLocation: 'requestable',
        notifications: 'requestable',
      },
    });
    await openScanner(phone);
    await tapButton(email);
    await submitEmail(phone, email);
    await enterMailedCode(phone, email);
    await fillProfile(phone);
    await tapButton('Continue');
    await tapButton('Allow notifications');
    await tapButton('Allow location');
    await tapButton('Done');
    await expect(phone.getHeading('Your trips')).toBeVisible();
  });

  await test.step('reads the assessment and adds a stay', async () => {
    await tapButton(/^Kenya/);
    await expect(phone.getText('Do not walk after dark.')).toBeVisible();
    await tapButton(/^Add a stay here/);
    await getCityInput(phone).fill('Nairobi');
    await selectDay(phone, 'startDate', 1);
    await selectDay(phone, 'endDate', 28);
    await tapButton('Save stay');
    await expect(phone.getHeading('New stay')).toBeHidden();
    await tapButton('Back');
    await tapButton(/^Stays/);
    await expect(phone.getButton(/^Nairobi, Kenya/)).toBeVisible();
    await tapButton('Back');
  });

  await test.step('gets directions to the office', async () => {
    await tapTab('Map');
    await tapButton(/^Northwind Nairobi office/);
    await tapButton('Directions');
    await expect
      .poll(async () => (await phone.readDevice()).lastOpenedUrl)
      .toMatch(/maps/);
    await tapTab('Home');
  });

  await test.step('shares the location', async () => {
    await getTrackingSwitch(phone).tap();
    await tapButton('Start sharing');
    await expect(phone.getText('Last shared just now')).toBeVisible();
  });

  await test.step('answers a critical warning', async () => {
    await sendWarning(officerApi);
    await tapButton('I’m safe');
    await tapTab('Messages');
    await tapButton(new RegExp(WARNING_TITLE));
    await expect(phone.getText(/Delivered/)).toBeVisible();
    await tapButton('Back');
    await tapTab('Home');
  });

  await test.step('raises an alert, which an officer resolves', async () => {
    const touch = await startTouch(phone.getButton('Emergency'));
    await expect(phone.getHeading('Help is informed')).toBeVisible();
    await touch.endTouch();
    await replyToLatestAlert(officerApi, 'Stay inside.');
    await expect(phone.getHeading('An officer is on it')).toBeVisible();
    await tapButton('Minimise');
    await resolveLatestAlert(officerApi);
    await tapButton(/^Alert resolved/);
    await tapButton('Done');
  });

  await test.step('unregisters', async () => {
    await tapButton('Settings');
    await tapButton('Sign out and unregister');
    await tapButton('Delete and unregister');
    await expect(phone.getButton('Scan registration code')).toBeVisible();
  });
});

import {
  findOneTimeCode,
  findRegistrationLink,
} from '../../../dev/mail/mailContent';
import { expect, listMails } from './fixtures';

async function waitForMailContent(email, findContent) {
  const readContent = async () =>
    (await listMails(email)).map(findContent).find(Boolean);
  await expect.poll(readContent).toBeDefined();
  return readContent();
}

export function waitForOneTimeCode(email) {
  return waitForMailContent(email, findOneTimeCode);
}

/** Returns the link from the invitation mail. */
export async function inviteAddress(officerApi, email) {
  await officerApi.post('/staff/invitations', { emails: [email] });
  return waitForMailContent(email, findRegistrationLink);
}

export function getField(phone, labelKey) {
  return phone.page.getByRole('textbox', {
    name: phone.t(`registration.${labelKey}`),
    exact: true,
  });
}

export async function openScanner(phone) {
  await phone.getButton(phone.t('registration.welcome.scan')).click();
  await phone.getButton(phone.t('registration.scanner.useCamera')).click();
}

export async function submitEmail(phone, email) {
  await getField(phone, 'email.label').fill(email);
  await phone.getButton(phone.t('registration.email.send')).click();
}

export async function enterMailedCode(phone, email) {
  await getField(phone, 'code.label').fill(await waitForOneTimeCode(email));
}

export async function fillProfile(phone) {
  await getField(phone, 'profile.name').fill('Nora Haddad');
  await phone
    .getButton(new RegExp(phone.t('registration.profile.homeCountry')))
    .click();
  await phone.page.getByRole('dialog').locator('input').fill('Portugal');
  await phone.getText('Portugal').click();
  await getField(phone, 'profile.mobile').fill('912-345-678');
  await getField(phone, 'profile.contactName').fill('Sami Haddad');
  await getField(phone, 'profile.contactPhone').fill('0044 (0)20 7946 0123');
}

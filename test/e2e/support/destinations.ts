import type { PhoneDriver } from './PhoneDriver';

export async function openDestinations(phone: PhoneDriver) {
  await phone.page
    .getByLabel(phone.t('common.tabs.destinations'), { exact: true })
    .click();
}

export function getCountryRow(phone: PhoneDriver, name: string) {
  return phone.getButton(new RegExp(`^${name}`)).first();
}

/** Call it on the Destinations tab. */
export async function openCountry(phone: PhoneDriver, name: string) {
  await phone.page.getByRole('searchbox').fill(name);
  await getCountryRow(phone, name).click();
}

export async function openAdviceTab(phone: PhoneDriver) {
  await phone.page
    .getByRole('tab', { name: phone.t('destinations.advice.title') })
    .click();
}

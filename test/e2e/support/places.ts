import { expect } from '@playwright/test';
import type { PhoneDriver } from './PhoneDriver';

export const LODWAR = { lat: 3.1191, lng: 35.5973 };
/** In Tanzania, 170 km from Nairobi. */
export const LONGIDO = { lat: -2.7322, lng: 36.6977 };

export async function openMap(phone: PhoneDriver) {
  await phone.page
    .getByRole('tab', { name: phone.t('common.tabs.map') })
    .click();
  await expect(phone.page.getByTestId('map')).toBeVisible();
  await waitForBasemaps(phone);
}

export async function waitForBasemaps(phone: PhoneDriver) {
  await expect(
    phone.page.locator('.map:visible:not(:has([data-loaded=true]))'),
  ).toHaveCount(0);
}

export async function openPlaces(phone: PhoneDriver) {
  await phone.getText(phone.t('places.homeSubtitle')).click();
}

export async function openNearestHospital(phone: PhoneDriver) {
  await phone.getButton(phone.t('common.nearestHospital')).click();
}

/** The pin or the list row of the place, area or stay with this `name`. */
export function getFeatureButton(phone: PhoneDriver, name: string) {
  return phone.getButton(new RegExp(`^${name}`));
}

import { expect } from '@playwright/test';
import type { Client } from 'pg';
import type { PhoneDriver } from './PhoneDriver';

export const LEVEL_4_POSITION = { lat: -1.275, lng: 36.85 };
export const MONTERREY_POSITION = { lat: 25.6866, lng: -100.3161 };
export const TIMER_NOTE =
  'Hotel to the airport with Samuel, white Toyota KDA 482F';

export async function openTimerForm(phone: PhoneDriver) {
  await phone.getText(phone.t('extras.checkIn.purpose')).click();
  await phone.page
    .getByRole('textbox', { name: phone.t('extras.checkIn.note.label') })
    .fill(TIMER_NOTE);
}

export async function submitTimerForm(phone: PhoneDriver) {
  await phone.getButton(phone.t('extras.checkIn.form.start')).click();
  await expect(phone.page.getByRole('timer')).toBeVisible();
}

export async function makeTimerOverdue(database: Client, userId: string) {
  await database.query(
    'UPDATE check_in_timers SET due_at = now() WHERE user_id = $1',
    [userId],
  );
}

export async function waitForCachedAreas(phone: PhoneDriver) {
  await phone.page.waitForFunction(
    () =>
      window.preview.runtime.store.getState().content.KE?.areas?.copy !==
      undefined,
  );
}

export async function openSelfTest(phone: PhoneDriver) {
  await phone.getButton(phone.t('home.settings')).click();
  await phone.getText(phone.t('settings.selfTest.title')).click();
}

export async function holdTestButton(phone: PhoneDriver) {
  const button = phone.getButton(phone.t('extras.selfTest.button'));
  await button.hover();
  await phone.page.mouse.down();
  await expect(button).toBeHidden();
  await phone.page.mouse.up();
}

import { expect } from '@playwright/test';
import type { PhoneDriver } from './PhoneDriver';

/** Opens the Map tab with a map view that throws, and waits for the recovery screen. */
export async function causeRenderError(phone: PhoneDriver) {
  await phone.page.evaluate(() => {
    const renderError = new Error('Simulated render error');
    /* eslint-disable no-console -- React logs the caught error, which would fail the test. */
    const logError = console.error;
    console.error = (...values) =>
      values.includes(renderError) || logError(...values);
    /* eslint-enable no-console */
    window.preview.runtime.services.map.MapView = () => {
      throw renderError;
    };
  });
  await phone.page
    .getByRole('tab', { name: phone.t('common.tabs.map') })
    .click();
  await expect(phone.getText(phone.t('common.recovery.title'))).toBeVisible();
}

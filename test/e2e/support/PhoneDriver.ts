import { expect, type Page } from '@playwright/test';
import type { FakeDeviceState } from '../../../dev/fakes/FakeDevice';
import type { SessionRead } from '../../../src/api/generatedApi';
import { createI18n } from '../../../src/locales/createI18n';

/** Operates the app and its fake device in the preview. */
export class PhoneDriver {
  /** Translates to the language of the browser context. */
  readonly t;
  /** The preview shows only the mail to this domain, if any. Set it before `openApp`. */
  inboxDomain = '';

  constructor(
    readonly page: Page,
    languageCode: string,
  ) {
    this.t = createI18n().getFixedT(languageCode);
  }

  /** Opens a fresh install. */
  async openApp(deviceState: Partial<FakeDeviceState> = {}) {
    await this.page.addInitScript(
      ({ state, inboxDomain }) => {
        if (window === window.top && !localStorage.getItem('device')) {
          localStorage.setItem('device', JSON.stringify(state));
          localStorage.setItem('inbox-domain', inboxDomain);
        }
      },
      { state: deviceState, inboxDomain: this.inboxDomain },
    );
    await this.page.goto('/');
  }

  async openSignedIn(
    session: SessionRead,
    deviceState: Partial<FakeDeviceState> = {},
  ) {
    await this.openApp(deviceState);
    await this.page.evaluate(value => window.preview.signIn(value), session);
  }

  async restartApp() {
    // A read waits for the writes before it, which the reload would abort.
    await this.page.evaluate(() =>
      window.preview.runtime.services.storage.getAllKeys(),
    );
    await this.page.reload();
  }

  /** The app's stored entries, by key. */
  readStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const { storage } = window.preview.runtime.services;
      const entries = (await storage.getAllKeys()).map(async key => [
        key,
        await storage.getItem(key),
      ]);
      return Object.fromEntries(await Promise.all(entries));
    });
  }

  async updateDevice(changes: Partial<FakeDeviceState>) {
    await this.page.evaluate(
      value => window.preview.device.updateState(value),
      changes,
    );
  }

  readDevice() {
    return this.page.evaluate(() => window.preview.device.state);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Screens below the top of the stack stay in the page, so this matches visible text only. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async holdEmergencyButton() {
    await this.getButton(this.t('emergency.button.label')).hover();
    await this.page.mouse.down();
    await expect(this.getButton(this.t('emergency.minimise'))).toBeVisible();
    await this.page.mouse.up();
  }
}

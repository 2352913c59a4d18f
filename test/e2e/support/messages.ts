import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import type { PhoneDriver } from './PhoneDriver';

export const WARNING_TITLE = 'Protest near Parliament';

/** Sends a critical warning to the officer's travellers in Kenya. */
export async function sendWarning(officerApi: AxiosInstance, overrides = {}) {
  const response = await officerApi.post('/staff/warnings', {
    id: randomUUID(),
    title: WARNING_TITLE,
    body: 'Police have closed roads around Parliament. Stay out of the city centre until further notice. Are you safe?',
    severity: 'critical',
    audience: { countryCode: 'KE' },
    ...overrides,
  });
  return response.data;
}

export function getMessagesTab({ page, t }: PhoneDriver) {
  return page.getByRole('tab', { name: t('common.tabs.messages') });
}

export async function writeMessage(phone: PhoneDriver, text: string) {
  await phone.page.getByLabel(phone.t('messages.composer.label')).fill(text);
  await phone.getButton(phone.t('messages.composer.send')).click();
}

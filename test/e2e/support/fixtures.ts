import { test as base, expect } from '@playwright/test';
import axios, { type AxiosInstance } from 'axios';
import { Client } from 'pg';
import type { ReceivedMail } from '../../../dev/mail/ReceivedMail';
import type { SessionRead } from '../../../src/api/generatedApi';
import { PhoneDriver } from './PhoneDriver';

/** A client of this test alone, with an officer and a signed-up traveller who is in Nairobi. */
interface Scenario {
  session: SessionRead;
  emailDomain: string;
  officerToken: string;
  operatorToken: string;
  databaseUrl: string;
}

interface Fixtures {
  scenario: Scenario;
  phone: PhoneDriver;
  travellerApi: AxiosInstance;
  officerApi: AxiosInstance;
  operatorApi: AxiosInstance;
  database: Client;
}

/** Chromium logs each failed request itself; the tests cause those on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function createApiClient(token: string) {
  return axios.create({
    baseURL: `${process.env.PREVIEW_URL}/api`,
    headers: { Authorization: `Bearer ${token}` },
    adapter: 'fetch',
  });
}

/** Newest first. */
export async function listMails(recipient: string): Promise<ReceivedMail[]> {
  const query = new URLSearchParams({ to: recipient });
  return (
    await fetch(`${process.env.PREVIEW_URL}/mail-api/mails?${query}`)
  ).json();
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),
  scenario: async ({ request }, provide) =>
    provide(await (await request.post('/login-api/scenarios')).json()),
  travellerApi: ({ scenario }, provide) =>
    provide(createApiClient(scenario.session.token)),
  officerApi: ({ scenario }, provide) =>
    provide(createApiClient(scenario.officerToken)),
  operatorApi: ({ scenario }, provide) =>
    provide(createApiClient(scenario.operatorToken)),

  async database({ scenario }, provide) {
    const client = new Client(scenario.databaseUrl);
    await client.connect();
    await provide(client);
    await client.end();
  },

  /** Fails the test if the app logs a warning or an error. */
  async phone({ page, locale }, provide) {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
        problems.push(message.text());
      }
    });
    await provide(new PhoneDriver(page, locale.slice(0, 2)));
    expect(problems).toEqual([]);
  },
});

export { expect };

import {
  listAlerts,
  replyToLatestAlert,
  resolveLatestAlert,
} from './support/alerts';
import { expect, listMails, test } from './support/fixtures';

async function listOfficerSubjects(scenario) {
  return (await listMails(`daniel@${scenario.emailDomain}`)).map(
    mail => mail.subject,
  );
}

test.beforeEach(({ phone, scenario }) => phone.openSignedIn(scenario.session));

test.describe('online', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.holdEmergencyButton();
    await expect(phone.getHeading('Help is informed')).toBeVisible();
  });

  test('a hold stores a sent alert with the position and enables tracking', async ({
    officerApi,
  }) => {
    expect(await listAlerts(officerApi)).toMatchObject([
      {
        state: 'sent',
        lat: -1.2864,
        lng: 36.8172,
        traveller: { trackingEnabled: true },
      },
    ]);
  });

  test('cancelling within 60 seconds sets the state to cancelled', async ({
    phone,
    officerApi,
  }) => {
    await phone.getButton('Cancel, false alarm').click();

    await expect(phone.getHeading('Alert cancelled')).toBeVisible();
    expect(await listAlerts(officerApi)).toMatchObject([
      { state: 'cancelled' },
    ]);
  });

  test("an officer's reply appears with their name", async ({
    phone,
    officerApi,
  }) => {
    await replyToLatestAlert(officerApi, 'A driver is 15 minutes away.');

    await expect(phone.getText(/Daniel Okafor answered at/)).toBeVisible();
    await expect(phone.getText('A driver is 15 minutes away.')).toBeVisible();
  });

  test('a resolved alert ends location sharing', async ({
    phone,
    officerApi,
  }) => {
    await resolveLatestAlert(officerApi);

    await expect(phone.getHeading('Alert resolved')).toBeVisible();
    await expect(phone.getText('Location sharing is off again')).toBeVisible();
  });

  test('the banner leads back to the open alert', async ({ phone }) => {
    await phone.getButton('Minimise').click();

    await phone.getButton(/Open your alert/).click();

    await expect(phone.getHeading('Help is informed')).toBeVisible();
  });
});

test.describe('in airplane mode', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.updateDevice({ isAirplaneMode: true });
    await phone.holdEmergencyButton();
    await expect(phone.getHeading('Not delivered yet')).toBeVisible();
  });

  test('the hotline is dialled', async ({ phone }) => {
    await phone.getButton('Call hotline').click();

    expect((await phone.readDevice()).lastOpenedUrl).toBe('tel:+442079460000');
  });

  test("the SMS goes to the client's SMS number, position first", async ({
    phone,
  }) => {
    await phone.getButton('Text my position to the hotline').click();

    expect(
      decodeURIComponent((await phone.readDevice()).lastOpenedUrl),
    ).toMatch(
      /^sms:\+447700900900&body=-1\.28640, 36\.81720 .*Maya Lindqvist.*UTC, ref \w{8}$/,
    );
  });

  test('the queued alert is sent after reconnecting', async ({
    phone,
    officerApi,
  }) => {
    await phone.updateDevice({ isAirplaneMode: false });

    await expect(phone.getHeading('Help is informed')).toBeVisible();
    expect(await listAlerts(officerApi)).toMatchObject([{ state: 'sent' }]);
  });

  test('a cancelled alert gives officers only a false-alarm mail, also after a restart', async ({
    phone,
    scenario,
  }) => {
    await phone.getButton('Cancel, false alarm').click();
    await phone.restartApp();

    await phone.updateDevice({ isAirplaneMode: false });

    await expect
      .poll(() => listOfficerSubjects(scenario))
      .toEqual(['False alarm: Maya Lindqvist cancelled their alert']);
  });
});

test('a lost response gives one alert and one mail', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  // The socket would confirm the alert too, so it is blocked to force the retry.
  await page.routeWebSocket('**/api/realtime', () => undefined);
  await phone.restartApp();
  let isResponseLost = false;
  await page.route('**/api/alerts', async route => {
    if (route.request().method() !== 'POST' || isResponseLost) {
      return route.fallback();
    }
    isResponseLost = true;
    await route.fetch();
    await route.abort();
  });

  await phone.holdEmergencyButton();

  await expect(phone.getHeading('Not delivered yet')).toBeVisible();
  await expect(phone.getHeading('Help is informed')).toBeVisible();
  expect(await listAlerts(officerApi)).toHaveLength(1);
  expect(await listOfficerSubjects(scenario)).toEqual([
    'EMERGENCY: Maya Lindqvist needs help',
  ]);
});

import { listAlerts } from './support/alerts';
import {
  holdTestButton,
  LEVEL_4_POSITION,
  makeTimerOverdue,
  MONTERREY_POSITION,
  openSelfTest,
  openTimerForm,
  submitTimerForm,
  TIMER_NOTE,
  waitForCachedAreas,
} from './support/extras';
import { expect, listMails, test } from './support/fixtures';

async function readTimer(database, scenario) {
  const { rows } = await database.query(
    'SELECT state, due_at FROM check_in_timers WHERE user_id = $1',
    [scenario.session.user.id],
  );
  return rows[0];
}

async function listNotificationTitles(phone) {
  return (await phone.readDevice()).notifications.map(({ title }) => title);
}

test.beforeEach(({ phone, scenario }) => phone.openSignedIn(scenario.session));

test.describe('the check-in timer', () => {
  test.beforeEach(async ({ phone }) => {
    await openTimerForm(phone);
    await submitTimerForm(phone);
  });

  test('is extended from Home', async ({ phone, database, scenario }) => {
    const startedTimer = await readTimer(database, scenario);
    await phone.getButton('Back').click();

    await phone.getButton('Extend').click();
    await phone.getButton(/\+30 min/).click();

    await expect(phone.getText(/Extended until/)).toBeVisible();
    const extendedTimer = await readTimer(database, scenario);
    expect(extendedTimer.due_at - startedTimer.due_at).toBe(30 * 60_000);
  });

  test('ends with a check-in', async ({ phone, database, scenario }) => {
    await phone.getButton('Check in').click();

    await expect(phone.getButton(/Check-in timer/)).toBeVisible();
    expect((await readTimer(database, scenario)).state).toBe('checked_in');
  });

  test('raises one alert while the phone is offline', async ({
    phone,
    database,
    scenario,
    officerApi,
  }) => {
    await phone.updateDevice({ isAirplaneMode: true });

    await makeTimerOverdue(database, scenario.session.user.id);

    await expect
      .poll(() => listAlerts(officerApi))
      .toMatchObject([
        { kind: 'missed_check_in', note: TIMER_NOTE, lat: null },
      ]);
  });

  test('tells officers of an offline check-in that arrives late', async ({
    phone,
    database,
    scenario,
  }) => {
    await phone.updateDevice({ isAirplaneMode: true });
    await phone.getButton('Check in').click();
    await expect(phone.getHeading('Check-in not delivered yet')).toBeVisible();
    await makeTimerOverdue(database, scenario.session.user.id);

    await phone.updateDevice({ isAirplaneMode: false });

    await expect
      .poll(() => listMails(`daniel@${scenario.emailDomain}`))
      .toContainEqual(
        expect.objectContaining({
          subject: 'Please confirm: Maya Lindqvist checked in late',
        }),
      );
  });
});

test('entering a level 4 area warns in airplane mode', async ({ phone }) => {
  await waitForCachedAreas(phone);

  await phone.updateDevice({
    isAirplaneMode: true,
    position: LEVEL_4_POSITION,
  });

  await expect(phone.getButton('Show on map')).toBeVisible();
  expect(await listNotificationTitles(phone)).toContain(
    'You are in a high-risk area',
  );
});

test('arriving in a country leads to its safety information', async ({
  phone,
}) => {
  await waitForCachedAreas(phone);
  await phone.updateDevice({ position: MONTERREY_POSITION });

  await phone.getButton('Safety information').click();

  await expect(phone.getButton('Back')).toBeVisible();
  await expect(phone.getHeading('Mexico')).toBeVisible();
});

test('a test alert passes its checks without raising an alert', async ({
  phone,
  officerApi,
}) => {
  await openSelfTest(phone);

  await holdTestButton(phone);

  await expect(phone.getHeading('Test passed')).toBeVisible();
  expect(await listAlerts(officerApi)).toEqual([]);
});

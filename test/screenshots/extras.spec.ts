import {
  holdTestButton,
  LEVEL_4_POSITION,
  makeTimerOverdue,
  MONTERREY_POSITION,
  openSelfTest,
  openTimerForm,
  submitTimerForm,
  waitForCachedAreas,
} from '../e2e/support/extras';
import { expect, test } from '../e2e/support/fixtures';
import { getTrackingSwitch } from '../e2e/support/tracking';
import { captureScreen } from './captureScreen';

async function captureWithText(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await phone.updateDevice({ notifications: [] });
  await phone.getText(text).first().scrollIntoViewIfNeeded();
  await captureScreen(phone.page, name);
}

test('services', async ({ page, phone, scenario, database }) => {
  await phone.openSignedIn(scenario.session);
  await phone.getButton(phone.t('services.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'services-home');
  await phone.getButton(phone.t('services.title')).click();
  await captureWithText(phone, 'Northwind Energy', 'services-list');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.getButton(/Travel insurance/).click();
  await captureWithText(phone, 'NW-4471-2093', 'services-info-offline');
  await phone.getButton(phone.t('common.close')).click();

  await database.query('DELETE FROM service_items WHERE client_id = $1', [
    scenario.session.client.id,
  ]);
  await phone.updateDevice({ isAirplaneMode: false });
  await captureWithText(
    phone,
    phone.t('services.empty.title'),
    'services-empty',
  );
});

test('a check-in timer from its form to a missed deadline', async ({
  page,
  phone,
  scenario,
  database,
}) => {
  await phone.openSignedIn(scenario.session);
  await openTimerForm(phone);
  await captureWithText(
    phone,
    phone.t('extras.checkIn.form.prompt'),
    'check-in-form',
  );
  await submitTimerForm(phone);
  await captureScreen(page, 'check-in-running');

  await phone.getButton(phone.t('common.back')).click();
  await captureWithText(
    phone,
    phone.t('extras.checkIn.extend.open'),
    'check-in-home',
  );
  await phone.getButton(phone.t('extras.checkIn.extend.open')).click();
  await captureWithText(
    phone,
    phone.t('extras.checkIn.extend.title'),
    'check-in-extend',
  );
  await phone.getButton(phone.t('common.close')).click();

  await makeTimerOverdue(database, scenario.session.user.id);
  await phone.getText(phone.t('extras.checkIn.phase.missed.summary')).click();
  await captureScreen(page, 'check-in-missed');
});

test('a check-in timer before the first shared position', async ({
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session, { position: null });
  await getTrackingSwitch(phone).click();
  await phone.getButton(phone.t('tracking.consent.confirm')).click();
  await openTimerForm(phone);
  await captureWithText(
    phone,
    phone.t('extras.checkIn.fact.nothingShared.title'),
    'check-in-nothing-shared',
  );
});

test('a check-in timer in airplane mode', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session, {
    permissions: { notifications: 'blocked' },
  });
  await openTimerForm(phone);
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.getButton(phone.t('extras.checkIn.form.start')).click();
  await captureWithText(
    phone,
    phone.t('extras.checkIn.form.failed'),
    'check-in-not-started',
  );

  await phone.updateDevice({ isAirplaneMode: false });
  await submitTimerForm(phone);
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.getButton(phone.t('extras.checkIn.submit')).click();
  const title = phone.t('extras.checkIn.phase.undelivered.title');
  await captureWithText(phone, title, 'check-in-undelivered');
  await phone.getButton(phone.t('common.back')).click();
  await captureWithText(phone, title, 'check-in-undelivered-home');
});

test('area warnings', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session, { position: LEVEL_4_POSITION });
  await captureWithText(
    phone,
    phone.t('common.showOnMap'),
    'area-warning-inside',
  );

  await phone.updateDevice({ position: MONTERREY_POSITION });
  await captureWithText(
    phone,
    phone.t('extras.arrival.readAdvice'),
    'area-warning-arrival',
  );
});

test('a test alert', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await waitForCachedAreas(phone);
  await openSelfTest(phone);
  await captureWithText(
    phone,
    phone.t('extras.selfTest.phase.idle.title'),
    'self-test-idle',
  );
  await holdTestButton(phone);
  await captureWithText(
    phone,
    phone.t('extras.selfTest.phase.passed.title'),
    'self-test-passed',
  );

  await phone.getButton(phone.t('extras.selfTest.repeat')).click();
  await phone.updateDevice({
    isAirplaneMode: true,
    permissions: { location: 'blocked', notifications: 'blocked' },
  });
  await holdTestButton(phone);
  await captureWithText(
    phone,
    phone.t('extras.selfTest.phase.failed.summary'),
    'self-test-failed',
  );
});

test('a check-in timer that is due soon, then overdue', async ({
  page,
  phone,
  scenario,
}) => {
  await page.clock.install();
  await phone.openSignedIn(scenario.session);
  await openTimerForm(phone);
  await page
    .getByText(phone.t('extras.duration.minutes', { minutes: 30 }), {
      exact: true,
    })
    .click();
  await submitTimerForm(phone);
  // A sync would restore the remaining time from the server's clock.
  await phone.updateDevice({ isAirplaneMode: true });

  await page.clock.fastForward('27:00');
  await captureWithText(
    phone,
    phone.t('extras.checkIn.phase.dueSoon.title'),
    'check-in-due-soon',
  );

  await page.clock.fastForward('10:00');
  await captureWithText(
    phone,
    phone.t('extras.checkIn.phase.overdue.title'),
    'check-in-overdue',
  );
});

test('a test alert that waits for a position', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await waitForCachedAreas(phone);
  await openSelfTest(phone);
  await phone.updateDevice({ position: null });
  await holdTestButton(phone);
  await captureWithText(
    phone,
    phone.t('extras.selfTest.phase.running.summary'),
    'self-test-running',
  );
});

test('a check-in timer whose response is lost', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await openTimerForm(phone);
  await page.route('**/api/check-in-timers', route => route.abort());
  await phone.getButton(phone.t('extras.checkIn.form.start')).click();
  await captureWithText(
    phone,
    phone.t('extras.checkIn.form.unconfirmed'),
    'check-in-unconfirmed',
  );
});

test('a session that ends during a check-in timer', async ({
  phone,
  scenario,
  database,
}) => {
  await phone.openSignedIn(scenario.session);
  await openTimerForm(phone);
  await submitTimerForm(phone);
  await database.query('DELETE FROM user_sessions WHERE user_id = $1', [
    scenario.session.user.id,
  ]);
  await captureWithText(
    phone,
    phone.t('registration.interruptedTimer.message'),
    'check-in-signed-out',
  );
});

import { replyToLatestAlert, resolveLatestAlert } from '../e2e/support/alerts';
import { expect, test } from '../e2e/support/fixtures';
import { causeRenderError } from '../e2e/support/renderError';
import { captureScreen, saveScreenshot } from './captureScreen';

async function capturePhase(phone, phase) {
  await expect(
    phone.getHeading(phone.t(`emergency.title.${phase}`)),
  ).toBeVisible();
  await captureScreen(phone.page, `emergency-${phase}`);
}

test('an alert from sent to resolved', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  await page.clock.install();
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  await capturePhase(phone, 'sent');

  await phone.getButton(phone.t('emergency.minimise')).click();
  await captureScreen(page, 'emergency-banner');
  await phone.getButton(new RegExp(phone.t('emergency.openAlert'))).click();

  await page.clock.fastForward('02:01');
  await capturePhase(phone, 'unanswered');

  await replyToLatestAlert(
    officerApi,
    'I can see you at the hotel. Stay inside. A driver is 15 minutes away.',
  );
  await capturePhase(phone, 'acknowledged');

  await resolveLatestAlert(officerApi);
  await capturePhase(phone, 'resolved');
});

test('an alert cancelled in airplane mode', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session, { canOpenLinks: false });
  await expect(
    phone.getText(phone.t('common.risk.level3')).first(),
  ).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.holdEmergencyButton();
  await capturePhase(phone, 'notDelivered');

  await phone.getButton(phone.t('common.callHotline')).click();
  await captureScreen(page, 'emergency-no-dialler');
  await phone.getButton(phone.t('common.close')).click();

  await phone.getButton(phone.t('emergency.cancel')).click();
  await capturePhase(phone, 'cancellationPending');

  await phone.updateDevice({ isAirplaneMode: false });
  await capturePhase(phone, 'cancelled');
});

test('an alert without background location, then without a connection', async ({
  page,
  phone,
  scenario,
}) => {
  await page.clock.install();
  await phone.openSignedIn(scenario.session, {
    permissions: { location: 'granted', backgroundLocation: 'requestable' },
  });
  await phone.holdEmergencyButton();
  await expect(
    phone.getText(phone.t('emergency.step.locationProblem.foregroundOnly')),
  ).toBeVisible();
  await captureScreen(page, 'emergency-foreground-only');

  await phone.updateDevice({ isAirplaneMode: true });
  await captureScreen(page, 'emergency-connection-lost');

  await page.clock.fastForward('02:01');
  await expect(
    phone.getText(phone.t('emergency.summary.unansweredOffline')),
  ).toBeVisible();
  await captureScreen(page, 'emergency-unanswered-offline');
});

test('an alert with an approximate position, then with location off', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  for (const [problem, changes] of Object.entries({
    approximate: { isLocationPrecise: false },
    servicesOff: { isLocationEnabled: false },
  })) {
    await phone.updateDevice(changes);
    const text = phone.getText(
      phone.t(`emergency.step.locationProblem.${problem}`),
    );
    await text.scrollIntoViewIfNeeded();
    await captureScreen(page, `emergency-location-${problem}`);
  }
});

test('a second alert that is cancelled', async ({ page, phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  await phone.getButton(phone.t('emergency.minimise')).click();
  await phone.holdEmergencyButton();
  await phone.getButton(phone.t('emergency.cancel')).click();
  await expect(
    phone.getHeading(phone.t('emergency.title.cancelled')),
  ).toBeVisible();
  await captureScreen(page, 'emergency-other-alert');
});

test('a hold in progress', async ({ page, phone, scenario }) => {
  await page.clock.install();
  await phone.openSignedIn(scenario.session);
  await phone.getButton(phone.t('emergency.button.label')).hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down();
  await page.clock.runFor(1_300);
  await saveScreenshot(page, 'emergency-holding');
});

test('an alert without location access on a slow connection', async ({
  page,
  phone,
  scenario,
}) => {
  // The POST stays pending until the route is removed.
  await page.route('**/api/alerts', route =>
    route.request().method() === 'POST' ? undefined : route.fallback(),
  );
  await phone.openSignedIn(scenario.session, {
    permissions: { location: 'blocked', backgroundLocation: 'blocked' },
  });
  await phone.holdEmergencyButton();
  await capturePhase(phone, 'sending');

  await page.unroute('**/api/alerts');
  await expect(phone.getHeading(phone.t('emergency.title.sent'))).toBeVisible();
  await captureScreen(page, 'emergency-location-denied');
});

test('a cancellation that arrives late', async ({
  phone,
  scenario,
  database,
}) => {
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  await expect(phone.getHeading(phone.t('emergency.title.sent'))).toBeVisible();
  await database.query(
    "UPDATE emergency_alerts SET received_at = received_at - interval '10 minutes' WHERE user_id = $1",
    [scenario.session.user.id],
  );
  await phone.getButton(phone.t('emergency.cancel')).click();
  await expect(
    phone.getText(phone.t('emergency.summary.cancellationUnconfirmed')),
  ).toBeVisible();
  await capturePhase(phone, 'cancellationUnconfirmed');
});

test('an alert resolved while another screen is open', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  await expect(phone.getHeading(phone.t('emergency.title.sent'))).toBeVisible();
  await phone.getButton(phone.t('emergency.minimise')).click();
  await resolveLatestAlert(officerApi);
  await expect(
    phone.getText(phone.t('emergency.title.resolved')).first(),
  ).toBeVisible();
  await captureScreen(page, 'emergency-banner-resolved');
});

test('the recovery screen', async ({ page, phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await causeRenderError(phone);
  await captureScreen(page, 'recovery');
});

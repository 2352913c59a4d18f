import { replyToLatestAlert, resolveLatestAlert } from '../e2e/support/alerts';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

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

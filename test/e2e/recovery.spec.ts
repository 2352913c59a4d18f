import { listAlerts } from './support/alerts';
import { expect, test } from './support/fixtures';
import { causeRenderError } from './support/renderError';

test.beforeEach(({ phone, scenario }) => phone.openSignedIn(scenario.session));

test('the recovery screen dials the hotline', async ({ phone }) => {
  await causeRenderError(phone);

  await phone.getButton('Call hotline').click();

  expect((await phone.readDevice()).lastOpenedUrl).toBe('tel:+442079460000');
});

test('a queued alert is delivered while the recovery screen is open', async ({
  phone,
  officerApi,
}) => {
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.holdEmergencyButton();
  await phone.getButton('Minimise').click();
  await causeRenderError(phone);

  await phone.updateDevice({ isAirplaneMode: false });

  await expect.poll(() => listAlerts(officerApi)).toHaveLength(1);
  await phone.getButton('Back to the app').click();
  await expect(phone.getButton(/^Help is informed/)).toBeVisible();
});

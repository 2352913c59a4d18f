import { listAlerts } from './support/alerts';
import { expect, test } from './support/fixtures';
import { startTouch } from './support/touch';

test.use({ hasTouch: true, isMobile: true });

test('scrolling from the Emergency button resets the hold', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  await page.clock.install();
  await phone.openSignedIn(scenario.session);
  await expect(phone.getHeading('Current stay')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);
  const touch = await startTouch(phone.getButton('Emergency'));
  await page.clock.runFor(500);
  await expect(phone.getText('Keep holding')).toBeVisible();

  await touch.moveUp(60);
  await expect(phone.getButton('Settings')).not.toBeInViewport({ ratio: 1 });
  await page.clock.runFor(3_000);

  await expect(phone.getText('Hold for 2 seconds')).toBeVisible();
  expect(await listAlerts(officerApi)).toEqual([]);
});

import { listAlerts, resolveLatestAlert } from './support/alerts';
import { expect, test } from './support/fixtures';
import {
  getTrackingSwitch,
  listStoredPoints,
  openSettings,
  pressRow,
  startSharing,
  uploadHistory,
} from './support/tracking';

async function countUsers(database, userId) {
  return (await database.query('SELECT FROM users WHERE id = $1', [userId]))
    .rowCount;
}

async function getSharedPosition(officerApi) {
  return (await officerApi.get('/staff/travellers')).data.items[0].position;
}

test('tracking stores points and shows the indicator', async ({
  page,
  phone,
  scenario: { session },
  database,
}) => {
  await page.clock.install();
  await phone.openSignedIn(session);
  await expect(getTrackingSwitch(phone)).not.toBeChecked();

  await startSharing(phone);
  await expect(phone.getText('Last shared just now')).toBeVisible();
  await page.clock.fastForward('15:00');

  const expectedPoint = { reason: 'tracking', country_code: 'KE' };
  await expect
    .poll(() => listStoredPoints(database, session.user.id))
    .toEqual([expectedPoint, expectedPoint]);
  await expect(phone.getText('Sharing location')).toBeVisible();
});

test('a period of sharing in airplane mode is stored later, but not shown to officers', async ({
  phone,
  scenario: { session },
  database,
  officerApi,
}) => {
  await phone.openSignedIn(session, { isAirplaneMode: true });
  await startSharing(phone);
  await expect(phone.getText('Waiting to be sent')).toBeVisible();
  await getTrackingSwitch(phone).click();

  await phone.updateDevice({ isAirplaneMode: false });

  await expect
    .poll(() => listStoredPoints(database, session.user.id))
    .toHaveLength(1);
  expect(await getSharedPosition(officerApi)).toBeNull();
});

test('a denied background permission is explained until it is granted', async ({
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session, {
    permissions: { backgroundLocation: 'blocked' },
  });
  await startSharing(phone);
  await expect(phone.getText('Only while open')).toBeVisible();

  await phone.getButton('Allow all the time').click();
  const { lastOpenedUrl, permissions } = await phone.readDevice();
  await phone.updateDevice({
    permissions: { ...permissions, backgroundLocation: 'granted' },
  });

  expect(lastOpenedUrl).toBe('app-settings:');
  await expect(phone.getText('Sharing location')).toBeVisible();
});

test('the traveller sees who read their position', async ({
  phone,
  scenario,
  travellerApi,
  officerApi,
}) => {
  await uploadHistory(travellerApi, [1]);
  await getSharedPosition(officerApi);
  await phone.openSignedIn(scenario.session);

  await openSettings(phone);
  await pressRow(phone, 'Who saw my location');

  await expect(phone.getText('· Safety officer')).toBeVisible();
  await expect(phone.getText('Saw your latest position')).toBeVisible();
});

test.describe('the history', () => {
  test.beforeEach(async ({ phone, scenario: { session }, travellerApi }) => {
    await uploadHistory(travellerApi, [1, 2]);
    await travellerApi.patch('/me', { trackingEnabled: false });
    await phone.openSignedIn(session);
    await openSettings(phone);
    await pressRow(phone, 'Tracking history 16 positions');
  });

  test('shows a day on a map', async ({ page, phone }) => {
    await expect(page.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
    await expect(page.locator('.map-polyline')).toBeVisible();
    await expect(phone.getText('Near Nairobi · 3 positions')).toBeVisible();
  });

  test('can be deleted', async ({ phone, scenario: { session }, database }) => {
    await phone.getButton('Delete history').click();
    await phone.getButton('Delete').click();

    await expect(phone.getHeading('No positions stored')).toBeVisible();
    expect(await listStoredPoints(database, session.user.id)).toEqual([]);
  });
});

test('the language changes at once', async ({ page, phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await openSettings(phone);

  await pressRow(phone, 'Language');
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(phone.getHeading('Einstellungen')).toBeVisible();
});

test('unregistering shows Welcome and deletes the points', async ({
  phone,
  scenario: { session },
  database,
}) => {
  await phone.openSignedIn(session);
  await startSharing(phone);
  await expect
    .poll(() => listStoredPoints(database, session.user.id))
    .toHaveLength(1);

  await openSettings(phone);
  await phone.getButton('Sign out and unregister').click();
  await phone.getButton('Delete and unregister').click();

  await expect(phone.getButton('Scan registration code')).toBeVisible();
  expect(await listStoredPoints(database, session.user.id)).toEqual([]);
  expect(await countUsers(database, session.user.id)).toBe(0);
  await expect
    .poll(async () => JSON.stringify(await phone.readStorage()))
    .not.toContain(session.user.id);
});

test('unregistering offline deletes nothing and can be retried', async ({
  phone,
  scenario: { session },
  database,
}) => {
  await phone.openSignedIn(session, { isAirplaneMode: true });
  await openSettings(phone);
  await phone.getButton('Sign out and unregister').click();
  await phone.getButton('Delete and unregister').click();
  await expect(phone.getHeading('Nothing was deleted yet')).toBeVisible();
  expect(await countUsers(database, session.user.id)).toBe(1);

  await phone.updateDevice({ isAirplaneMode: false });
  await phone.getButton('Try again').click();

  await expect(phone.getButton('Scan registration code')).toBeVisible();
});

test('with an alert open, the profile stays until the alert is resolved', async ({
  phone,
  scenario: { session },
  database,
  officerApi,
}) => {
  await phone.openSignedIn(session);
  await phone.holdEmergencyButton();
  await phone.getButton(phone.t('emergency.minimise')).click();
  await openSettings(phone);
  await phone.getButton('Sign out and unregister').click();
  await expect(phone.getText('Your alert is still open')).toBeVisible();

  await phone.getButton('Delete and unregister').click();
  await expect(phone.getButton('Scan registration code')).toBeVisible();

  expect(await listAlerts(officerApi)).toMatchObject([
    { lat: -1.2864, traveller: { name: session.user.name } },
  ]);
  await resolveLatestAlert(officerApi);
  await expect.poll(() => countUsers(database, session.user.id)).toBe(0);
});

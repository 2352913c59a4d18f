import { expect, test } from '../e2e/support/fixtures';
import {
  getTrackingSwitch,
  openSettings,
  pressRow,
  uploadHistory,
} from '../e2e/support/tracking';
import { captureScreen } from './captureScreen';

async function captureWithText(phone, textKey, name) {
  await expect(phone.getText(phone.t(textKey)).first()).toBeVisible();
  await captureScreen(phone.page, `tracking-${name}`);
}

function pressButton(phone, labelKey) {
  return phone.getButton(phone.t(labelKey)).click();
}

test('the states of sharing on Home', async ({ phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await getTrackingSwitch(phone).click();
  await captureWithText(phone, 'tracking.consent.confirm', 'consent');
  await pressButton(phone, 'tracking.consent.confirm');
  const { permissions } = await phone.readDevice();
  const deviceChangesByStatus = {
    sharing: {},
    approximate: { isLocationPrecise: false },
    foregroundOnly: {
      permissions: { ...permissions, backgroundLocation: 'blocked' },
    },
    noPermission: { permissions: { ...permissions, location: 'blocked' } },
    servicesOff: {
      permissions,
      isLocationEnabled: false,
      isLocationPrecise: true,
    },
    waiting: {
      isLocationEnabled: true,
      isAirplaneMode: true,
      position: { lat: -1.33, lng: 36.92 },
    },
  };
  for (const [status, changes] of Object.entries(deviceChangesByStatus)) {
    await phone.updateDevice(changes);
    await captureWithText(phone, `tracking.status.${status}`, `home-${status}`);
  }
});

test('Settings with a history', async ({
  phone,
  scenario: { session },
  travellerApi,
  officerApi,
  operatorApi,
}) => {
  await uploadHistory(travellerApi, [1, 2, 3, 4, 5]);
  await officerApi.get('/staff/travellers');
  await officerApi.get('/staff/travellers');
  await operatorApi.get(`/staff/travellers/${session.user.id}/locations`);
  await travellerApi.patch('/me', { trackingEnabled: false });
  await phone.openSignedIn(session, {
    permissions: { backgroundLocation: 'blocked' },
  });
  await openSettings(phone);
  await expect(phone.getText(/^40 /)).toBeVisible();
  await captureWithText(phone, 'settings.section.data', 'settings');

  await pressRow(phone, phone.t('settings.history.title'));
  await captureWithText(phone, 'settings.history.distance', 'history');
  await pressButton(phone, 'settings.history.deletion.action');
  await captureWithText(
    phone,
    'settings.history.deletion.message',
    'history-delete',
  );
  await pressButton(phone, 'common.cancel');
  await pressButton(phone, 'common.back');

  await pressRow(phone, phone.t('settings.accessLog.title'));
  await captureWithText(phone, 'settings.accessLog.introduction', 'access');
  await pressButton(phone, 'common.back');

  await pressRow(phone, phone.t('settings.appearance'));
  await captureWithText(phone, 'settings.dark', 'appearance');
  await pressButton(phone, 'common.close');
  await pressRow(phone, phone.t('settings.about.title'));
  await captureWithText(phone, 'settings.about.credits', 'about');
});

test('Settings without data and without a connection', async ({
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await openSettings(phone);
  await pressRow(phone, phone.t('settings.history.title'));
  await captureWithText(phone, 'settings.history.emptyTitle', 'history-empty');
  await pressButton(phone, 'common.back');
  await pressRow(phone, phone.t('settings.accessLog.title'));
  await captureWithText(phone, 'settings.accessLog.emptyTitle', 'access-empty');
  await pressButton(phone, 'common.back');

  await phone.updateDevice({ isAirplaneMode: true });
  await pressRow(phone, phone.t('settings.history.title'));
  await captureWithText(
    phone,
    'common.error.unreachableTitle',
    'history-offline',
  );
  await pressButton(phone, 'common.back');
  await pressButton(phone, 'settings.unregister.action');
  await captureWithText(phone, 'settings.unregister.message', 'unregister');
  await pressButton(phone, 'settings.unregister.confirm');
  await captureWithText(
    phone,
    'settings.unregister.failure.unreachable.title',
    'unregister-offline',
  );
});

test('Settings during an alert', async ({ phone, scenario, database }) => {
  await phone.openSignedIn(scenario.session);
  await phone.holdEmergencyButton();
  await pressButton(phone, 'emergency.minimise');
  await captureWithText(phone, 'tracking.status.sharing', 'alert-home');
  await openSettings(phone);
  await pressRow(phone, phone.t('settings.history.title'));
  await pressButton(phone, 'settings.history.deletion.action');
  await captureWithText(
    phone,
    'settings.history.deletion.unavailable',
    'alert-history',
  );
  await pressButton(phone, 'common.close');
  await pressButton(phone, 'common.back');
  await pressButton(phone, 'settings.unregister.action');
  await captureWithText(
    phone,
    'settings.unregister.openAlertTitle',
    'alert-unregister',
  );
  await database.query(
    'UPDATE user_sessions SET superseded_at = now() WHERE user_id = $1',
    [scenario.session.user.id],
  );
  await pressButton(phone, 'settings.unregister.confirm');
  await captureWithText(
    phone,
    'settings.unregister.failure.signedInElsewhere.message',
    'alert-unregister-replaced',
  );
});

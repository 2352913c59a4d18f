import { expect, test } from '../e2e/support/fixtures';
import {
  deleteAllStays,
  getCityInput,
  openDatePicker,
  openStays,
  rejectStayWrites,
  selectCountry,
  selectDay,
} from '../e2e/support/stays';
import { captureScreen } from './captureScreen';

test('the list with pending and rejected writes', async ({
  page,
  phone,
  scenario,
}) => {
  await phone.openSignedIn(scenario.session);
  await phone
    .getText(phone.t('stays.home.upcoming', { count: 2 }))
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'stays-home');
  await openStays(phone);
  await captureScreen(page, 'stays-list');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.getButton(/^Monterrey/).click();
  await captureScreen(page, 'stays-edit');
  await phone.getButton(phone.t('stays.form.save')).click();
  await expect(phone.getText(phone.t('stays.status.pending'))).toBeVisible();
  await captureScreen(page, 'stays-offline');

  await rejectStayWrites(page);
  await phone.updateDevice({ isAirplaneMode: false });
  const rejectedLabel = phone.getText(phone.t('stays.status.saveRejected'));
  await expect(rejectedLabel).toBeVisible();
  await captureScreen(page, 'stays-rejected');
  await rejectedLabel.click();
  await captureScreen(page, 'stays-rejected-form');
  await phone.getButton(phone.t('stays.deletion.action')).click();
  await captureScreen(page, 'stays-delete');
});

test('a stay deleted offline', async ({ page, phone, scenario }) => {
  await phone.openSignedIn(scenario.session);
  await openStays(phone);
  await phone.getButton(/^Monterrey/).click();
  await phone.updateDevice({ isAirplaneMode: true });
  await phone.getButton(phone.t('stays.deletion.action')).click();
  await phone.getButton(phone.t('common.delete')).click();
  await expect(
    phone.getText(phone.t('stays.pendingDeletion', { count: 1 })),
  ).toBeVisible();
  await captureScreen(page, 'stays-deleted-offline');
});

test('a first stay', async ({ page, phone, scenario, travellerApi }) => {
  await deleteAllStays(travellerApi);
  await phone.openSignedIn(scenario.session);
  await openStays(phone);
  await expect(phone.getHeading(phone.t('stays.empty.title'))).toBeVisible();
  await captureScreen(page, 'stays-empty');

  await phone.getButton(phone.t('stays.add')).click();
  await captureScreen(page, 'stays-new');
  await selectCountry(phone, 'Japan');
  await getCityInput(phone).fill('K');
  await captureScreen(page, 'stays-suggestions');
  await getCityInput(phone).fill('Hakone plant');
  await selectDay(phone, 'startDate', 20);
  await selectDay(phone, 'endDate', 18);
  await expect(
    phone.getText(phone.t('stays.validation.dateOrder')),
  ).toBeInViewport();
  await captureScreen(page, 'stays-invalid');
  await openDatePicker(phone, 'endDate');
  await captureScreen(page, 'stays-date-picker');
});

test('the list before its first response', async ({
  page,
  phone,
  scenario,
}) => {
  await page.route('**/api/stays', () => undefined);
  await phone.openSignedIn(scenario.session);
  await openStays(phone);
  await captureScreen(page, 'stays-loading');

  await phone.updateDevice({ isAirplaneMode: true });
  await phone.restartApp();
  await openStays(phone);
  await expect(phone.getButton(phone.t('common.retry'))).toBeVisible();
  await captureScreen(page, 'stays-error');
});

import { randomUUID } from 'node:crypto';
import { rejectRequests } from '../e2e/support/apiErrors';
import { expect, test } from '../e2e/support/fixtures';
import {
  getMessagesTab,
  sendWarning,
  WARNING_TITLE,
  writeMessage,
} from '../e2e/support/messages';
import { captureScreen } from './captureScreen';

test('a critical warning from the pop-up to the all-clear', async ({
  page,
  phone,
  scenario,
  officerApi,
  travellerApi,
}) => {
  const { t } = phone;
  await sendWarning(officerApi, {
    title: 'Welcome to Nairobi',
    body: 'Your driver waits at Terminal 1A.',
    severity: 'info',
  });
  await travellerApi.post('/messages', {
    id: randomUUID(),
    body: 'Thanks, I am at the hotel now.',
  });
  await sendWarning(officerApi, {
    title: 'Airport road flooded',
    body: 'Allow two extra hours for your flight.',
    severity: 'warning',
  });
  await phone.openSignedIn(scenario.session);
  const warning = await sendWarning(officerApi);
  await expect(phone.getButton(t('messages.popUp.open'))).toBeVisible();
  await captureScreen(page, 'messages-1-pop-up');

  await phone.getButton(t('common.close')).click();
  await phone.getButton(/Thanks, I am/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'messages-2-home');

  await getMessagesTab(phone).click();
  await captureScreen(page, 'messages-3-list');

  await phone.getButton(new RegExp(WARNING_TITLE)).click();
  await phone.getButton(t('messages.reply.safe')).click();
  await expect(phone.getText(t('messages.delivery.delivered'))).toBeVisible();
  const { threadId } = (await travellerApi.get('/messages')).data.items.at(-1);
  await officerApi.post(`/staff/threads/${threadId}/messages`, {
    id: randomUUID(),
    body: 'Good. Do you need to cross town today?',
  });
  await expect(phone.getText(/cross town/)).toBeVisible();
  await phone.updateDevice({ isAirplaneMode: true });
  await writeMessage(phone, 'Yes, a meeting at 3. Can you send a driver?');
  await captureScreen(page, 'messages-4-thread');

  await officerApi.post(`/staff/warnings/${warning.id}/close`);
  await rejectRequests(page, '**/api/messages', 404, 'not_found');
  await phone.updateDevice({ isAirplaneMode: false });
  await expect(phone.getText(t('messages.allClearText'))).toBeVisible();
  await page
    .getByLabel(t('messages.composer.label'))
    .fill(
      'I can also move the meeting to tomorrow morning if that is easier for the driver.',
    );
  await expect(phone.getText(t('common.writeRejected'))).toBeHidden();
  await captureScreen(page, 'messages-5-failed');
});

test('the states without messages', async ({ page, phone, scenario }) => {
  const { t } = phone;
  await phone.openSignedIn(scenario.session, { isAirplaneMode: true });
  await getMessagesTab(phone).click();
  await expect(phone.getButton(t('common.retry'))).toBeVisible();
  await captureScreen(page, 'messages-state-error');

  await phone.updateDevice({ isAirplaneMode: false });
  await expect(phone.getHeading(t('messages.empty.title'))).toBeVisible();
  await captureScreen(page, 'messages-state-empty');

  await page.evaluate(() =>
    window.preview.device.setPermission('notifications', 'blocked'),
  );
  await phone.updateDevice({ isAirplaneMode: true });
  await captureScreen(page, 'messages-state-offline-and-denied');

  await phone.getButton(t('messages.compose')).first().click();
  await captureScreen(page, 'messages-state-new-conversation');
});

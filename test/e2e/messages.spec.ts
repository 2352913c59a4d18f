import { listAlerts } from './support/alerts';
import { expect, listMails, test } from './support/fixtures';
import {
  getMessagesTab,
  sendWarning,
  WARNING_TITLE,
  writeMessage,
} from './support/messages';

async function receiveWarningInBackground(phone, scenario, officerApi) {
  await phone.openSignedIn(scenario.session);
  await phone.updateDevice({ isForeground: false });
  await sendWarning(officerApi);
  const notification = phone.getButton(/with sound.*Protest near Parliament/);
  await expect(notification).toBeVisible();
  return notification;
}

async function expectWarningThread(phone) {
  await expect(phone.page.getByLabel('Write a message')).toBeVisible();
  await expect(phone.getHeading(WARNING_TITLE)).toBeVisible();
}

test('a critical warning in the background is a notification that opens its thread', async ({
  phone,
  scenario,
  officerApi,
}) => {
  const notification = await receiveWarningInBackground(
    phone,
    scenario,
    officerApi,
  );

  await notification.click();

  await expectWarningThread(phone);
  expect((await phone.readDevice()).soundCount).toBe(1);
});

test('a notification opens its thread from a cold start', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  await receiveWarningInBackground(phone, scenario, officerApi);
  const [pressedNotification] = (await phone.readDevice()).notifications;
  await page.addInitScript(
    state => localStorage.setItem('device', JSON.stringify(state)),
    { pressedNotification },
  );

  await phone.restartApp();

  await expectWarningThread(phone);
});

test('"I need help" raises an alert that can be cancelled', async ({
  phone,
  scenario,
  officerApi,
}) => {
  await phone.openSignedIn(scenario.session);
  await sendWarning(officerApi);

  await phone.getButton('I need help').click();
  await phone.getButton(phone.t('emergency.cancel')).click();

  await expect
    .poll(() => listAlerts(officerApi))
    .toMatchObject([
      { state: 'cancelled', note: expect.stringContaining(WARNING_TITLE) },
    ]);
});

test('a message written offline survives a restart and is then delivered', async ({
  phone,
  scenario,
  travellerApi,
}) => {
  await phone.openSignedIn(scenario.session, { isAirplaneMode: true });
  await phone.getButton(/Write to your security team/).click();
  await writeMessage(phone, 'Is the airport open?');
  await expect(phone.getText(/^Waiting for a connection$/)).toBeVisible();
  await phone.updateDevice({ isForeground: false });

  await phone.restartApp();
  await phone.getButton(/Is the airport open/).click();
  await phone.updateDevice({ isAirplaneMode: false });

  await expect(phone.getText(/^Delivered/)).toBeVisible();
  expect((await travellerApi.get('/messages')).data.items).toHaveLength(1);
});

test('a warning is received and answered while WebSockets are blocked', async ({
  page,
  phone,
  scenario,
  officerApi,
}) => {
  await page.routeWebSocket('**/api/realtime', socket => socket.close());
  await page.clock.install();
  await phone.openSignedIn(scenario.session);
  await getMessagesTab(phone).click();
  await expect(phone.getHeading('No messages yet')).toBeVisible();
  const { id } = await sendWarning(officerApi);

  await page.clock.fastForward(20_000);
  await phone.getButton('I’m safe').click();

  await expect
    .poll(
      async () =>
        (await officerApi.get(`/staff/warnings/${id}`)).data.counts.safe,
    )
    .toBe(1);
});

test('a long history pages back to its first message', async ({
  page,
  phone,
  scenario,
  travellerApi,
  database,
}) => {
  const threadId = scenario.session.user.id;
  await travellerApi.post('/messages', { id: threadId, body: 'First message' });
  await database.query(
    `INSERT INTO messages (thread_id, sender_role, body)
     SELECT $1, 'officer', 'Update ' || number FROM generate_series(1, 120) AS number`,
    [threadId],
  );
  await phone.openSignedIn(scenario.session);
  await phone.getButton(/Update 120/).click();
  await phone.getText(/^Update 119$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -5_000);
    await expect(phone.getText('First message')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
});

test('an unconfirmed critical warning arrives by e-mail', async ({
  scenario,
  officerApi,
  database,
}) => {
  const { id, email } = scenario.session.user;
  await sendWarning(officerApi);

  await database.query(
    "UPDATE messages SET sent_at = sent_at - interval '60 seconds' WHERE user_id = $1",
    [id],
  );

  await expect
    .poll(() => listMails(email))
    .toMatchObject([{ subject: `CRITICAL: ${WARNING_TITLE}` }]);
});

test('the Officer panel sends a warning, counts the answer and sends the all-clear', async ({
  page,
  phone,
  scenario,
}) => {
  const staff = [
    { name: 'Daniel', clientName: 'Northwind', token: scenario.officerToken },
  ];
  await page.route('**/login-api/logins', route =>
    route.fulfill({ json: { travellers: [], staff } }),
  );
  await page.setViewportSize({ width: 1280, height: 900 });
  await phone.openSignedIn(scenario.session);
  await getMessagesTab(phone).click();

  await phone.getButton('Send warning').click();
  await phone.getButton('I’m safe').click();
  await expect(phone.getText(/^Safe 1 .* Unanswered 1/)).toBeVisible();
  await phone.getButton('Send the all-clear').click();

  await expect(
    phone.getButton(/All clear · This warning has ended/),
  ).toBeVisible();
});

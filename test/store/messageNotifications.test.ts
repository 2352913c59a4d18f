import { buildScriptedMessage } from '../../dev/fakes/fakePush';
import { fetchMissedEvents } from '../../src/store/thunks/messageSyncThunks';
import { markThreadOpened } from '../../src/store/thunks/messageThunks';
import { formatIsoTime, HOUR_MS } from '../../src/utils/time';
import { emitFrame, startMessagingPhone } from '../support/messages';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = await startMessagingPhone({ isForeground: false }));
});

function listNotifications(field) {
  return phone.device.state.notifications.map(
    notification => notification[field],
  );
}

it('displays a scripted critical message with its thread as the target', async () => {
  phone.device.updateState({
    pushedMessage: buildScriptedMessage({ threadId: 'scripted' }),
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.device.state.notifications).toMatchObject([
    {
      title: 'Critical: Protest near Parliament',
      channel: 'critical',
      target: { name: 'Thread', params: { threadId: 'scripted' } },
    },
  ]);
});

it('plays one sound for a message that arrives by two paths and after a restart', async () => {
  const message = server.storeMessage();

  await phone.dispatchAction(fetchMissedEvents());
  await emitFrame(phone, 'message:new', message);
  await phone.restartApp();

  expect(phone.device.state.soundCount).toBe(1);
});

describe('after a long flight', () => {
  beforeEach(async () => {
    const sentAt = formatIsoTime(Date.now() - 9 * HOUR_MS);
    server.storeMessage({ sentAt, body: 'Stay inside.' });
    server.storeMessage({ sentAt, threadId: 'flood', severity: 'warning' });
    server.storeMessage({ sentAt, threadId: 'expired', expiresAt: sentAt });
    phone.device.wakeApp();
    await jest.advanceTimersByTimeAsync(0);
  });

  it('plays a sound for the most severe active warning only', () => {
    expect(listNotifications('channel')).toEqual(['critical', 'silent']);
  });

  it('states the age of a warning', () => {
    expect(listNotifications('body')[0]).toBe('9 hours ago · Stay inside.');
  });
});

it.each([
  ['info', 'silent'],
  ['warning', 'silent'],
  ['critical', 'critical'],
])(
  'puts a reply of severity %s in an alert on channel %s',
  async (severity, expectedChannel) => {
    await server.pushMessage({ threadKind: 'alert', kind: 'text', severity });

    expect(listNotifications('channel')).toEqual([expectedChannel]);
  },
);

it('keeps a critical notification when an info message follows', async () => {
  await server.pushMessage();
  await server.pushMessage({ kind: 'text', severity: 'info' });

  expect(listNotifications('channel')).toEqual(['info', 'critical']);
});

it('replaces a warning with its all-clear', async () => {
  await server.pushMessage();
  await server.pushMessage({ kind: 'all_clear', severity: 'info' });

  expect(listNotifications('title')).toEqual([
    'All clear: Protest near Parliament',
  ]);
});

it('removes the notification when its thread is opened', async () => {
  await server.pushMessage();

  await phone.dispatchAction(markThreadOpened('protest'));

  expect(listNotifications('id')).toEqual([]);
});

it('displays no notification in the foreground', async () => {
  phone.device.updateState({ isForeground: true });

  await server.pushMessage();

  expect(listNotifications('id')).toEqual([]);
});

it('displays an active warning although the phone clock is past its expiry', async () => {
  phone.api.clockOffsetMs = -5 * HOUR_MS;
  server.storeMessage({ expiresAt: formatIsoTime(Date.now() - 3 * HOUR_MS) });

  await phone.dispatchAction(fetchMissedEvents());

  expect(listNotifications('channel')).toEqual(['critical']);
});

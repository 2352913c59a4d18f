import { selectOwnAlerts } from '../../src/store/selectors/alertSelectors';
import { selectThread } from '../../src/store/selectors/messageSelectors';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import {
  markThreadOpened,
  replyNeedsHelp,
  replySafe,
} from '../../src/store/thunks/messageThunks';
import { flushWriteQueue } from '../../src/store/thunks/writeQueueThunks';
import { formatIsoTime } from '../../src/utils/time';
import { acceptAlert } from '../support/alerts';
import { failRequest, hangRequest } from '../support/FakeApi';
import { emitFrame, startMessagingPhone } from '../support/messages';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = await startMessagingPhone());
  phone.api.handleRoute('POST /alerts', acceptAlert);
});

function getThread() {
  return selectThread(phone.state, 'protest');
}

it.each([
  ['info', false],
  ['warning', true],
  ['critical', true],
])(
  'gives an opened message of severity %s isUnread %s',
  async (severity, isUnread) => {
    await server.pushMessage({ severity });

    await phone.dispatchAction(markThreadOpened('protest'));

    expect(getThread().isUnread).toBe(isUnread);
  },
);

it('keeps an answered warning pinned, but not unread', async () => {
  await server.pushMessage();

  await phone.dispatchAction(replySafe('protest'));

  expect(getThread()).toMatchObject({
    isUnread: false,
    pinnedWarning: { id: 'm1' },
  });
});

it('does not let a delayed reply answer a later warning', async () => {
  await server.pushMessage();
  phone.api.handleRoute('POST /messages', failRequest);
  await phone.dispatchAction(replySafe('protest'));
  await server.pushMessage({ id: 'later', kind: 'text' });

  phone.api.handleRoute('POST /messages', server.acceptMessage);
  await phone.dispatchAction(flushWriteQueue());

  expect(getThread().unansweredWarning.id).toBe('later');
});

it('lets a delayed reply answer the reminder of its warning', async () => {
  await server.pushMessage();
  phone.api.handleRoute('POST /messages', failRequest);
  await phone.dispatchAction(replySafe('protest'));

  await server.pushMessage({ id: 'reminder', kind: 'reminder' });

  expect(getThread().unansweredWarning).toBeUndefined();
});

it('unpins a warning on its all-clear', async () => {
  await server.pushMessage();

  await server.pushMessage({ kind: 'all_clear', severity: 'info' });

  expect(getThread().pinnedWarning).toBeUndefined();
});

it('unpins a warning when it expires', async () => {
  await server.pushMessage({ expiresAt: formatIsoTime(Date.now() + 10_000) });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getThread()).toMatchObject({
    pinnedWarning: undefined,
    endReason: 'expired',
  });
});

it('pins a critical message that follows an expired warning', async () => {
  await server.pushMessage({ expiresAt: formatIsoTime(Date.now() - 1) });

  await server.pushMessage({ id: 'later', kind: 'text' });

  expect(getThread().pinnedWarning.id).toBe('later');
});

it('shows a reply once when the socket confirms it before the response', async () => {
  phone.api.handleRoute('POST /messages', hangRequest);
  await phone.dispatchAction(replySafe('protest'));

  const [request] = phone.api.listRequests('POST /messages');
  await emitFrame(phone, 'message:new', server.acceptMessage(request).data);

  expect(getThread().messages).toEqual(server.messages);
});

it('raises one alert for a repeated "I need help"', async () => {
  await phone.dispatchAction(replyNeedsHelp('protest'));
  await phone.dispatchAction(replyNeedsHelp('protest'));

  expect(phone.api.listRequests('POST /alerts')).toHaveLength(1);
});

it('leaves an open alert unchanged on "I\'m safe" to a warning', async () => {
  await phone.dispatchAction(raiseAlert());
  const expectedAlerts = selectOwnAlerts(phone.state);

  await phone.dispatchAction(replySafe('protest'));

  expect(selectOwnAlerts(phone.state)).toEqual(expectedAlerts);
});

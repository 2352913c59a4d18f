import { accountErased } from '../../src/store/slices/sessionSlice';
import { fetchMissedEvents } from '../../src/store/thunks/messageSyncThunks';
import { failRequest } from '../support/FakeApi';
import { listMessageIds, startMessagingPhone } from '../support/messages';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = await startMessagingPhone());
});

async function syncMessages(count, overrides = {}) {
  Array.from({ length: count }, () => server.storeMessage(overrides));
  await phone.dispatchAction(fetchMissedEvents());
}

function listStorageKeys() {
  return [...phone.storage.entries.keys()].filter(key =>
    key.startsWith('messages/'),
  );
}

async function restartOffline() {
  phone.api.handleRoute('GET /messages', failRequest);
  await phone.restartApp();
}

it('shows two missed messages and a live one once, in order', async () => {
  server.storeMessage({ id: 'A' });
  server.storeMessage({ id: 'B' });

  await server.pushMessage({ id: 'C' });

  expect(listMessageIds(phone)).toEqual(['A', 'B', 'C']);
});

describe('stored messages', () => {
  it('are readable offline, even 600 of the maximum length', async () => {
    await syncMessages(600, { body: '\u0001'.repeat(4000) });

    await restartOffline();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listMessageIds(phone)).toHaveLength(600);
  });

  it('load only their newest part at start', async () => {
    await syncMessages(5_000);

    await restartOffline();

    expect(listMessageIds(phone).at(-1)).toBe('m5000');
    expect(listMessageIds(phone).length).toBeLessThanOrEqual(100);
  });

  it('are not fetched again after a restart', async () => {
    await syncMessages(60);

    await phone.restartApp();

    expect(phone.api.listRequests('GET /messages').at(-1).params.since).toBe(
      60,
    );
  });

  it('are fetched again when an earlier entry is corrupt', async () => {
    await syncMessages(60);
    phone.storage.entries.set(
      listStorageKeys().find(key => key.endsWith('/0')),
      '{',
    );

    await phone.restartApp();

    expect(listMessageIds(phone)).toHaveLength(60);
  });

  it('are fetched again when their write failed', async () => {
    phone.storage.isWriteFailing = true;
    await syncMessages(3);

    await phone.restartApp();

    expect(listMessageIds(phone)).toHaveLength(3);
  });

  it('are removed at sign-out', async () => {
    await syncMessages(3);

    await phone.dispatchAction(accountErased());

    expect(listStorageKeys()).toEqual([]);
  });
});

describe('a receipt', () => {
  function listReceipts() {
    return phone.api
      .listRequests('POST /messages/received')
      .map(({ body }) => body);
  }

  it('is sent once for a live message', async () => {
    await server.pushMessage();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listReceipts()).toEqual([{ sequence: 1 }]);
  });

  it('is withheld in the background while notifications are blocked', async () => {
    phone.device.setPermission('notifications', 'blocked');
    phone.device.updateState({ isForeground: false });
    await server.pushMessage();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listReceipts()).toEqual([]);
  });
});

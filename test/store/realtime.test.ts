import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { receivePosition } from '../../src/store/thunks/positionThunks';
import { acceptAlert } from '../support/alerts';
import {
  acceptSocket,
  emitFrame,
  listMessageIds,
  startMessagingPhone,
} from '../support/messages';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = await startMessagingPhone());
});

function closeSocket(code = 1006) {
  phone.api.sockets.at(-1).close(code);
}

async function measureReconnectionDelayMs() {
  const startTime = Date.now();
  const socketCount = phone.api.sockets.length;
  closeSocket();
  while (phone.api.sockets.length === socketCount) {
    await jest.advanceTimersByTimeAsync(500);
  }
  return Date.now() - startTime;
}

it('increases the delay between failed reconnections', async () => {
  const firstDelayMs = await measureReconnectionDelayMs();
  const secondDelayMs = await measureReconnectionDelayMs();

  expect(firstDelayMs).toBeLessThanOrEqual(3_000);
  expect(secondDelayMs).toBeGreaterThan(firstDelayMs);
});

it('catches up after a reconnection', async () => {
  await measureReconnectionDelayMs();
  server.storeMessage();

  await acceptSocket(phone);

  expect(listMessageIds(phone)).toEqual(['m1']);
});

it('replaces a socket that does not answer a ping', async () => {
  await jest.advanceTimersByTimeAsync(36_000);

  expect(phone.api.sockets.map(socket => socket.readyState)).toEqual([3, 0]);
});

it('keeps a socket that answers a ping', async () => {
  await jest.advanceTimersByTimeAsync(26_000);
  await emitFrame(phone, 'pong');
  await jest.advanceTimersByTimeAsync(20_000);

  expect(phone.api.sockets).toHaveLength(1);
});

it.each([
  [4401, 'unauthorized'],
  [4403, 'client_inactive'],
  [4503, undefined],
])('maps close code %d to session end reason %s', (code, expectedReason) => {
  closeSocket(code);

  expect(phone.state.session.lastEnd?.reason).toBe(expectedReason);
});

it('polls while the socket is unavailable', async () => {
  closeSocket();
  server.storeMessage();

  await jest.advanceTimersByTimeAsync(20_000);

  expect(listMessageIds(phone)).toEqual(['m1']);
});

it('polls every 5 seconds during an alert', async () => {
  phone.api.handleRoute('POST /alerts', acceptAlert);
  closeSocket();
  await phone.dispatchAction(raiseAlert());
  server.storeMessage();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(listMessageIds(phone)).toEqual(['m1']);
});

it('catches up on a location event in the background', async () => {
  phone.device.updateState({ isForeground: false });
  server.storeMessage();

  await phone.dispatchAction(
    receivePosition({
      lat: -1.3,
      lng: 36.8,
      accuracyM: 9,
      recordedAt: Date.now(),
    }),
  );

  expect(listMessageIds(phone)).toEqual(['m1']);
});

/* eslint-disable @react-native/no-deep-imports -- React Native exports these classes only as globals. */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import NativeEvent from 'react-native/src/private/webapis/dom/events/Event';
import NativeEventTarget from 'react-native/src/private/webapis/dom/events/EventTarget';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native/Libraries/Blob/BlobManager', () => ({
  isAvailable: true,
  addWebSocketHandler: jest.fn(),
  removeWebSocketHandler: jest.fn(),
}));

beforeAll(() => {
  delete globalThis.MessageEvent;
  globalThis.Event = NativeEvent;
  globalThis.EventTarget = NativeEventTarget;
  require('../../../src/services/native/polyfills');
});

function emitSocketEvent(name, fields = {}) {
  const id = NativeModules.WebSocketModule.connect.mock.lastCall.at(-1);
  DeviceEventEmitter.emit(name, { id, ...fields });
}

async function openSocket() {
  const ReconnectingWebSocket = require('partysocket/ws').default;
  const socket = new ReconnectingWebSocket('wss://api.invalid', undefined, {
    WebSocket: NativeWebSocket,
  });
  await jest.advanceTimersByTimeAsync(0);
  emitSocketEvent('websocketOpen');
  return socket;
}

test.each([
  ['message', 'websocketMessage', { type: 'text', data: '{}' }, { data: '{}' }],
  ['close', 'websocketClosed', { code: 4401, reason: '' }, { code: 4401 }],
  ['error', 'websocketFailed', { message: 'Reset' }, { type: 'error' }],
])(
  "partysocket dispatches a %s event with React Native's classes",
  async (type, nativeName, nativeFields, expectedFields) => {
    const listener = jest.fn();
    (await openSocket()).addEventListener(type, listener);

    emitSocketEvent(nativeName, nativeFields);

    expect(listener.mock.lastCall[0]).toMatchObject(expectedFields);
  },
);

import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from '../../../src/services/native/nativeNetwork';

jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

beforeAll(() => {
  globalThis.WebSocket = jest.fn();
});

test('probes the API for reachability', () => {
  createNativeNetwork('https://api.example');

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.example/health',
  );
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online: %p', (state, isOnline) => {
  const listener = jest.fn();
  createNativeNetwork('https://api.example').onConnectivityChange(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

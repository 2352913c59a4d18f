import { AppState, Platform } from 'react-native';
import { createNativeStorage } from '../../../src/services/native/nativeStorage';

const mockGetItem = jest.fn();

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({ getItem: mockGetItem }),
}));

beforeEach(() => {
  mockGetItem
    .mockReset()
    .mockRejectedValueOnce(new Error('Unreadable.'))
    .mockResolvedValue('stored');
});

test('repeats a failed read while iOS runs the app in the background', async () => {
  Platform.OS = 'ios';
  AppState.currentState = 'background';

  const item = createNativeStorage().getItem('session');
  await jest.runAllTimersAsync();

  await expect(item).resolves.toBe('stored');
});

test.each([
  ['ios', 'active'],
  ['android', 'background'],
])('reports a failed read on %s in state %s', async (platform, state) => {
  Platform.OS = platform;
  AppState.currentState = state;

  await expect(createNativeStorage().getItem('session')).rejects.toThrow(
    'Unreadable.',
  );
});

import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { nativeTokenStorage } from '../../../src/services/native/nativeTokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('reads the keychain result %p as %p', async (result, expectedToken) => {
  getGenericPassword.mockResolvedValue(result);

  await expect(nativeTokenStorage.readToken()).resolves.toBe(expectedToken);
});

test('does not report a locked keychain as a missing token', async () => {
  getGenericPassword.mockRejectedValue(new Error('Locked.'));

  await expect(nativeTokenStorage.readToken()).rejects.toThrow('Locked.');
});

test('writes a token that stays readable while the phone is locked', async () => {
  await nativeTokenStorage.writeToken('token');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'afterFirstUnlock',
  );
});

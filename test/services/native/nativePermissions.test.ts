import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { nativePermissions } from '../../../src/services/native/nativePermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const { ANDROID, IOS } = PERMISSIONS;

test.each([
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'requestable'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
])('fine %s and coarse %s is %s', async (fine, coarse, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce({ fine, coarse });

  await expect(nativePermissions.checkPermission('location')).resolves.toBe(
    expectedStatus,
  );
});

test.each([
  [
    'android',
    28,
    [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  ],
  ['android', 29, [ANDROID.ACCESS_BACKGROUND_LOCATION]],
  ['ios', '18.0', [IOS.LOCATION_ALWAYS]],
])(
  'background location on %s %s requests %j',
  async (platform, version, expectedPermissions) => {
    Platform.OS = platform;
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await nativePermissions.requestPermission('backgroundLocation');

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  },
);

test('a check on Android keeps the blocked status of a request', async () => {
  Platform.OS = 'android';
  requestMultiple.mockResolvedValueOnce({ camera: 'blocked' });
  await nativePermissions.requestPermission('camera');

  checkMultiple.mockResolvedValueOnce({ camera: 'denied' });

  expect(await nativePermissions.checkPermission('camera')).toBe('blocked');
});

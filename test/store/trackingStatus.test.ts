import { setTrackingOptIn } from '../../src/store/thunks/trackingThunks';
import { MINUTE_MS } from '../../src/utils/time';
import {
  getTrackingStatus,
  startConnectedPhone,
  startTrackingPhone,
  updateDevice,
} from '../support/tracking';

test.each([
  ['sharing', {}],
  ['waiting', { isAirplaneMode: true }],
  ['waiting', { isAirplaneMode: true, position: null }],
  ['locating', { position: null }],
  ['approximate', { isLocationPrecise: false }],
  ['servicesOff', { isLocationEnabled: false }],
  ['noPermission', { permissions: { location: 'blocked' } }],
  ['foregroundOnly', { permissions: { backgroundLocation: 'blocked' } }],
])('is %s with %j', async (expectedStatus, deviceState) => {
  expect(getTrackingStatus(await startTrackingPhone(deviceState))).toBe(
    expectedStatus,
  );
});

test('is locating once the last shared position is overdue', async () => {
  const phone = await startTrackingPhone();

  await updateDevice(phone, { position: null });
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

  expect(getTrackingStatus(phone)).toBe('locating');
});

test('is foregroundOnly when the tracker fails to start', async () => {
  const phone = await startConnectedPhone();
  jest
    .spyOn(phone.runtime.services.location, 'startTracking')
    .mockRejectedValue(new Error('Invalid licence.'));

  await phone.dispatchAction(setTrackingOptIn(true));

  expect(getTrackingStatus(phone)).toBe('foregroundOnly');
});

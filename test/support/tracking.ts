import { selectTrackingStatus } from '../../src/store/selectors/trackingSelectors';
import { setTrackingOptIn } from '../../src/store/thunks/trackingThunks';
import { METERS_PER_DEGREE } from '../../src/utils/bounds';
import { acceptAlert, RAISE_ROUTE } from './alerts';
import { buildSession, startSignedInPhone } from './TestPhone';

export const POINTS_ROUTE = 'POST /locations';
export const CHANGES_ROUTE = 'POST /locations/tracking-changes';

export function acceptPoints({ body }) {
  return { data: { acceptedCount: body.points.length, rejections: [] } };
}

/** A signed-in phone whose API accepts alerts, switch changes and points. */
export async function startConnectedPhone(
  deviceState = {},
  session = buildSession(),
) {
  const phone = await startSignedInPhone(deviceState, session);
  phone.api.handleRoute(RAISE_ROUTE, acceptAlert);
  phone.api.handleRoute(CHANGES_ROUTE, () => ({ status: 204 }));
  phone.api.handleRoute(POINTS_ROUTE, acceptPoints);
  return phone;
}

export async function startTrackingPhone(deviceState = {}) {
  const phone = await startConnectedPhone(deviceState);
  await phone.dispatchAction(setTrackingOptIn(true));
  return phone;
}

export function listSentPoints(phone) {
  return phone.api
    .listRequests(POINTS_ROUTE)
    .flatMap(({ body }) => body.points);
}

export async function updateDevice(phone, changes) {
  phone.device.updateState(changes);
  await jest.advanceTimersByTimeAsync(0);
}

export function moveDeviceNorth(phone, meters) {
  const { lat, lng } = phone.device.state.position;
  return updateDevice(phone, {
    position: { lat: lat + meters / METERS_PER_DEGREE, lng },
  });
}

export function getTrackingStatus(phone) {
  return selectTrackingStatus(phone.state, Date.now());
}

import { setTrackingOptIn } from '../../src/store/thunks/trackingThunks';
import { acceptAlert } from './alerts';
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
  phone.api.handleRoute('POST /alerts', acceptAlert);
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

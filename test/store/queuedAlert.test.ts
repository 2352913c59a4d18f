import { selectAlertById } from '../../src/store/selectors/alertSelectors';
import { cancelAlert, raiseAlert } from '../../src/store/thunks/alertThunks';
import { MINUTE_MS } from '../../src/utils/time';
import { RAISE_ROUTE } from '../support/alerts';
import { hangRequest } from '../support/FakeApi';
import { startConnectedPhone, updateDevice } from '../support/tracking';

const LATER_POSITION = { lat: 3.1191, lng: 35.5973 };

let phone;
let id;

beforeEach(async () => {
  phone = await startConnectedPhone({ isAirplaneMode: true });
  id = await phone.dispatchAction(raiseAlert());
});

async function moveAndReconnect() {
  await updateDevice(phone, { position: LATER_POSITION });
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  await updateDevice(phone, { isAirplaneMode: false });
}

it('arrives with the newest position', async () => {
  await moveAndReconnect();

  expect(phone.api.listRequests(RAISE_ROUTE)[0].body).toMatchObject(
    LATER_POSITION,
  );
});

it('shares no position from after its cancellation', async () => {
  await phone.dispatchAction(cancelAlert(id));

  await moveAndReconnect();

  expect(JSON.stringify(phone.api.requests)).not.toContain(
    String(LATER_POSITION.lng),
  );
});

it('does not pass its failed attempts on to the next request', async () => {
  await updateDevice(phone, { isAirplaneMode: false });
  phone.api.handleRoute(`POST /alerts/${id}/cancel`, hangRequest);

  await phone.dispatchAction(cancelAlert(id));

  expect(selectAlertById(phone.state, id)).toMatchObject({
    attemptCount: 1,
    hasFailedAttempt: false,
  });
});

describe('while its requests hang', () => {
  beforeEach(() => {
    phone.api.handleRoute(RAISE_ROUTE, hangRequest);
    return updateDevice(phone, { isAirplaneMode: false });
  });

  it('delays the rest of the sync by at most 2 s', async () => {
    await jest.advanceTimersByTimeAsync(2_000);

    expect(phone.api.listRequests('GET /check-in-timers')).toHaveLength(1);
  });

  it('is retried within 10 s although a second alert is raised', async () => {
    await jest.advanceTimersByTimeAsync(9_000);

    await phone.dispatchAction(raiseAlert());
    await jest.advanceTimersByTimeAsync(1_000);

    const requests = phone.api.listRequests(RAISE_ROUTE);
    expect(requests.filter(({ body }) => body.id === id)).toHaveLength(2);
  });
});

import {
  selectCurrentStay,
  selectStays,
} from '../../src/store/selectors/staySelectors';
import { sessionEnded } from '../../src/store/slices/sessionSlice';
import {
  deleteStay,
  discardStayWrites,
  refreshStays,
  saveStay,
} from '../../src/store/thunks/stayThunks';
import { enqueueWrite } from '../../src/store/thunks/writeQueueThunks';
import {
  createErrorResponse,
  delayResponse,
  failRequest,
} from '../support/FakeApi';
import {
  acceptStayWrites,
  buildStay,
  buildStayWrite,
  loadStays,
} from '../support/stays';
import { buildSession, startSignedInPhone } from '../support/TestPhone';

const RETRY_INTERVAL_MS = 15_000;

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
});

function saveCity(city, id = 'stay-1') {
  return phone.dispatchAction(saveStay(id, buildStayWrite({ city })));
}

function rejectRoute(route) {
  phone.api.handleRoute(route, () =>
    createErrorResponse(422, 'validation_error'),
  );
}

function listCityStatuses() {
  return selectStays(phone.state).map(stay => [stay.city, stay.syncStatus]);
}

describe('a queued stay write', () => {
  it('is still pending after a restart', async () => {
    await saveCity('Kisumu');
    await jest.advanceTimersByTimeAsync(100);

    await phone.restartApp();

    expect(listCityStatuses()).toEqual([['Kisumu', 'pending']]);
  });

  it('sends only the latest of several edits', async () => {
    await saveCity('Kisumu');
    await saveCity('Mombasa');
    phone.api.requests.length = 0;
    acceptStayWrites(phone);

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(phone.api.listRequests('PUT /stays/stay-1')).toMatchObject([
      { body: { city: 'Mombasa' } },
    ]);
    expect(listCityStatuses()).toEqual([['Mombasa', 'synced']]);
  });

  it('hides a deleted stay that the server still lists', async () => {
    await phone.dispatchAction(deleteStay('stay-1'));

    await loadStays(phone, [buildStay()]);

    expect(listCityStatuses()).toEqual([]);
  });

  it('is not shown to another user of the phone', async () => {
    await saveCity('Kisumu');
    await phone.dispatchAction(sessionEnded('unauthorized'));

    await phone.signIn(buildSession({ user: { id: 'jonas' } }));

    expect(listCityStatuses()).toEqual([]);
  });
});

describe('a rejected stay write', () => {
  beforeEach(async () => {
    await loadStays(phone, [buildStay()]);
    rejectRoute('PUT /stays/stay-1');
    await saveCity('Kisumu');
  });

  it('does not block the write of another stay', async () => {
    acceptStayWrites(phone, 'stay-2');

    await saveCity('Mombasa', 'stay-2');

    expect(listCityStatuses()).toEqual([
      ['Kisumu', 'saveRejected'],
      ['Mombasa', 'synced'],
    ]);
  });

  it('is superseded by the next save', async () => {
    acceptStayWrites(phone);

    await saveCity('Mombasa');

    expect(listCityStatuses()).toEqual([['Mombasa', 'synced']]);
  });

  it('restores the confirmed stay when it is discarded', async () => {
    await phone.dispatchAction(discardStayWrites('stay-1'));

    expect(listCityStatuses()).toEqual([['Nairobi', 'synced']]);
  });

  it('shows the stay again if it is a deletion', async () => {
    rejectRoute('DELETE /stays/stay-1');

    await phone.dispatchAction(deleteStay('stay-1'));

    expect(listCityStatuses()).toEqual([['Nairobi', 'deleteRejected']]);
  });
});

describe('a refresh', () => {
  async function startDelayedRefresh(items) {
    phone.api.handleRoute('GET /stays', () =>
      delayResponse({ data: { items } }, 1_000),
    );
    phone.runtime.store.dispatch(refreshStays());
    await jest.advanceTimersByTimeAsync(0);
    phone.api.handleRoute('GET /stays', failRequest);
    acceptStayWrites(phone);
  }

  it('does not undo a save that was delivered during it', async () => {
    await startDelayedRefresh([buildStay()]);
    await saveCity('Kisumu');

    await jest.advanceTimersByTimeAsync(1_000);

    expect(listCityStatuses()).toEqual([['Kisumu', 'synced']]);
  });

  it('does not undo a deletion that was delivered during it', async () => {
    await startDelayedRefresh([buildStay()]);
    await phone.dispatchAction(deleteStay('stay-1'));

    await jest.advanceTimersByTimeAsync(1_000);

    expect(listCityStatuses()).toEqual([]);
  });

  it('keeps the cached stays when it fails', async () => {
    await loadStays(phone, [buildStay()]);
    phone.api.handleRoute('GET /stays', failRequest);

    await phone.dispatchAction(refreshStays());

    expect(listCityStatuses()).toEqual([['Nairobi', 'synced']]);
  });
});

describe('selectCurrentStay', () => {
  it.each([
    ['2027-01-10T23:59', undefined],
    ['2027-01-11T00:00', 'Nairobi'],
    ['2027-01-19T23:59', 'Nairobi'],
    ['2027-01-20T00:00', undefined],
  ])('at local time %s gives %s', async (localTime, expectedCity) => {
    await loadStays(phone, [buildStay()]);

    expect(selectCurrentStay(phone.state, Date.parse(localTime))?.city).toBe(
      expectedCity,
    );
  });

  it('prefers the latest start among overlapping stays', async () => {
    await loadStays(phone, [
      buildStay(),
      buildStay({ id: 'stay-2', startDate: '2027-01-12' }),
    ]);

    expect(selectCurrentStay(phone.state, Date.now()).id).toBe('stay-2');
  });

  it('keeps its reference when an unrelated write is queued', async () => {
    await loadStays(phone, [buildStay()]);
    const stay = selectCurrentStay(phone.state, Date.now());

    await phone.dispatchAction(
      enqueueWrite('updateAccount', { userUpdate: { name: 'Maya' } }),
    );

    expect(selectCurrentStay(phone.state, Date.now())).toBe(stay);
  });
});

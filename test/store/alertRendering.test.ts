import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { RAISE_ROUTE } from '../support/alerts';
import { hangRequest } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';

it('notifies subscribers of a new alert after its request has left', async () => {
  const phone = await startSignedInPhone();
  phone.api.handleRoute(RAISE_ROUTE, hangRequest);
  const requestCounts = [];
  phone.runtime.store.subscribe(() =>
    requestCounts.push(phone.api.listRequests(RAISE_ROUTE).length),
  );

  await phone.dispatchAction(raiseAlert());

  expect(requestCounts[0]).toBe(1);
});

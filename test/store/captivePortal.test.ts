import { selectOwnWrites } from '../../src/store/selectors/writeQueueSelectors';
import { selectUserId } from '../../src/store/slices/sessionSlice';
import { sendMessage } from '../../src/store/thunks/messageThunks';
import { refreshSession } from '../../src/store/thunks/sessionThunks';
import { setTrackingOptIn } from '../../src/store/thunks/trackingThunks';
import { unregisterAccount } from '../../src/store/thunks/unregistrationThunks';
import { createPortalResponse } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';
import { CHANGES_ROUTE } from '../support/tracking';

describe.each([
  [200, { captive: true }],
  [204, ''],
  [401, { code: 'unauthorized', message: 'Sign in to the hotel network.' }],
])('a captive portal that answers %i %j', (status, data) => {
  let phone;

  beforeEach(async () => {
    phone = await startSignedInPhone();
    for (const route of [
      'POST /messages',
      'POST /auth/refresh',
      'GET /me',
      'DELETE /me',
      CHANGES_ROUTE,
    ]) {
      phone.api.handleRoute(route, () => createPortalResponse(status, data));
    }
  });

  it('leaves a message queued', async () => {
    await phone.dispatchAction(sendMessage('maya', 'We are at the hotel.'));

    expect(selectOwnWrites(phone.state)).toMatchObject([{ rejection: null }]);
  });

  it('leaves a switch-off of tracking queued', async () => {
    await phone.dispatchAction(setTrackingOptIn(false));

    expect(phone.state.tracking.pendingChanges).toHaveLength(1);
  });

  it('does not confirm an unregistration', async () => {
    expect(await phone.dispatchAction(unregisterAccount())).toBe('unreachable');
  });

  it('does not end the session', async () => {
    await phone.dispatchAction(refreshSession());

    expect(selectUserId(phone.state)).toBe('maya');
  });
});

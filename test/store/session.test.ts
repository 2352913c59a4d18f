import { selectProfile } from '../../src/store/selectors/profileSelectors';
import { selectUserId } from '../../src/store/slices/sessionSlice';
import { saveProfile } from '../../src/store/thunks/profileThunks';
import { refreshSession } from '../../src/store/thunks/sessionThunks';
import { getProfileValues } from '../../src/utils/profile';
import { createErrorResponse, delayResponse } from '../support/FakeApi';
import {
  buildSession,
  startSignedInPhone,
  TestPhone,
} from '../support/TestPhone';

const { user, client } = buildSession();
const EDITED_PROFILE = { ...getProfileValues(user), name: 'Maya Berg' };

function acceptUpdate({ body }) {
  return { data: { ...user, ...body, client } };
}

test('a sync renews the token in the keychain', async () => {
  const phone = await startSignedInPhone();
  phone.api.handleRoute('POST /auth/refresh', () => ({
    data: { user, client, token: 'renewed' },
  }));

  await phone.restartApp();

  expect(await phone.keychain.getItem('token')).toBe('renewed');
});

test.each([
  [401, 'unauthorized'],
  [403, 'client_inactive'],
])('%i %s deletes the token', async (status, code) => {
  const phone = await startSignedInPhone();
  phone.api.handleRoute('POST /auth/refresh', () =>
    createErrorResponse(status, code),
  );

  await phone.dispatchAction(refreshSession());

  expect(await phone.keychain.getItem('token')).toBeNull();
});

test('a locked keychain is not a sign-out', async () => {
  const phone = await startSignedInPhone();
  phone.api.handleRoute('POST /auth/refresh', () =>
    createErrorResponse(401, 'unauthorized'),
  );
  phone.device.updateState({ isKeychainLocked: true });

  await phone.restartApp();

  expect(selectUserId(phone.state)).toBe('maya');
});

test('a token from an earlier install is discarded', async () => {
  const phone = new TestPhone();
  await phone.keychain.setItem('token', 'from-earlier-install');

  await phone.startApp();

  expect(await phone.keychain.getItem('token')).toBeNull();
});

test('an offline profile edit is shown after a restart', async () => {
  const phone = await startSignedInPhone({ isAirplaneMode: true });

  await phone.dispatchAction(saveProfile(EDITED_PROFILE));
  await jest.advanceTimersByTimeAsync(100);
  await phone.restartApp();

  expect(selectProfile(phone.state).name).toBe('Maya Berg');
});

test('a new save replaces a rejected one', async () => {
  const phone = await startSignedInPhone();
  phone.api.handleRoute('PATCH /me', () =>
    createErrorResponse(422, 'validation_error'),
  );
  await phone.dispatchAction(
    saveProfile({ ...EDITED_PROFILE, name: 'Rejected' }),
  );
  phone.api.handleRoute('PATCH /me', acceptUpdate);

  await phone.dispatchAction(saveProfile(EDITED_PROFILE));

  expect(selectProfile(phone.state).name).toBe('Maya Berg');
});

test('a slow refresh does not undo a delivered edit', async () => {
  const phone = await startSignedInPhone();
  phone.api.handleRoute('PATCH /me', acceptUpdate);
  phone.api.handleRoute('POST /auth/refresh', () =>
    delayResponse({ data: buildSession() }, 5000),
  );
  phone.runtime.store.dispatch(refreshSession());

  await phone.dispatchAction(saveProfile(EDITED_PROFILE));
  await jest.advanceTimersByTimeAsync(5000);

  expect(selectProfile(phone.state).name).toBe('Maya Berg');
});

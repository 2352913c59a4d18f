import { selectOwnWrites } from '../../src/store/selectors/writeQueueSelectors';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { refreshPosition } from '../../src/store/thunks/positionThunks';
import { enqueueWrite } from '../../src/store/thunks/writeQueueThunks';
import { createErrorResponse, hangRequest } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
});

function enqueueName(name) {
  return phone.dispatchAction(
    enqueueWrite('updateAccount', { userUpdate: { name } }),
  );
}

it('sends writes in order after a restart', async () => {
  await enqueueName('First');
  await enqueueName('Second');
  await jest.advanceTimersByTimeAsync(100);
  const names = [];
  phone.api.handleRoute('PATCH /me', ({ body }) => {
    names.push(body.name);
    return { data: body };
  });

  await phone.restartApp();

  expect(names).toEqual(['First', 'Second']);
});

it('keeps a rejected write without blocking the next one', async () => {
  await enqueueName('Invalid');
  await enqueueName('Valid');
  phone.api.handleRoute('PATCH /me', ({ body }) =>
    body.name === 'Invalid'
      ? createErrorResponse(422, 'validation_error')
      : { data: body },
  );

  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectOwnWrites(phone.state)).toMatchObject([
    { rejection: { status: 422 } },
  ]);
});

it('does not make an alert wait behind a hanging write', async () => {
  phone.api.handleRoute('PATCH /me', hangRequest);
  await enqueueName('Slow');

  await phone.dispatchAction(raiseAlert());

  expect(phone.api.listRequests('POST /alerts')).toHaveLength(1);
});

it('retries a write at a location event in the background', async () => {
  await enqueueName('Offline');
  phone.device.updateState({ isForeground: false });

  await phone.dispatchAction(refreshPosition());

  expect(phone.api.listRequests('PATCH /me')).toHaveLength(2);
});

it.each([
  ['rejects a write', 500, 'internal_error', { status: 500 }],
  ['keeps a write pending', 503, 'service_unavailable', null],
])('%s after status %i', async (_outcome, status, code, expectedRejection) => {
  phone.api.handleRoute('PATCH /me', () => createErrorResponse(status, code));

  await enqueueName('Maya');

  expect(selectOwnWrites(phone.state)).toMatchObject([
    { rejection: expectedRejection },
  ]);
});

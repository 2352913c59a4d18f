import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectTrackingReason } from '../../src/store/selectors/trackingSelectors';
import { routeRequested } from '../../src/store/slices/navigationSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { createPortalResponse, hangRequest } from '../support/FakeApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildSession, startSignedInPhone } from '../support/TestPhone';
import { pressButton } from '../support/userActions';

let phone;

function acceptTestAlert({ body }) {
  return { data: { id: body.id } };
}

async function runSelfTest(deviceState = {}, handler = acceptTestAlert) {
  phone = await startSignedInPhone(
    deviceState,
    buildSession({ client: { featureFlags: ['alert_self_test'] } }),
  );
  phone.api.handleRoute('POST /test-alerts', handler);
  await phone.dispatchAction(routeRequested({ name: 'SelfTest' }));
  await renderApp(phone);
  fireEvent(screen.getByRole('button', { name: 'Test' }), 'pressIn');
  await advanceTime(2_000);
}

it('sends no coordinates', async () => {
  await runSelfTest();

  const [{ body }] = phone.api.listRequests('POST /test-alerts');
  expect(Object.keys(body)).toEqual(['id', 'createdAt']);
});

it('starts no tracking', async () => {
  await runSelfTest();

  expect(selectTrackingReason(phone.state)).toBeNull();
});

it.each([
  ['a captive portal', () => createPortalResponse()],
  ['a response without the alert id', () => ({ data: { login: true } })],
])('fails the connection check for %s', async (_name, handler) => {
  await runSelfTest({}, handler);

  expect(screen.getByText('Havenline not reached')).toBeVisible();
});

it('reports a position request that never answers', async () => {
  await runSelfTest({ position: null });

  await advanceTime(15_000);

  expect(screen.getByText('Position not found')).toBeVisible();
});

it.each([
  ['isLocationEnabled', 'Location services are off'],
  ['isLocationPrecise', 'Approximate position only'],
])(
  'fails the position check when %s is false',
  async (setting, expectedText) => {
    await runSelfTest({ [setting]: false });

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('names a country that is not downloaded', async () => {
  await runSelfTest();

  expect(screen.getByText(/Missing: Kenya/)).toBeVisible();
});

it.each([
  ['location', 'Allow location', 'Position found'],
  ['notifications', 'Allow notifications', 'Notification shown'],
])(
  'repeats the check once %s is allowed',
  async (permission, name, expectedText) => {
    await runSelfTest({ permissions: { [permission]: 'requestable' } });

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('a real alert during a hanging test', () => {
  beforeEach(async () => {
    await runSelfTest({}, hangRequest);
    await act(() => phone.dispatchAction(raiseAlert()));
  });

  it('is sent at once', () => {
    expect(phone.api.listRequests('POST /alerts')).toHaveLength(1);
  });

  it('replaces the checklist', () => {
    expect(screen.getByText('A real alert is open')).toBeVisible();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  accountReceived,
  sessionEnded,
} from '../../src/store/slices/sessionSlice';
import { setTrackingOptIn } from '../../src/store/thunks/trackingThunks';
import {
  handleTimerRoutes,
  startPhoneWithTimerFeature,
} from '../support/checkInTimers';
import { createErrorResponse, failRequest } from '../support/FakeApi';
import { renderApp } from '../support/renderApp';
import { buildSession } from '../support/TestPhone';
import { pressButton, updateDevice } from '../support/userActions';

let phone;
let server;

beforeEach(async () => {
  jest.setSystemTime(Date.parse('2027-01-12T16:37:20Z'));
  phone = await startPhoneWithTimerFeature();
  server = handleTimerRoutes(phone.api);
  await renderApp(phone);
});

function disableFeatures() {
  return act(() => phone.dispatchAction(accountReceived(buildSession())));
}

it('offers no timer without the feature flag', async () => {
  await disableFeatures();

  expect(screen.queryByText('Check-in timer')).toBeNull();
});

it('steps the deadline in quarter hours', async () => {
  await pressButton(/Check-in timer/);

  await pressButton('Later');
  await pressButton('Later');
  await pressButton('Start timer');

  expect(server.timer.dueAt).toBe('2027-01-12T18:00:00.000Z');
});

it('does not end a new timer on a double tap', async () => {
  await pressButton(/Check-in timer/);

  await pressButton('Start timer');
  await pressButton('Check in');

  expect(server.timer.checkedInAt).toBeNull();
});

it('keeps the note when the server refuses the timer', async () => {
  phone.api.handleRoute('POST /check-in-timers', () =>
    createErrorResponse(403, 'feature_disabled'),
  );
  await pressButton(/Check-in timer/);
  fireEvent.changeText(screen.getByLabelText('Note for your officers'), 'Taxi');

  await pressButton('Start timer');

  expect(screen.getByText('The timer has not started')).toBeVisible();
  expect(screen.getByDisplayValue('Taxi')).toBeVisible();
});

it('says that a timer may be running when its response is lost', async () => {
  phone.api.handleRoute('POST /check-in-timers', failRequest);
  await pressButton(/Check-in timer/);

  await pressButton('Start timer');

  expect(
    screen.getByText(/If it did start, your officers are alerted at/),
  ).toBeVisible();
});

it('promises no position before one is shared', async () => {
  await updateDevice(phone, { position: null });
  await act(() => phone.dispatchAction(setTrackingOptIn(true)));

  await pressButton(/Check-in timer/);

  expect(screen.getByText('No position yet')).toBeVisible();
});

it('warns of a running timer when the session ends', async () => {
  await pressButton(/Check-in timer/);
  await pressButton('Start timer');

  await act(() => phone.dispatchAction(sessionEnded('unauthorized')));

  expect(screen.getByText(/You had a check-in timer for/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call hotline' })).toBeVisible();
});

it('accepts a check-in on Home after the flag is switched off', async () => {
  await pressButton(/Check-in timer/);
  await pressButton('Start timer');
  await pressButton('Back');
  await disableFeatures();

  await pressButton('Check in');

  expect(
    screen.getByText('Checked in. The timer has ended.'),
  ).toBeOnTheScreen();
});

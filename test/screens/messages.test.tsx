import { act, fireEvent, screen } from '@testing-library/react-native';
import { acceptAlert } from '../support/alerts';
import { createErrorResponse } from '../support/FakeApi';
import { startMessagingPhone } from '../support/messages';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

let phone;
let server;

beforeEach(async () => {
  ({ phone, server } = await startMessagingPhone());
  phone.api.handleRoute('POST /alerts', acceptAlert);
  await renderApp(phone);
});

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

async function receiveMessage(overrides = {}) {
  await act(() => server.pushMessage(overrides));
  await advanceTime(500);
}

function isPopUpVisible() {
  return queryButton('Open conversation') !== null;
}

describe('the critical pop-up', () => {
  it('closes an open sheet when "I need help" opens Emergency', async () => {
    fireEvent.press(screen.getByRole('switch'));
    await advanceTime();
    expect(screen.getByText('Share your location?')).toBeVisible();
    await receiveMessage();

    await pressButton('I need help');

    expect(
      screen.queryByText('Share your location?', {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  it('leaves the warning unread when it is dismissed', async () => {
    await receiveMessage();

    await pressButton('Close');

    expect(isPopUpVisible()).toBe(false);
    expect(screen.getByLabelText('Messages, 1 unread')).toBeOnTheScreen();
  });

  it('returns with the reminder', async () => {
    await receiveMessage();
    await pressButton('Close');

    await receiveMessage({ kind: 'reminder' });

    expect(isPopUpVisible()).toBe(true);
  });

  it('does not appear for a lower severity', async () => {
    await receiveMessage({ severity: 'warning' });

    expect(isPopUpVisible()).toBe(false);
  });

  it('waits until a hold is released', async () => {
    fireEvent(queryButton('Emergency'), 'pressIn');
    await receiveMessage();
    const wasVisibleDuringHold = isPopUpVisible();

    fireEvent(queryButton('Emergency'), 'pressOut');
    await advanceTime(500);

    expect([wasVisibleDuringHold, isPopUpVisible()]).toEqual([false, true]);
  });

  it('does not cover Emergency', async () => {
    fireEvent(queryButton('Emergency'), 'pressIn');
    await advanceTime(2_000);

    await receiveMessage();

    expect(isPopUpVisible()).toBe(false);
  });
});

describe('Thread', () => {
  beforeEach(async () => {
    await pressButton(/Write to your security team/);
    fireEvent.changeText(screen.getByLabelText('Write a message'), 'Room 4');
  });

  it('keeps a draft when it is closed and opened again', async () => {
    await pressButton('Back');
    await pressButton(/Write to your security team/);

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue(
      'Room 4',
    );
  });

  it('delivers a failed message on retry', async () => {
    phone.api.handleRoute('POST /messages', () =>
      createErrorResponse(404, 'not_found'),
    );
    await pressButton('Send');
    phone.api.handleRoute('POST /messages', server.acceptMessage);

    await pressButton('Try again');

    expect(screen.getByText(/^Delivered/)).toBeOnTheScreen();
  });
});

it('shows the three latest threads on Home', async () => {
  for (const title of ['Notice 1', 'Notice 2', 'Notice 3', 'Notice 4']) {
    await receiveMessage({ threadId: title, title, severity: 'info' });
  }

  const titles = screen
    .getAllByText(/^Notice/)
    .map(text => text.props.children);
  expect(titles).toEqual(['Notice 4', 'Notice 3', 'Notice 2']);
});

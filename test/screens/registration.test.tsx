import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, failRequest } from '../support/FakeApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/TestPhone';
import {
  enterText,
  pressButton,
  restartApp,
  updateDevice,
} from '../support/userActions';

const LINK = 'havenline://register?code=WM4K7QXA9DHW2MRB8TGN';

function createResolveHandler(status) {
  return () => ({ data: { status, clientName: 'Northwind Energy' } });
}

async function openWelcome(deviceState = {}) {
  const phone = new TestPhone(deviceState);
  phone.api.handleRoute(
    'POST /invitations/resolve',
    createResolveHandler('valid'),
  );
  phone.api.handleRoute('POST /auth/email-code', () => ({
    status: 202,
    data: { expiresInSeconds: 600, resendAfterSeconds: 30 },
  }));
  await phone.startApp();
  await renderApp(phone);
  return phone;
}

async function openScanner(camera = 'granted') {
  const phone = await openWelcome({ permissions: { camera } });
  await pressButton('Scan registration code');
  return phone;
}

async function scanText(text) {
  fireEvent(
    screen.getByTestId('camera', { includeHiddenElements: true }),
    'scan',
    text,
  );
  await advanceTime(50);
}

async function requestSignInCode() {
  await pressButton('Already registered? Sign in');
  await enterText('Work e-mail', ' Maya@Northwind.example ');
  await pressButton('Send code');
}

describe('Scanner', () => {
  test('explains the camera before the prompt', async () => {
    const phone = await openScanner('requestable');

    expect(screen.getByText(/uses the camera only/)).toBeOnTheScreen();
    expect(phone.device.state.permissions.camera).toBe('requestable');
  });

  test.each(['valid', 'used'])(
    'twenty scans of a %s code make one request',
    async status => {
      const phone = await openScanner();
      phone.api.handleRoute(
        'POST /invitations/resolve',
        createResolveHandler(status),
      );

      for (let index = 0; index < 20; index += 1) {
        await scanText(LINK);
      }

      expect(phone.api.listRequests('POST /invitations/resolve')).toHaveLength(
        1,
      );
    },
  );

  test('names a foreign code without sending it', async () => {
    const phone = await openScanner();

    await scanText('https://menu.example');

    expect(screen.getByText(/not a Havenline code/)).toBeOnTheScreen();
    expect(phone.api.listRequests('POST /invitations/resolve')).toEqual([]);
  });

  test.each([
    ['This invitation has expired', createResolveHandler('expired')],
    ['We do not know this code', () => createErrorResponse(404, 'not_found')],
    ['Access has ended', () => createErrorResponse(403, 'client_inactive')],
    ['No connection', failRequest],
  ])('says "%s"', async (title, handler) => {
    const phone = await openScanner();
    phone.api.handleRoute('POST /invitations/resolve', handler);

    await scanText(LINK);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('switches the torch on', async () => {
    await openScanner();
    fireEvent(screen.getByTestId('camera'), 'ready', { hasTorch: true });

    await pressButton('Switch the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  test('links to the settings when permission is denied', async () => {
    const phone = await openScanner('blocked');

    await pressButton('Open settings');

    expect(phone.device.state.lastOpenedUrl).toBe('app-settings:');
  });

  test('offers the code field when there is no camera', async () => {
    await openScanner();

    fireEvent(screen.getByTestId('camera'), 'unavailable');

    expect(screen.getByLabelText('Registration code')).toBeOnTheScreen();
  });

  test('asks before it discards a typed code', async () => {
    await openScanner('blocked');
    await enterText('Registration code', 'WM4K');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Email Confirm', () => {
  test('opens from the link in the invitation', async () => {
    const phone = await openScanner();

    await updateDevice(phone, { incomingLink: { url: LINK } });

    expect(screen.getByText('Northwind Energy')).toBeOnTheScreen();
  });

  test('submits a code that is pasted with other text', async () => {
    const phone = await openWelcome();
    await requestSignInCode();

    await enterText('Six-digit code', 'Valid for 10 minutes: 482 913');

    expect(phone.api.listRequests('POST /auth/verify')[0].body).toMatchObject({
      email: 'maya@northwind.example',
      oneTimeCode: '482913',
    });
  });

  test('offers a new code after 30 seconds', async () => {
    await openWelcome();
    await requestSignInCode();
    expect(screen.getByText('Send again in 0:30')).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(
      screen.getByRole('button', { name: 'Send a new code' }),
    ).toBeOnTheScreen();
  });

  test('says how long a rate limit lasts', async () => {
    const phone = await openWelcome();
    phone.api.handleRoute('POST /auth/email-code', () =>
      createErrorResponse(429, 'rate_limited', { 'retry-after': '1500' }),
    );

    await requestSignInCode();

    expect(screen.getByText(/Try again in 25 minutes/)).toBeOnTheScreen();
  });

  test('asks for the code that was mailed before a lost response', async () => {
    const phone = await openWelcome();
    phone.api.handleRoute('POST /auth/email-code', () =>
      createErrorResponse(429, 'resend_too_soon', { 'retry-after': '12' }),
    );

    await requestSignInCode();

    expect(screen.getByText('Send again in 0:12')).toBeOnTheScreen();
  });

  test('verifies with the same requester id after a restart', async () => {
    const phone = await openWelcome();
    await requestSignInCode();
    await advanceTime(1000);

    await restartApp(phone);
    await enterText('Six-digit code', '482913');

    const [{ body }] = phone.api.listRequests('POST /auth/email-code');
    expect(phone.api.listRequests('POST /auth/verify')[0].body).toMatchObject(
      body,
    );
  });

  test('does not resume with an expired code', async () => {
    const phone = await openWelcome();
    await requestSignInCode();
    await advanceTime(10 * 60_000);

    await restartApp(phone);

    expect(screen.queryByText('Check your inbox')).toBeNull();
  });
});

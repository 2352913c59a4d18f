import { act, fireEvent, screen } from '@testing-library/react-native';
import { acceptAlert } from '../support/alerts';
import { hangRequest } from '../support/FakeApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { startSignedInPhone } from '../support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
  phone.api.handleRoute('POST /alerts', acceptAlert);
  await renderApp(phone);
});

function getButton(name) {
  return screen.getByRole('button', { name });
}

async function holdEmergencyButton(durationMs = 2_000) {
  const button = getButton('Emergency');
  fireEvent(button, 'pressIn');
  await advanceTime(durationMs);
  fireEvent(button, 'pressOut');
  // The Emergency screen opens in the task after the hold completes.
  await advanceTime(1);
}

function countAlertRequests() {
  return phone.api.listRequests('POST /alerts').length;
}

describe('the Emergency button', () => {
  it('does not add up short presses', async () => {
    await holdEmergencyButton(1_900);
    await holdEmergencyButton(1_900);
    await advanceTime(1_000);

    expect(countAlertRequests()).toBe(0);
  });

  it('resets the hold when the app is interrupted', async () => {
    fireEvent(getButton('Emergency'), 'pressIn');
    await advanceTime(1_000);

    act(() => phone.device.updateState({ isForeground: false }));
    await advanceTime(2_000);

    expect(countAlertRequests()).toBe(0);
  });

  it('lets a screen reader user confirm instead of holding', async () => {
    fireEvent(getButton('Emergency'), 'accessibilityAction');

    fireEvent.press(getButton('Send alert'));
    await advanceTime();

    expect(countAlertRequests()).toBe(1);
  });

  it('raises a new alert while one is open', async () => {
    await holdEmergencyButton();
    fireEvent.press(getButton('Minimise'));

    await holdEmergencyButton();

    const ids = phone.api
      .listRequests('POST /alerts')
      .map(request => request.body.id);
    expect(new Set(ids).size).toBe(2);
  });
});

describe('the Emergency screen', () => {
  it('offers a call and an SMS when NetInfo reports online and requests hang', async () => {
    phone.api.handleRoute('POST /alerts', hangRequest);
    await holdEmergencyButton();

    await advanceTime(3_000);

    expect(screen.getByText('Not delivered yet')).toBeVisible();
    expect(getButton('Call hotline')).toBeVisible();
    expect(getButton('Text my position to the hotline')).toBeVisible();
  });

  it('does not claim that the alert is saved when the storage write fails', async () => {
    phone.api.handleRoute('POST /alerts', hangRequest);
    phone.storage.isWriteFailing = true;

    await holdEmergencyButton();

    expect(screen.getByText('Keep the app open')).toBeVisible();
  });

  it('replaces Cancel with "I\'m safe now" after 60 seconds', async () => {
    await holdEmergencyButton();

    await advanceTime(60_000);

    expect(screen.queryByText(/false alarm/)).toBeNull();
    expect(getButton('I’m safe now')).toBeVisible();
  });

  it('urges a call after 2 minutes without an answer', async () => {
    await holdEmergencyButton();

    await advanceTime(120_000);

    expect(screen.getByText(/Call the hotline now/)).toBeVisible();
  });
});

it('shows the hotline number when no dialler opens', async () => {
  phone.device.updateState({ canOpenLinks: false });

  fireEvent.press(getButton('Call hotline'));
  await advanceTime();

  expect(screen.getByText('+44 20 7946 0000')).toBeVisible();
});

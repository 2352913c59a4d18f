import { act, screen } from '@testing-library/react-native';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { replySafe } from '../../src/store/thunks/messageThunks';
import { MINUTE_MS } from '../../src/utils/time';
import { failRequest } from '../support/FakeApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { POINTS_ROUTE, startConnectedPhone } from '../support/tracking';
import { pressButton, updateDevice } from '../support/userActions';

const FOLLOWING_TEXT = 'Your team can follow where you are';
const CONNECTION_LOST_TEXT = 'No connection now';

async function showDeliveredAlert(phone) {
  await phone.dispatchAction(raiseAlert());
  await renderApp(phone);
  await pressButton(/Open your alert/);
  return phone;
}

describe('location sharing', () => {
  it('is limited to the open app without the background permission', async () => {
    const permissions = {
      location: 'granted',
      backgroundLocation: 'requestable',
    };

    await showDeliveredAlert(await startConnectedPhone({ permissions }));

    expect(screen.getByText('Only while this app is open')).toBeVisible();
    expect(screen.queryByText(FOLLOWING_TEXT)).toBeNull();
  });

  it('names the location switch of the phone when that is off', async () => {
    await showDeliveredAlert(
      await startConnectedPhone({ isLocationEnabled: false }),
    );

    expect(
      screen.getByText('Location is switched off on this phone'),
    ).toBeVisible();
  });
});

describe('a connection that is lost after the delivery', () => {
  let phone;

  beforeEach(async () => {
    phone = await showDeliveredAlert(await startConnectedPhone());
    await updateDevice(phone, { isAirplaneMode: true });
  });

  it('replaces the statement that the team can follow', () => {
    expect(screen.getByText(CONNECTION_LOST_TEXT)).toBeVisible();
    expect(screen.queryByText(FOLLOWING_TEXT)).toBeNull();
  });

  it('offers the SMS', () => {
    expect(
      screen.getByRole('button', { name: 'Text my position to the hotline' }),
    ).toBeVisible();
  });

  it('is named as the cause of a missing answer', async () => {
    jest.setSystemTime(Date.now() + 2 * MINUTE_MS);
    await advanceTime(1_000);

    expect(screen.getByText(/an answer cannot reach you/)).toBeVisible();
  });

  it('is no longer shown after reconnecting', async () => {
    await updateDevice(phone, { isAirplaneMode: false });

    expect(screen.getByText(FOLLOWING_TEXT)).toBeVisible();
  });
});

it('counts failing uploads as a lost connection', async () => {
  const phone = await startConnectedPhone();
  phone.api.handleRoute(POINTS_ROUTE, failRequest);
  await showDeliveredAlert(phone);

  await advanceTime(20_000);

  expect(screen.getByText(CONNECTION_LOST_TEXT)).toBeVisible();
});

describe('after the second of two alerts is cancelled', () => {
  beforeEach(async () => {
    const phone = await startConnectedPhone();
    await phone.dispatchAction(raiseAlert());
    await showDeliveredAlert(phone);
    await pressButton('Cancel, false alarm');
  });

  it('leads to the first from the Emergency screen', async () => {
    await pressButton('Open that alert');

    expect(
      screen.getByRole('heading', { name: 'Help is informed' }),
    ).toBeVisible();
  });

  it('shows the first in the banner', async () => {
    await pressButton('Minimise');

    expect(
      screen.getByRole('button', { name: /Help is informed/ }),
    ).toBeVisible();
  });
});

it('treats "I’m safe" in the thread of the alert as a safe report', async () => {
  const phone = await showDeliveredAlert(await startConnectedPhone());

  await act(() => phone.dispatchAction(replySafe('alert-thread')));

  expect(screen.getByText('Telling your team that you are safe')).toBeVisible();
});

import { selectHasUndeliveredAlert } from '../../src/store/selectors/alertSelectors';
import { selectOwnWrites } from '../../src/store/selectors/writeQueueSelectors';
import { selectUserId } from '../../src/store/slices/sessionSlice';
import { raiseAlert } from '../../src/store/thunks/alertThunks';
import { sendMessage } from '../../src/store/thunks/messageThunks';
import { startSignedInPhone } from '../support/TestPhone';

const MESSAGE_TEXT = 'We are at the hotel.';

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
});

it('stores a queued write before any timer fires', () => {
  phone.runtime.store.dispatch(sendMessage('maya', MESSAGE_TEXT));

  expect(phone.storage.entries.get('persist:writeQueue')).toContain(
    MESSAGE_TEXT,
  );
});

it('repeats a failed write once the storage works again', async () => {
  phone.storage.isWriteFailing = true;
  await phone.dispatchAction(sendMessage('maya', MESSAGE_TEXT));
  await jest.advanceTimersByTimeAsync(1_000);

  phone.storage.isWriteFailing = false;
  await jest.advanceTimersByTimeAsync(10_000);
  await phone.restartApp();

  expect(selectOwnWrites(phone.state)).toHaveLength(1);
});

it('keeps a queued alert when reads fail during a background start', async () => {
  await phone.dispatchAction(raiseAlert());
  phone.device.updateState({ isForeground: false });
  phone.storage.unreadableKeys = await phone.storage.getAllKeys();

  const restart = phone.restartApp();
  await jest.advanceTimersByTimeAsync(5_000);
  phone.storage.unreadableKeys = [];
  await jest.advanceTimersByTimeAsync(1_000);
  await restart;

  expect(selectHasUndeliveredAlert(phone.state)).toBe(true);
});

it('starts in the foreground although an entry is unreadable', async () => {
  phone.storage.unreadableKeys = ['persist:stays'];

  await phone.restartApp();

  expect(selectUserId(phone.state)).toBe('maya');
});

describe('after a start that could not read the alerts', () => {
  beforeEach(async () => {
    await phone.dispatchAction(raiseAlert('Before the failed read'));
    phone.storage.unreadableKeys = ['persist:alerts'];
    await phone.restartApp();
    await jest.advanceTimersByTimeAsync(1_000);
    phone.storage.unreadableKeys = [];
  });

  it('finds the queued alert at the next start', async () => {
    await phone.restartApp();

    expect(selectHasUndeliveredAlert(phone.state)).toBe(true);
  });

  it('stores a new alert', async () => {
    const alertId = await phone.dispatchAction(raiseAlert());

    expect(phone.storage.entries.get('persist:alerts')).toContain(alertId);
  });
});

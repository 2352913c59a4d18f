import { selectServiceItems } from '../../src/store/slices/serviceItemsSlice';
import { sessionEnded } from '../../src/store/slices/sessionSlice';
import {
  openServiceLink,
  refreshServiceItems,
} from '../../src/store/thunks/serviceItemThunks';
import { failRequest } from '../support/FakeApi';
import { startSignedInPhone } from '../support/TestPhone';

const ITEMS = [{ id: 'doctor', title: 'Doctor by phone' }];

let phone;

beforeEach(async () => {
  phone = await startSignedInPhone();
  phone.api.handleRoute('GET /services', () => ({ data: { items: ITEMS } }));
  await phone.dispatchAction(refreshServiceItems());
});

it.each([
  ['a network error', failRequest],
  ['a 304 response', () => ({ status: 304 })],
])('keeps the services after %s', async (_description, handler) => {
  phone.api.handleRoute('GET /services', handler);

  await phone.dispatchAction(refreshServiceItems());

  expect(selectServiceItems(phone.state)).toEqual(ITEMS);
});

it('removes the services at sign-out', async () => {
  await phone.dispatchAction(sessionEnded('unauthorized'));

  expect(selectServiceItems(phone.state)).toEqual([]);
});

it('opens a web link', async () => {
  await phone.dispatchAction(openServiceLink('https://drivers.example/book'));

  expect(phone.device.state.lastOpenedUrl).toBe('https://drivers.example/book');
});

it('does not open a link with another scheme', async () => {
  await phone.dispatchAction(openServiceLink('havenline://register?code=X'));

  expect(phone.device.state.lastOpenedUrl).toBeNull();
});

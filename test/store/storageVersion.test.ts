import { STORAGE_VERSION } from '../../src/store/rootReducer';
import { selectHasUndeliveredAlert } from '../../src/store/selectors/alertSelectors';
import { selectStays } from '../../src/store/selectors/staySelectors';
import { selectOwnWrites } from '../../src/store/selectors/writeQueueSelectors';
import { selectCheckInTimer } from '../../src/store/slices/checkInSlice';
import { loadCountryContent } from '../../src/store/thunks/contentThunks';
import { listMessageIds } from '../support/messages';
import { startSignedInPhone, TestPhone } from '../support/TestPhone';
import version1Entries from './storageVersion1.json';

it('stores every persisted slice with the storage version', async () => {
  const phone = await startSignedInPhone();

  await jest.advanceTimersByTimeAsync(100);

  const versions = [...phone.storage.entries]
    .filter(([key]) => key.startsWith('persist:'))
    .map(([, entry]) => JSON.parse(JSON.parse(entry)._persist).version);
  expect(new Set(versions)).toEqual(new Set([STORAGE_VERSION]));
});

describe('the storage that release 1.0.0 wrote', () => {
  let phone;

  beforeEach(async () => {
    jest.setSystemTime(new Date('2027-01-12T08:05:00Z'));
    phone = new TestPhone({ isAirplaneMode: true, position: null });
    phone.storage.entries = new Map(Object.entries(version1Entries));
    await phone.startApp();
  });

  it('keeps the queued alert', () => {
    expect(selectHasUndeliveredAlert(phone.state)).toBe(true);
  });

  it('keeps the queued message', () => {
    expect(selectOwnWrites(phone.state)).toMatchObject([
      { argument: { messageCreate: { body: 'We are at the hotel.' } } },
    ]);
  });

  it('keeps the received message', () => {
    expect(listMessageIds(phone)).toContain('m1');
  });

  it('keeps the tracking switch and its unsent point', () => {
    expect(phone.state.tracking).toMatchObject({
      isOptedIn: true,
      pendingPoints: expect.arrayContaining([
        expect.objectContaining({ lat: -1.2864 }),
      ]),
    });
  });

  it('keeps the running check-in timer', () => {
    expect(selectCheckInTimer(phone.state).server.note).toBe('Site visit');
  });

  it('keeps the stay', () => {
    expect(selectStays(phone.state)).toMatchObject([{ city: 'Nairobi' }]);
  });

  it('keeps the cached country content', async () => {
    const risk = await phone.dispatchAction(loadCountryContent('KE', 'risk'));

    expect(risk.summary).toBe('Use booked transport.');
  });
});

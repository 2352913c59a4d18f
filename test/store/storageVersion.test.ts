import { STORAGE_VERSION } from '../../src/store/rootReducer';
import { startSignedInPhone } from '../support/TestPhone';

it('stores every persisted slice with the storage version', async () => {
  const phone = await startSignedInPhone();

  await jest.advanceTimersByTimeAsync(100);

  const versions = [...phone.storage.entries]
    .filter(([key]) => key.startsWith('persist:'))
    .map(([, entry]) => JSON.parse(JSON.parse(entry)._persist).version);
  expect(new Set(versions)).toEqual(new Set([STORAGE_VERSION]));
});

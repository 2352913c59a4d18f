import { draftChanged, selectDraft } from '../../src/store/slices/draftsSlice';
import { startSignedInPhone } from '../support/TestPhone';
import { updateDevice } from '../support/tracking';

test('a draft survives the end of the process in the background', async () => {
  const phone = await startSignedInPhone();
  await phone.dispatchAction(draftChanged({ threadId: 't1', text: 'Room 12' }));

  await updateDevice(phone, { isForeground: false });
  await phone.restartApp();

  expect(selectDraft(phone.state, 't1')).toBe('Room 12');
});

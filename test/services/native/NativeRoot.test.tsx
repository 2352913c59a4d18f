import { act, render } from '@testing-library/react-native';
import { Appearance, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { App } from '../../../src/App';
import { RootNavigator } from '../../../src/navigation/RootNavigator';
import { nativeLinks } from '../../../src/services/native/nativeLinks';
import { NativeRoot } from '../../../src/services/native/NativeRoot';
import { settingsChanged } from '../../../src/store/slices/settingsSlice';
import { advanceTime } from '../../support/renderApp';
import { startSignedInPhone, TestPhone } from '../../support/TestPhone';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../../src/navigation/RootNavigator', () => ({
  RootNavigator: jest.fn(),
}));

const LINK = 'havenline://register?code=1';

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  RootNavigator.mockImplementation(() => null);
});

async function renderRoot({ runtime }, launchUrl) {
  const root = render(
    <NativeRoot store={runtime.store} launchUrl={launchUrl}>
      <App runtime={runtime} />
    </NativeRoot>,
  );
  await advanceTime();
  return root;
}

function createUrlListener() {
  const listener = jest.fn();
  nativeLinks.onIncomingUrl(listener);
  return listener;
}

test('keeps the splash screen while the storage loads', async () => {
  const phone = new TestPhone();
  phone.storage.getItem = () => new Promise(() => undefined);
  phone.startApp();

  await renderRoot(phone);

  expect(BootSplash.hide).not.toHaveBeenCalled();
});

test('hides the splash screen once the storage is loaded', async () => {
  await renderRoot(await startSignedInPhone());

  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

test('hides the splash screen when the first render fails', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  RootNavigator.mockImplementation(() => {
    throw new Error('Render failed.');
  });

  await renderRoot(await startSignedInPhone());
  logError.mockRestore();

  expect(RootNavigator).toHaveBeenCalled();
  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance %s sets the native scheme %s', async (appearance, scheme) => {
  const phone = await startSignedInPhone();
  await renderRoot(phone);

  await act(() => phone.dispatchAction(settingsChanged({ appearance })));

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
});

test('reports the link that opened the iOS scene', async () => {
  const listener = createUrlListener();

  await renderRoot(await startSignedInPhone(), LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('reports the link of a second Android activity in one process', async () => {
  const listener = createUrlListener();
  const phone = await startSignedInPhone();
  (await renderRoot(phone)).unmount();
  Linking.getInitialURL.mockResolvedValueOnce(LINK);

  await renderRoot(phone);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

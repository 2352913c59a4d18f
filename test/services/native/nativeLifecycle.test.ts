import { AppState } from 'react-native';
import { nativeLifecycle } from '../../../src/services/native/nativeLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('reports state %s as foreground: %p', (state, isForeground) => {
  const listener = jest.fn();
  nativeLifecycle.onForegroundChange(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});

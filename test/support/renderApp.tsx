import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, bottom: 20, left: 0, right: 0 },
};

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(phone) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App runtime={phone.runtime} />
    </SafeAreaProvider>,
  );
  await advanceTime();
}

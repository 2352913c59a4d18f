import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { HandOffFallbackDialog } from './components/app/HandOffFallbackDialog';
import { RenderErrorBoundary } from './components/app/RenderErrorBoundary';
import { ThemeProvider } from './components/app/ThemeProvider';
import { Toast } from './components/app/Toast';
import { RuntimeContext } from './hooks/useRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime';

interface AppProps {
  /** The services, configuration and store. The entry point also provides the safe area. */
  runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <ThemeProvider>
            <RenderErrorBoundary>
              <RootNavigator />
            </RenderErrorBoundary>
            <HandOffFallbackDialog />
            <Toast />
          </ThemeProvider>
        </I18nextProvider>
      </Provider>
    </RuntimeContext>
  );
}

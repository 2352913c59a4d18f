import { persistStore } from 'redux-persist';
import { SessionToken } from './api/SessionToken';
import type { AppConfig } from './AppConfig';
import { createI18n } from './locales/createI18n';
import type { Services } from './services/Services';
import { createStore } from './store/createStore';
import type { Dependencies } from './store/Dependencies';
import { startListeners } from './store/listeners/startListeners';
import { storageLoaded } from './store/slices/deviceSlice';
import type { AppStore } from './store/types';

/** The running app without its screens. Background tasks use the same instance. */
export interface Runtime extends Dependencies {
  store: AppStore;
  /** Resolves once the stored state is loaded and the listeners run. */
  ready: Promise<void>;
}

export function createRuntime(services: Services, config: AppConfig): Runtime {
  const dependencies: Dependencies = {
    services,
    config,
    i18n: createI18n(),
    sessionToken: new SessionToken(services.tokenStorage),
  };
  const store = createStore(dependencies);
  const ready = new Promise<void>(resolve => {
    const persistor = persistStore(store, null, () => {
      startListeners({ ...dependencies, store, persistor });
      store.dispatch(storageLoaded());
      resolve();
    });
  });
  return { ...dependencies, store, ready };
}

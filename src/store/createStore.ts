import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { deferRenderingOnAlert } from './deferRenderingOnAlert';
import type { Dependencies } from './Dependencies';
import { createMonitoredStorage } from './monitoredStorage';
import { createRootReducer } from './rootReducer';
import { unsavedKeysChanged } from './slices/deviceSlice';
import type { AppStore } from './types';

export function createStore(dependencies: Dependencies): AppStore {
  const storage = createMonitoredStorage(dependencies.services, keys =>
    store.dispatch(unsavedKeysChanged(keys)),
  );
  const store: AppStore = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole state, including thousands of cached places, on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
    // Batching waits for an animation frame, and there is none in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: false }).concat(deferRenderingOnAlert),
  });
  return store;
}

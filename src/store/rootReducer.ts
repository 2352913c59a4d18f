import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import { baseApi } from '../api/baseApi';
import { alertsReducer } from './slices/alertsSlice';
import { areaWarningsReducer } from './slices/areaWarningsSlice';
import { checkInReducer } from './slices/checkInSlice';
import { contentIndexReducer } from './slices/contentIndexSlice';
import { contentReducer } from './slices/contentSlice';
import { countriesReducer } from './slices/countriesSlice';
import { deviceReducer } from './slices/deviceSlice';
import { draftsReducer } from './slices/draftsSlice';
import { feedbackReducer } from './slices/feedbackSlice';
import { messagesReducer } from './slices/messagesSlice';
import { navigationReducer } from './slices/navigationSlice';
import { positionReducer } from './slices/positionSlice';
import { registrationReducer } from './slices/registrationSlice';
import { serviceItemsReducer } from './slices/serviceItemsSlice';
import { sessionReducer } from './slices/sessionSlice';
import { settingsReducer } from './slices/settingsSlice';
import { staysReducer } from './slices/staysSlice';
import { trackingReducer } from './slices/trackingSlice';
import { unregistrationReducer } from './slices/unregistrationSlice';
import { writeQueueReducer } from './slices/writeQueueSlice';

/**
 * Raise it, and add a redux-persist migration, when the shape of a persisted slice changes. It also
 * covers stored country content, which is read only through the `contentIndex` slice.
 */
export const STORAGE_VERSION = 1;

/** Each has its own storage entry. All of them load before the first screen, so keep them small. */
const PERSISTED_REDUCERS = {
  alerts: alertsReducer,
  areaWarnings: areaWarningsReducer,
  checkIn: checkInReducer,
  contentIndex: contentIndexReducer,
  countries: countriesReducer,
  drafts: draftsReducer,
  position: positionReducer,
  registration: registrationReducer,
  serviceItems: serviceItemsReducer,
  session: sessionReducer,
  settings: settingsReducer,
  stays: staysReducer,
  tracking: trackingReducer,
  unregistration: unregistrationReducer,
  writeQueue: writeQueueReducer,
};

const TRANSIENT_REDUCERS = {
  api: baseApi.reducer,
  content: contentReducer,
  device: deviceReducer,
  feedback: feedbackReducer,
  messages: messagesReducer,
  navigation: navigationReducer,
};

export type RootState = StateFromReducersMapObject<
  typeof PERSISTED_REDUCERS & typeof TRANSIENT_REDUCERS
>;

export function createRootReducer(storage: Storage): Reducer<RootState> {
  const persistedEntries = Object.entries(PERSISTED_REDUCERS).map(
    ([key, reducer]) => [
      key,
      // With a timeout, redux-persist would overwrite an entry whose read is merely slow.
      persistReducer(
        { key, storage, version: STORAGE_VERSION, timeout: 0 },
        reducer as Reducer,
      ),
    ],
  );
  return combineReducers({
    ...(Object.fromEntries(persistedEntries) as typeof PERSISTED_REDUCERS),
    ...TRANSIENT_REDUCERS,
  });
}

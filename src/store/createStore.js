import {configureStore} from '@reduxjs/toolkit';
import {api} from './api';
import {categoriesSlice} from './categoriesSlice';
import {deviceSlice} from './deviceSlice';
import {offlineCacheSlice} from './offlineCacheSlice';
import {createPersistence} from './persistence';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';

export function createStore(services) {
  const {persistSlice, startPersistor, flushStorage} = createPersistence(
    services.storage,
  );

  const store = configureStore({
    reducer: {
      api: api.reducer,
      categories: persistSlice(categoriesSlice),
      device: deviceSlice.reducer,
      offlineCache: persistSlice(offlineCacheSlice),
      preferences: persistSlice(preferencesSlice),
      session: persistSlice(sessionSlice),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, flushStorage}},
        // Both checks walk the whole state on every action, which stalls a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return {store, persistor: startPersistor(store)};
}

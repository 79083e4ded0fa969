import {configureStore} from '@reduxjs/toolkit';
import {api} from './api';
import {categoriesSlice} from './categoriesSlice';
import {chatSlice} from './chatSlice';
import {deviceSlice} from './deviceSlice';
import {draftsSlice} from './draftsSlice';
import {offlineCacheSlice} from './offlineCacheSlice';
import {outboxSlice} from './outboxSlice';
import {createPersistence} from './persistence';
import {preferencesSlice} from './preferencesSlice';
import {queueActivitySlice, queueSlice} from './queue';
import {sessionSlice} from './sessionSlice';

export function createStore(services) {
  const {persistSlice, startPersistor, flushStorage} = createPersistence(
    services.storage,
  );

  const store = configureStore({
    reducer: {
      api: api.reducer,
      categories: persistSlice(categoriesSlice),
      chat: chatSlice.reducer,
      device: deviceSlice.reducer,
      drafts: persistSlice(draftsSlice),
      // Each write serialises the whole cache, so one screen's results share a write.
      offlineCache: persistSlice(offlineCacheSlice, {throttleMs: 500}),
      outbox: persistSlice(outboxSlice),
      preferences: persistSlice(preferencesSlice),
      queue: persistSlice(queueSlice),
      queueActivity: queueActivitySlice.reducer,
      session: persistSlice(sessionSlice),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, flushStorage}},
        // Both checks walk the whole state on every action, which stalls a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  return {store, persistor: startPersistor(store)};
}

import {randomUUID} from 'node:crypto';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import * as callables from '../../../src/services/firebase/callFunction';
import {createStore} from '../../../src/store/createStore';
import {setIsOnline} from '../../../src/store/deviceSlice';
import {
  deleteOrphanedPhotos,
  enqueueCleanup,
  enqueueReport,
  importPhoto,
  selectQueueItem,
  startQueueRunner,
} from '../../../src/store/queue';
import {endSession, startSession} from '../../../src/store/sessionSlice';
import {createModelServer} from './createModelServer';
import {createProcessServices} from './createProcessServices';
import {createTransport} from './createTransport';

function waitForRehydration(persistor) {
  return new Promise(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
}

/** Runs the app's real store, persistence and queue runner, without screens, against `server`. */
export async function createQueueHarness({
  server = createModelServer(),
  userId = 'maya',
  isOnline = true,
} = {}) {
  jest
    .spyOn(callables, 'callFunction')
    .mockImplementation(({functions}, name, input) =>
      functions.sendRequest(name, input),
    );
  const phone = {userId, isOnline, files: new Map(), storedValues: new Map()};
  const transport = createTransport(server);
  const conflicts = [];
  let appProcess, store, stopRunner;

  function startRunner() {
    store.dispatch(startSession({userId: phone.userId, email: null}));
    stopRunner = startQueueRunner({
      store,
      services: appProcess.services,
      userId: phone.userId,
      onConflict: stageType => conflicts.push(stageType),
    });
  }

  async function launchApp({isAuthReady = true} = {}) {
    appProcess = createProcessServices(phone, transport);
    const app = createStore(appProcess.services);
    store = app.store;
    await waitForRehydration(app.persistor);
    store.dispatch(setIsOnline(phone.isOnline));
    await store.dispatch(deleteOrphanedPhotos());
    startRunner();
    if (isAuthReady) {
      appProcess.setAuthUser(phone.userId);
    }
  }

  function terminateApp() {
    appProcess.terminateProcess();
    stopRunner();
  }

  await launchApp();

  return {
    ...transport,
    phone,
    server,
    conflicts,
    terminateApp,
    dispatch: action => store.dispatch(action),
    select: (selector, ...args) => selector(store.getState(), ...args),
    getItem: report => selectQueueItem(store.getState(), report.id),
    getServices: () => appProcess.services,
    setAuthUser: authUserId => appProcess.setAuthUser(authUserId),

    restartApp(options) {
      terminateApp();
      return launchApp(options);
    },

    setIsOnline(value) {
      phone.isOnline = value;
      store.dispatch(setIsOnline(value));
    },

    /** Firebase Auth changes first, then the session, and React stops the old runner last. */
    switchAccount(nextUserId) {
      phone.userId = nextUserId;
      appProcess.setAuthUser(nextUserId);
      store.dispatch(endSession());
      stopRunner();
      startRunner();
    },

    /** Returns `{id, ...input of enqueueReport}`. */
    async sendReport({sourceUris = ['camera:///1.jpg'], ...overrides} = {}) {
      const input = {
        clientId: randomUUID(),
        photoFileNames: await Promise.all(
          sourceUris.map(uri => store.dispatch(importPhoto(uri))),
        ),
        categoryIds: ['plastic'],
        comment: '',
        ...DEMO_POSITION,
        capturedAt: new Date().toISOString(),
        isNameHidden: false,
        ...overrides,
      };
      await store.dispatch(enqueueReport(input));
      return {id: input.clientId, ...input};
    },

    async cleanReport(report, sourceUri = null) {
      const photoFileName =
        sourceUri && (await store.dispatch(importPhoto(sourceUri)));
      await store.dispatch(
        enqueueCleanup({report, ...DEMO_POSITION, photoFileName}),
      );
    },
  };
}

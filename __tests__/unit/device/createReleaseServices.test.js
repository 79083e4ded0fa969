import {initializeAuth} from 'firebase/auth';
import Config from 'react-native-config';
import {version} from '../../../package.json';
import {createReleaseServices} from '../../../src/services/device/createReleaseServices';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({databaseName}),
}));
jest.mock('firebase/app', () => ({initializeApp: options => ({options})}));
jest.mock('firebase/firestore', () => ({getFirestore: app => ({app})}));
jest.mock('firebase/functions', () => ({
  getFunctions: () => ({region: 'us-central1'}),
}));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: storage => ({storage}),
  initializeAuth: jest.fn(() => ({
    authStateReady: jest.fn(),
    currentUser: {getIdToken: async () => 'id-token'},
  })),
}));
jest.mock('../../../src/services/device/createDeviceServices', () => ({
  createDeviceServices: () => ({}),
}));

beforeEach(() => {
  Object.assign(Config, {
    FIREBASE_API_KEY: 'api-key',
    FIREBASE_PROJECT_ID: 'tidypin-test',
    FIREBASE_APP_ID: 'app-id',
    OPERATOR_NAME: 'Riverside Council',
    OPERATOR_EMAIL: 'privacy@example.org',
  });
});

test('names every missing or blank .env value', () => {
  Object.assign(Config, {FIREBASE_APP_ID: undefined, OPERATOR_EMAIL: ' '});

  expect(createReleaseServices).toThrow(
    '.env has no value for FIREBASE_APP_ID, OPERATOR_EMAIL.',
  );
});

test('takes the version from package.json and the operator from .env', () => {
  expect(createReleaseServices().config).toEqual({
    appVersion: version,
    operatorName: 'Riverside Council',
    operatorEmail: 'privacy@example.org',
  });
});

test('connects to the Firebase project in .env', () => {
  expect(createReleaseServices().firebase.firestore.app.options).toEqual({
    apiKey: 'api-key',
    projectId: 'tidypin-test',
    appId: 'app-id',
  });
});

test('persists the session in AsyncStorage', () => {
  createReleaseServices();

  expect(initializeAuth.mock.lastCall[1]).toEqual({
    persistence: {storage: {databaseName: 'tidypin'}},
  });
});

test('uploads a photo to serveMedia as a uri body', async () => {
  jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ok: true, json: async () => ({url: 'url'})});

  await createReleaseServices().mediaStore.upload('file:///a.jpg', 'a.jpg');

  expect(fetch).toHaveBeenCalledWith(
    'https://us-central1-tidypin-test.cloudfunctions.net/serveMedia/a.jpg',
    expect.objectContaining({method: 'PUT', body: {uri: 'file:///a.jpg'}}),
  );
});

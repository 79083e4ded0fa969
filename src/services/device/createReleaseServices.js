import {version} from '../../../package.json';
import {createFirestorePushChannel} from '../firebase/firestorePushChannel';
import {createDeviceServices} from './createDeviceServices';
import {requireEnvironment} from './environment';
import {createFirebase} from './firebase';
import {createDeviceMediaStore} from './mediaStore';

export function createReleaseServices() {
  const environment = requireEnvironment([
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'FIREBASE_APP_ID',
    'OPERATOR_NAME',
    'OPERATOR_EMAIL',
  ]);
  const deviceServices = createDeviceServices();
  const projectId = environment.FIREBASE_PROJECT_ID;
  const firebase = createFirebase({
    projectId,
    apiKey: environment.FIREBASE_API_KEY,
    appId: environment.FIREBASE_APP_ID,
  });
  return {
    ...deviceServices,
    config: {
      appVersion: version,
      operatorName: environment.OPERATOR_NAME,
      operatorEmail: environment.OPERATOR_EMAIL,
    },
    firebase,
    mediaStore: createDeviceMediaStore({
      auth: firebase.auth,
      baseUrl: `https://${firebase.functions.region}-${projectId}.cloudfunctions.net/serveMedia`,
    }),
    pushChannel: createFirestorePushChannel({
      firebase,
      permissions: deviceServices.permissions,
    }),
  };
}

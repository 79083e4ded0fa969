import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {PROJECT_ID} from '../emulators/settings';

/** The real SDK on the emulators. Instances in one process need different appNames. */
export function createEmulatorFirebase({host, ports, persistence, appName}) {
  const app = initializeApp(
    {projectId: PROJECT_ID, apiKey: 'emulator-api-key'},
    appName,
  );
  const auth = initializeAuth(app, {persistence});
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {auth, firestore, functions};
}

export function getEmulatorMediaUrl({host, ports}) {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/serveMedia`;
}

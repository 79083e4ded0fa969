import firebaseConfig from '../../firebase.json';

export const PROJECT_ID = 'demo-tidypin';
export const LOOPBACK_HOST = '127.0.0.1';

const PREVIEW_PORT = 5173;
const TEST_PORT_OFFSET = 10_000;

/** PORT_OFFSET shifts every port, so that several checkouts can run at once. */
export function getDevelopmentPortOffset() {
  return Number(process.env.PORT_OFFSET ?? 0);
}

/** Tests never share the emulators of `npm run dev`, whose data they would erase. */
export function getTestPortOffset(
  workerId = Number(process.env.JEST_WORKER_ID ?? 1),
) {
  return getDevelopmentPortOffset() + TEST_PORT_OFFSET + workerId - 1;
}

export function getPorts(portOffset = 0) {
  const {auth, firestore, functions, hub} = firebaseConfig.emulators;
  return {
    auth: auth.port + portOffset,
    firestore: firestore.port + portOffset,
    functions: functions.port + portOffset,
    hub: hub.port + portOffset,
    preview: PREVIEW_PORT + portOffset,
  };
}

export function getFunctionsUrl(portOffset) {
  const {functions} = getPorts(portOffset);
  return `http://${LOOPBACK_HOST}:${functions}/${PROJECT_ID}/us-central1`;
}

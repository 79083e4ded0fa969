import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {getFunctionsUrl, getPorts, LOOPBACK_HOST, PROJECT_ID} from './settings';

const PARAMETERS_PATH = path.join(
  __dirname,
  `../../functions/.env.${PROJECT_ID}`,
);

/** Points firebase-admin at the emulators. Call it before functions/src is loaded. */
export function selectEmulators(portOffset) {
  const ports = getPorts(portOffset);
  Object.assign(process.env, parseEnv(readFileSync(PARAMETERS_PATH, 'utf8')), {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_CONFIG: JSON.stringify({projectId: PROJECT_ID}),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK_HOST}:${ports.hub}`,
    PUBLIC_FUNCTIONS_URL: getFunctionsUrl(portOffset),
    // Without this, firebase-admin probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  });
}

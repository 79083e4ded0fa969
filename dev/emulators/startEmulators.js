import {spawn} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';
import {isPortListening} from './isPortListening';
import {getFunctionsUrl, getPorts, PROJECT_ID} from './settings';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const READY_MESSAGE = 'All emulators ready';

/** The CLI reads ports only from a configuration file in the project directory. */
function writeConfig(portOffset) {
  const configPath = path.join(
    PROJECT_DIRECTORY,
    `.firebase-${portOffset}.json`,
  );
  const shiftPort = (key, value) =>
    /port$/i.test(key) ? value + portOffset : value;
  fs.writeFileSync(configPath, JSON.stringify(firebaseConfig, shiftPort));
  return configPath;
}

function getPersistenceArguments(dataDirectory) {
  if (!dataDirectory) {
    return [];
  }
  const importArguments = fs.existsSync(dataDirectory)
    ? ['--import', dataDirectory]
    : [];
  return [...importArguments, '--export-on-exit', dataDirectory];
}

function waitUntilReady(cliProcess) {
  return new Promise((resolve, reject) => {
    let output = '';
    const readOutput = chunk => {
      output += chunk;
      if (output.includes(READY_MESSAGE)) {
        cliProcess.stdout.off('data', readOutput);
        resolve();
      }
    };
    cliProcess.stdout.on('data', readOutput);
    cliProcess.once('error', cause =>
      reject(
        new Error('Cannot run "firebase"; the Firebase CLI must be on PATH', {
          cause,
        }),
      ),
    );
    cliProcess.once('exit', exitCode =>
      reject(
        new Error(
          `firebase emulators:start exited with code ${exitCode}:\n${output}`,
        ),
      ),
    );
  });
}

/** Starts Auth, Firestore and Functions. With dataDirectory, their data persists across restarts. */
export async function startEmulators({portOffset, dataDirectory}) {
  const configPath = writeConfig(portOffset);
  // The CLI keeps one locator file per project id in TMPDIR, so each set needs its own.
  const logDirectory = path.join(os.tmpdir(), `tidypin-${portOffset}`);
  fs.mkdirSync(logDirectory, {recursive: true});

  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...getPersistenceArguments(dataDirectory),
    ],
    {
      cwd: logDirectory,
      // A second SIGINT makes the CLI skip its export, so Ctrl-C must not reach it directly.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        // The emulator starts one process per concurrent call.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        PUBLIC_FUNCTIONS_URL: getFunctionsUrl(portOffset),
        TMPDIR: logDirectory,
      },
    },
  );
  const logStream = fs.createWriteStream(
    path.join(logDirectory, 'emulators.log'),
  );
  cliProcess.stdout.pipe(logStream);
  cliProcess.stderr.pipe(logStream, {end: false});
  const exited = new Promise(resolve => cliProcess.once('exit', resolve));

  await waitUntilReady(cliProcess);

  return {
    logDirectory,
    async stop() {
      cliProcess.kill('SIGINT');
      await exited;
      fs.rmSync(configPath, {force: true});
    },
  };
}

/** Reuses the set that `npm run emulators:test` keeps running, if there is one. */
export async function ensureEmulators(portOffset) {
  if (await isPortListening(getPorts(portOffset).functions)) {
    return {async stop() {}};
  }
  return startEmulators({portOffset});
}

import {spawn} from 'node:child_process';
import path from 'node:path';
import {checkPrerequisites} from './checkPrerequisites';
import {selectEmulators} from './emulators/selectEmulators';
import {
  getDevelopmentPortOffset,
  getPorts,
  LOOPBACK_HOST,
} from './emulators/settings';
import {startEmulators} from './emulators/startEmulators';
import {startPreviewServer} from './preview/startPreviewServer';
import {DEMO_ACCOUNTS} from './seed/demoAccounts';

const METRO_PORT = 8081;
const DATA_DIRECTORY = path.join(__dirname, '../.emulator-data');

const portOffset = getDevelopmentPortOffset();
const ports = {...getPorts(portOffset), metro: METRO_PORT + portOffset};
// Promises of `{stop}`, so that Ctrl-C also stops a server that is still starting.
const servers = [];

function trackServer(serverPromise) {
  servers.push(serverPromise);
  return serverPromise;
}

async function stopServers() {
  const results = await Promise.allSettled(servers);
  await Promise.all(results.map(result => result.value?.stop()));
}

function startMetro() {
  const metroProcess = spawn(
    'react-native',
    ['start', '--no-interactive', `--port=${ports.metro}`],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  return {stop: () => metroProcess.kill()};
}

function printSummary({previewUrl, logDirectory}) {
  const logins = Object.values(DEMO_ACCOUNTS).map(
    ({email, displayName}) => `  ${email.padEnd(24)}${displayName}`,
  );
  console.log(`
Preview      ${previewUrl}
Metro        http://${LOOPBACK_HOST}:${ports.metro}
Public API   ${process.env.PUBLIC_FUNCTIONS_URL}/getPublicStats
Emulators    Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}
Logs         ${path.join(logDirectory, 'emulators.log')}

Test logins, password "${DEMO_ACCOUNTS.citizen.password}":
${logins.join('\n')}

Ctrl-C saves the data and stops everything.`);
}

async function startServers() {
  await checkPrerequisites(ports);
  console.log('Starting the emulators, Metro and the preview');
  const [{logDirectory}, {url: previewUrl}] = await Promise.all([
    trackServer(startEmulators({portOffset, dataDirectory: DATA_DIRECTORY})),
    trackServer(startPreviewServer({portOffset, isDevelopment: true})),
    trackServer(startMetro()),
  ]);

  console.log('Loading the demo data');
  selectEmulators(portOffset);
  // firebase-admin reads the emulator addresses when it loads.
  await require('./seed/seedDemoData').seedDemoData();
  printSummary({previewUrl, logDirectory});
}

async function runDevelopment() {
  // npm forwards Ctrl-C, so each signal can arrive twice and the listeners must stay.
  const stopRequest = new Promise(resolve =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(name => process.on(name, resolve)),
  );
  try {
    await Promise.race([startServers(), stopRequest]);
    await stopRequest;
    console.log('\nSaving the data and stopping');
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  await stopServers();
  process.exit();
}

runDevelopment();

import {spawnSync} from 'node:child_process';
import packageJson from '../package.json';
import {isPortListening} from './emulators/isPortListening';
import {findExecutable} from './findExecutable';

const MIN_NODE_VERSION = packageJson.engines.node.replace('>=', '');
const MIN_JAVA_VERSION = '17';

function isVersionBelow(version, minVersion) {
  return version.localeCompare(minVersion, 'en', {numeric: true}) < 0;
}

function checkNode() {
  return (
    isVersionBelow(process.versions.node, MIN_NODE_VERSION) &&
    `Node ${MIN_NODE_VERSION} or later is required; this is ${process.versions.node}.`
  );
}

function checkJava() {
  const {stderr} = spawnSync('java', ['-version'], {encoding: 'utf8'});
  const version = stderr?.match(/version "([\d.]+)/)?.[1];
  return (
    (!version || isVersionBelow(version, MIN_JAVA_VERSION)) &&
    `The Firestore emulator needs Java ${MIN_JAVA_VERSION} or later on PATH; found ${version ?? 'none'}.`
  );
}

function checkFirebaseCli() {
  return (
    !findExecutable(['firebase']) &&
    'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".'
  );
}

async function checkPort([name, port]) {
  return (
    (await isPortListening(port)) &&
    `Port ${port} (${name}) is in use. Stop the process that holds it, or set PORT_OFFSET.`
  );
}

/** Throws one error that lists everything that is missing. `ports` maps a server's name to its port. */
export async function checkPrerequisites(ports) {
  const problems = [
    checkNode(),
    checkJava(),
    checkFirebaseCli(),
    ...(await Promise.all(Object.entries(ports).map(checkPort))),
  ].filter(Boolean);
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}

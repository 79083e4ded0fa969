import {cpSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ID} from '../../dev/emulators/settings';
import {
  createTemporaryDirectory,
  PROJECT_DIRECTORY,
  runCommand,
} from '../support/nativeTools';

const INSTALL_TIMEOUT_MS = 300_000;

// `firebase deploy` uploads functions/ without the workspace around it.
const packageDirectory = createTemporaryDirectory();

function runModuleScript(script) {
  return runCommand(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {
      cwd: packageDirectory,
      env: {GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none'},
    },
  );
}

beforeAll(async () => {
  cpSync(path.join(PROJECT_DIRECTORY, 'functions'), packageDirectory, {
    recursive: true,
    filter: source => path.basename(source) !== 'node_modules',
  });
  await runCommand(
    'npm',
    [
      'install',
      '--prefix',
      packageDirectory,
      '--prefer-offline',
      '--no-audit',
      '--no-fund',
    ],
    {
      cwd: packageDirectory,
    },
  );
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(packageDirectory, {recursive: true}));

test('a copy of functions/ loads its entry point', async () => {
  const output = await runModuleScript(
    `console.log(Object.keys(await import('./index.js')).join())`,
  );

  expect(output).toContain('submitReport');
});

test('a copy of functions/ loads every module and package that is imported on demand', async () => {
  const modulePaths = readdirSync(path.join(packageDirectory, 'src'), {
    recursive: true,
  })
    .filter(file => file.endsWith('.js'))
    .map(file => `./src/${file}`);
  const packageNames = modulePaths.flatMap(
    modulePath =>
      readFileSync(path.join(packageDirectory, modulePath), 'utf8').match(
        /(?<=import\(\s*')[@\w][^']*/g,
      ) ?? [],
  );
  const imports = [...modulePaths, ...packageNames].map(
    specifier => `await import('${specifier}');`,
  );

  const output = await runModuleScript(
    `${imports.join('')} console.log('loaded');`,
  );

  expect(output).toContain('loaded');
});

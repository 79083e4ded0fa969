import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export function readProjectFile(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(os.tmpdir(), 'tidypin-native-'));
}

/** Resolves with stdout, or rejects with stderr in the error message. */
export async function runCommand(
  command,
  commandArguments,
  {cwd = PROJECT_DIRECTORY, env} = {},
) {
  const {stdout} = await promisify(execFile)(command, commandArguments, {
    cwd,
    env: {...process.env, NODE_ENV: 'production', ...env},
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export function runReactNative(commandArguments) {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...commandArguments,
  ]);
}

/** Bundles index.js and returns the bundle's path and the project-relative paths of its modules. */
export async function buildReleaseBundle({
  platform,
  outputDirectory,
  isMinified,
}) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    `--minify=${isMinified}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    bundlePath,
    modulePaths: sources.map(source =>
      path.relative(PROJECT_DIRECTORY, source),
    ),
  };
}

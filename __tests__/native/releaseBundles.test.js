import {readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ID} from '../../dev/emulators/settings';
import {DEMO_ACCOUNTS} from '../../dev/seed/demoAccounts';
import {
  buildReleaseBundle,
  createTemporaryDirectory,
  PLATFORMS,
  runCommand,
} from '../support/nativeTools';

const BUILD_TIMEOUT_MS = 600_000;
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);

const outputDirectory = createTemporaryDirectory();

afterAll(() => rmSync(outputDirectory, {recursive: true}));

describe.each(PLATFORMS)('the %s release bundle', platform => {
  let bundle;

  beforeAll(async () => {
    // Gradle and Xcode also skip minification when the bundle goes to hermesc.
    bundle = await buildReleaseBundle({
      platform,
      outputDirectory,
      isMinified: false,
    });
  }, BUILD_TIMEOUT_MS);

  test('holds the app', () => {
    expect(bundle.modulePaths).toContain('src/App.js');
  });

  test('holds no development, test, server or browser module', () => {
    const forbiddenPattern =
      /^(dev|__tests__|benchmarks|scripts|functions\/src|node_modules\/(react-native-web|firebase-admin|zod))\//;

    expect(
      bundle.modulePaths.filter(modulePath =>
        forbiddenPattern.test(modulePath),
      ),
    ).toEqual([]);
  });

  test('holds no test login and no emulator project id', () => {
    const code = readFileSync(bundle.bundlePath, 'utf8');
    const logins = Object.values(DEMO_ACCOUNTS).flatMap(({email, password}) => [
      email,
      password,
    ]);

    expect([PROJECT_ID, ...logins].filter(text => code.includes(text))).toEqual(
      [],
    );
  });

  test('uses the React Native build of Firebase Auth, which can persist a session', () => {
    expect(bundle.modulePaths).toContainEqual(
      expect.stringContaining('@firebase/auth/dist/rn/'),
    );
  });

  test(
    'compiles with hermesc',
    async () => {
      const bytecodePath = `${bundle.bundlePath}.hbc`;

      await runCommand(HERMESC_PATH, [
        '-emit-binary',
        '-O0',
        '-w',
        '-out',
        bytecodePath,
        bundle.bundlePath,
      ]);

      expect(statSync(bytecodePath).size).toBeGreaterThan(0);
    },
    BUILD_TIMEOUT_MS,
  );
});

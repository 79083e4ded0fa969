import {existsSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {
  createTemporaryDirectory,
  PLATFORMS,
  PROJECT_DIRECTORY,
  readProjectFile,
  runCommand,
  runReactNative,
} from '../support/nativeTools';

const TOOL_TIMEOUT_MS = 180_000;

const nativePackageNames = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    existsSync(
      path.join(
        PROJECT_DIRECTORY,
        'node_modules',
        name,
        'android/build.gradle',
      ),
    ),
);

describe('autolinking', () => {
  let config;

  beforeAll(async () => {
    config = JSON.parse(await runReactNative(['config']));
  }, TOOL_TIMEOUT_MS);

  test('finds both native projects', () => {
    expect(config.project).toMatchObject({
      android: {applicationId: 'app.tidypin', mainActivity: '.MainActivity'},
      ios: {xcodeProject: {name: expect.stringMatching(/^Tidypin\./)}},
    });
  });

  test.each(PLATFORMS)('links every native dependency on %s', platform => {
    const linkedNames = Object.values(config.dependencies)
      .filter(({platforms}) => platforms[platform])
      .map(({name}) => name);

    expect(linkedNames).toEqual(expect.arrayContaining(nativePackageNames));
  });
});

describe('codegen', () => {
  const outputDirectory = createTemporaryDirectory();

  afterAll(() => rmSync(outputDirectory, {recursive: true}));

  test(
    'generates the bindings of every library that does not ship them',
    async () => {
      const expectedNames = nativePackageNames
        .map(
          name =>
            JSON.parse(readProjectFile(`node_modules/${name}/package.json`))
              .codegenConfig,
        )
        .filter(
          codegenConfig =>
            codegenConfig && !codegenConfig.includesGeneratedCode,
        )
        .map(codegenConfig => codegenConfig.name);

      await runCommand(process.execPath, [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        `--path=${PROJECT_DIRECTORY}`,
        '--targetPlatform=all',
        // Without this flag, the core bindings are written into node_modules.
        '--forceOutputPath',
        `--outputPath=${outputDirectory}`,
      ]);

      const fileNames = readdirSync(outputDirectory, {recursive: true}).map(
        file => path.basename(file),
      );
      expect(fileNames).toEqual(
        expect.arrayContaining(
          expectedNames.flatMap(name => [
            `${name}-generated.cpp`,
            `${name}-generated.mm`,
          ]),
        ),
      );
    },
    TOOL_TIMEOUT_MS,
  );
});

const os = require('node:os');

const ESM_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@reduxjs/toolkit',
  '@rapideditor',
  'color.*',
  'iconv-lite',
  'immer',
  'react-redux',
  'supercluster',
  'kdbush',
  'uuid',
];

const baseProject = {
  testEnvironment: '<rootDir>/__tests__/support/jest/CleanExitEnvironment.js',
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

const nodeTransformer = [
  'babel-jest',
  {
    configFile: false,
    presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
  },
];

// A test then loads only the libraries of the screens that it opens.
const lazyLibraryImportTransformer = [
  'babel-jest',
  {
    presets: [
      ['module:@react-native/babel-preset', {lazyImportExportTransform: true}],
    ],
  },
];

const nodeProject = {
  ...baseProject,
  transform: {'\\.m?js$': nodeTransformer},
};

const rulesProject = {
  ...nodeProject,
  resolver: '<rootDir>/__tests__/support/jest/resolveFirebase.js',
  setupFiles: ['<rootDir>/__tests__/support/jest/setUpFirestoreTransport.js'],
};

const appProject = {
  ...baseProject,
  preset: '@react-native/jest-preset',
  testEnvironmentOptions: {customExportConditions: ['require', 'react-native']},
  resolver: '<rootDir>/__tests__/support/jest/resolveAppModule.js',
  transform: {
    '/node_modules/.+\\.(m?js|tsx?)$':
      '<rootDir>/__tests__/support/jest/libraryTransformer.js',
    // Tests seed through the functions, whose import() React Native's preset leaves as it is.
    '/functions/src/.+\\.js$': nodeTransformer,
    '/src/.+\\.js$': lazyLibraryImportTransformer,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  setupFiles: [
    '<rootDir>/__tests__/support/jest/setUpFirestoreTransport.js',
    '<rootDir>/__tests__/support/jest/removeNonHermesApis.js',
    '<rootDir>/__tests__/support/jest/setUpNativeLibraries.js',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/jest/onTestFinished.js',
    '<rootDir>/__tests__/support/jest/appTimers.js',
    '<rootDir>/__tests__/support/jest/failOnConsoleOutput.js',
  ],
};

function defineProject(displayName, config) {
  return {
    ...config,
    displayName,
    testMatch: [`<rootDir>/__tests__/${displayName}/**/*.test.js`],
  };
}

function addEmulators(config) {
  return {
    ...config,
    globalSetup: '<rootDir>/__tests__/support/jest/startTestEmulators.js',
    globalTeardown: '<rootDir>/__tests__/support/jest/stopTestEmulators.js',
    setupFiles: [
      '<rootDir>/dev/emulators/selectTestEmulators.js',
      ...(config.setupFiles ?? []),
    ],
    setupFilesAfterEnv: [
      ...(config.setupFilesAfterEnv ?? []),
      '<rootDir>/__tests__/support/jest/failOnMissingIndex.js',
    ],
  };
}

module.exports = {
  // Each worker has its own set of emulators.
  maxWorkers: os.availableParallelism() >= 4 ? 3 : 2,
  testTimeout: 180_000,
  // Each screen test file loads the whole app, and its worker never frees all of it.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    defineProject('unit', appProject),
    defineProject('rules', addEmulators(rulesProject)),
    defineProject('functions', addEmulators(nodeProject)),
    defineProject('screens', addEmulators(appProject)),
    defineProject('acceptance', addEmulators(appProject)),
    defineProject('e2e', addEmulators(nodeProject)),
    defineProject('native', nodeProject),
  ],
};

const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18nextPlugin = require('eslint-plugin-i18next');

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesProperties = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'crypto', property: 'randomUUID'},
  ...[
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'Locale',
  ].map(property => ({object: 'Intl', property})),
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

const hermesGlobals = ['structuredClone', 'TextDecoder', 'Buffer'].map(
  name => ({name, message: HERMES_MESSAGE}),
);

const DEV = {regex: '(^|/)dev/', message: 'Release code cannot import dev/.'};
const DEVICE = {
  regex: '/device(/|$)',
  message: 'Only entry points import device adapters; call useServices().',
};
const DATE_FNS_INDEX = {
  regex: '^date-fns(/locale)?$',
  message: 'Metro does no tree shaking; import date-fns by subpath.',
};
const FIREBASE_SDK = {
  regex: '^firebase/',
  message: 'Firebase calls belong in src/services/firebase.',
};

function restrictImports(files, {higherLayers = [], patterns = []}) {
  const layerPatterns = higherLayers.map(layer => ({
    regex: `^(\\.\\./)+${layer}(/|$)`,
    message: `Imports run one way; src/${layer} is a higher layer.`,
  }));
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV, ...patterns, ...layerPatterns]},
      ],
    },
  };
}

const appPatterns = [DEVICE, DATE_FNS_INDEX, FIREBASE_SDK];

module.exports = [
  {ignores: ['android/', 'ios/', 'vendor/', 'coverage/', 'build/']},
  ...reactNativeConfig,
  {
    languageOptions: {globals: {TextEncoder: false}},
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{functions,dev,scripts,benchmarks,__tests__}/**'],
    languageOptions: {
      globals: {__filename: false, Buffer: false, performance: false},
    },
  },
  {
    files: ['__tests__/**'],
    rules: {
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect*', 'assert*', 'fc.assert']},
      ],
    },
  },
  restrictImports(['index.js', 'functions/**', 'scripts/**'], {}),
  restrictImports(['src/**'], {patterns: appPatterns}),
  restrictImports(['src/{components,hooks}/**'], {
    higherLayers: ['screens', 'navigation'],
    patterns: appPatterns,
  }),
  restrictImports(['src/store/**'], {
    higherLayers: ['screens', 'navigation', 'components', 'hooks'],
    patterns: appPatterns,
  }),
  restrictImports(['src/services/**'], {
    higherLayers: ['screens', 'navigation', 'components', 'hooks', 'store'],
    patterns: [DATE_FNS_INDEX],
  }),
  {
    files: ['{functions/src,scripts,benchmarks}/**'],
    ignores: ['functions/src/core/runTransaction.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'runTransaction',
          message: 'Import runTransaction from functions/src/core.',
        },
      ],
    },
  },
  {
    files: ['src/**', 'functions/domain/**'],
    rules: {
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-globals': ['error', ...hermesGlobals],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**'],
    plugins: {i18next: i18nextPlugin},
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          callees: {include: ['showSnackbar', 'joinDetails']},
          'object-properties': {
            include: ['label', 'title', 'message', 'description'],
          },
          'jsx-attributes': {
            include: [
              'accessibilityLabel',
              'accessibilityHint',
              'aria-label',
              'label',
              'title',
              'message',
              'description',
              'placeholder',
            ],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in src/theme.',
        },
        {
          selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
          message: 'Use the Start and End properties, which mirror in Arabic.',
        },
      ],
    },
  },
];

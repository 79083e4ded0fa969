// Jest keeps one transform cache per project. The libraries take minutes to compile and compile
// to the same code in each, so this transformer shares one cache between the projects.
const {createHash, randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {transformSync} = require('@babel/core');
const {dependencies} = require('../../../package.json');

const USES_WORKLETS = /['"]worklet['"]|['"]react-native-reanimated['"]/;

// Like Metro's inline requires, lazy imports load a module on first use, and most are never used.
const PRESETS = [
  [
    'module:@react-native/babel-preset',
    {lazyImportExportTransform: () => true},
  ],
];

const TRANSFORMER_VERSION = [
  fs.readFileSync(__filename, 'utf8'),
  dependencies['react-native'],
  dependencies['react-native-worklets'],
].join();

function getCacheKey(source, filename, {config}) {
  return createHash('sha1')
    .update(TRANSFORMER_VERSION)
    .update(path.relative(config.rootDir, filename))
    .update(source)
    .digest('hex');
}

function compileSource(source, filename) {
  return transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    compact: false,
    presets: PRESETS,
    plugins: [
      '@babel/plugin-transform-class-static-block',
      ...(USES_WORKLETS.test(source) ? ['react-native-worklets/plugin'] : []),
    ],
  }).code;
}

function processSource(source, filename, options) {
  const cachePath = path.join(
    options.config.cacheDirectory,
    'tidypin-libraries',
    getCacheKey(source, filename, options),
  );
  if (!fs.existsSync(cachePath)) {
    // The rename is atomic, so another worker never reads half a file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    fs.mkdirSync(path.dirname(cachePath), {recursive: true});
    fs.writeFileSync(temporaryPath, compileSource(source, filename));
    fs.renameSync(temporaryPath, cachePath);
  }
  return {code: fs.readFileSync(cachePath, 'utf8')};
}

module.exports = {getCacheKey, process: processSource};

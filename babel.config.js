module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module that needs them.
      {enableBabelRuntime: '^7.25.0'},
    ],
  ],
  plugins: [
    // @formatjs/intl-pluralrules ships static class blocks.
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro does no tree shaking; this rewrites Paper imports to single modules.
    production: {plugins: ['react-native-paper/babel']},
  },
};

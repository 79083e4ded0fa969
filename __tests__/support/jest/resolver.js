const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Firebase's Node builds are the ones that reach the emulators from Jest. firebase-admin needs uuid's.
const NODE_PACKAGE = /^(@?firebase\/|uuid$)/;
const NODE_CONDITIONS = ['node', 'require', 'default'];

module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    conditions: NODE_PACKAGE.test(request)
      ? NODE_CONDITIONS
      : options.conditions,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });

const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');
const resolveFirebase = require('./resolveFirebase');

// Jest takes one resolver, so each of these calls the next as its defaultResolver.
const chainResolvers = (resolve, nextResolver) => (request, options) =>
  resolve(request, {
    ...options,
    defaultResolver: (nextRequest, nextOptions) =>
      nextResolver(nextRequest, {
        ...nextOptions,
        defaultResolver: options.defaultResolver,
      }),
  });

module.exports = chainResolvers(
  resolveReanimated,
  chainResolvers(resolveReactNative, resolveFirebase),
);

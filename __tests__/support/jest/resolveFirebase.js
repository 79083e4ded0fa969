// Firestore's web build speaks WebChannel, as the app does on a phone. Its Node build speaks gRPC,
// whose listen streams the emulator corrupts: https://github.com/firebase/firebase-tools/issues/8654
const WEB_PACKAGE = /^@firebase\/firestore$/;
const WEB_CONDITIONS = ['browser', 'require', 'default'];

// The other Firebase packages need no browser in their Node builds. firebase-admin needs uuid's.
const NODE_PACKAGE = /^(@?firebase\/|uuid$)/;
const NODE_CONDITIONS = ['node', 'require', 'default'];

function getConditions(request, defaultConditions) {
  if (WEB_PACKAGE.test(request)) {
    return WEB_CONDITIONS;
  }
  return NODE_PACKAGE.test(request) ? NODE_CONDITIONS : defaultConditions;
}

module.exports = (request, options) =>
  options.defaultResolver(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
  });

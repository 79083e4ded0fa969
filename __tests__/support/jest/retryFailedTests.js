// The Firestore emulator occasionally corrupts a gRPC listen stream, after which the SDK waits a
// minute: https://github.com/firebase/firebase-tools/issues/8654
jest.retryTimes(2, {logErrorsBeforeRetry: true});

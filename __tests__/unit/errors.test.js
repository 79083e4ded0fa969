import {AppError, classifyError} from '../../src/utils/errors';

function createFirebaseError(code, details) {
  return Object.assign(new Error(code), {code, details});
}

test.each([
  ['functions/internal', 'unavailable', true],
  ['functions/unavailable', 'unavailable', true],
  ['functions/aborted', 'unavailable', true],
  ['functions/deadline-exceeded', 'timeout', true],
  ['functions/resource-exhausted', 'too-many-requests', true],
  ['functions/unauthenticated', 'unauthenticated', true],
  ['auth/network-request-failed', 'unavailable', true],
  ['unavailable', 'unavailable', true],
  ['functions/invalid-argument', 'invalid-argument', false],
  ['permission-denied', 'permission-denied', false],
  ['auth/invalid-credential', 'wrong-credentials', false],
  ['auth/user-not-found', 'wrong-credentials', false],
  ['auth/user-disabled', 'account-suspended', false],
])('code %s has reason %s and isTransient %s', (code, reason, isTransient) => {
  expect(classifyError(createFirebaseError(code))).toMatchObject({
    reason,
    isTransient,
  });
});

test.each([
  ['daily-limit-reached', true],
  ['upload-limit-reached', true],
  ['photo-expired', true],
  ['offline', true],
  ['timeout', true],
  ['distance-exceeded', false],
  ['already-cleaned', false],
  ['photo-invalid', false],
  ['account-suspended', false],
  ['storage-full', false],
])('reason %s has isTransient %s', (reason, isTransient) => {
  expect(classifyError(new AppError(reason, 'message'))).toMatchObject({
    reason,
    isTransient,
  });
});

test("a refusal's details take precedence over its code", () => {
  const details = {reason: 'account-suspended', field: 'userId'};

  const result = classifyError(
    createFirebaseError('functions/permission-denied', details),
  );

  expect(result).toMatchObject({reason: 'account-suspended', details});
});

test.each([undefined, null, 'text', new TypeError('Network request failed')])(
  'the unrecognised value %p is transient',
  value => {
    expect(classifyError(value)).toMatchObject({
      reason: 'unknown',
      isTransient: true,
    });
  },
);

test('a result classifies the same after a round trip through storage', () => {
  const result = classifyError(createFirebaseError('functions/internal'));

  expect(classifyError(JSON.parse(JSON.stringify(result)))).toEqual(result);
});

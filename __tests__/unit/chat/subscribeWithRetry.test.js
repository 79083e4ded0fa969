import {subscribeWithRetry} from '../../../src/utils/subscribeWithRetry';

jest.useFakeTimers();

function createFailedSubscription() {
  const subscribe = jest.fn(() => jest.fn());
  const onError = jest.fn();
  const unsubscribe = subscribeWithRetry(subscribe, {
    onData: jest.fn(),
    onError,
  });
  const [observer] = subscribe.mock.lastCall;
  observer.onError(new Error('permission-denied'));
  return {subscribe, onError, unsubscribe};
}

test('reports the error', () => {
  const {onError} = createFailedSubscription();

  expect(onError).toHaveBeenCalledWith(new Error('permission-denied'));
});

test('subscribes again after an error', () => {
  const {subscribe} = createFailedSubscription();

  jest.runOnlyPendingTimers();

  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('does not subscribe again once unsubscribed', () => {
  const {subscribe, unsubscribe} = createFailedSubscription();

  unsubscribe();
  jest.runOnlyPendingTimers();

  expect(subscribe).toHaveBeenCalledTimes(1);
});

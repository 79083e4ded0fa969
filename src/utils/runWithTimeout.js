import {AppError} from './errors';

/** Settles like `promise`, or rejects with reason `timeout` after timeoutMs. It cancels nothing. */
export function runWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `No result after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

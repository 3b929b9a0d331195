import pRetry, { type Options } from 'p-retry';

import { isLockTimeout } from './connectionErrors.js';

const RETRY_OPTIONS: Options = {
  shouldRetry: ({ error }) => isLockTimeout(error),
  minTimeout: 100,
  randomize: true,
  maxRetryTime: 3000,
};

/**
 * Repeats `runAttempt` after a lock timeout, for up to three seconds. The pool's `lock_timeout` is short and no
 * connection is held between attempts, so the requests that wait for one lock cannot exhaust the pool.
 */
export function retryOnLockTimeout<Result>(runAttempt: () => Promise<Result>): Promise<Result> {
  return pRetry(runAttempt, RETRY_OPTIONS);
}

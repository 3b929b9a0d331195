import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/core/api/queryClient';

import { createQueryRefresher, FULL_REFRESH } from './queryRefresher';

const RESPONSE_DELAY_MS = 2000;

/** Mounts a slow query that returns the value that `serverState` had when its request started. */
function observeSlowQuery(serverState) {
  const queryFn = jest.fn(() => {
    const { version } = serverState;
    return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, version));
  });
  new QueryObserver(queryClient, { queryKey: ['version'], queryFn }).subscribe(() => {});
  return queryFn;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

it('refetches twice for a burst of changes, and ends with the last one', async () => {
  const serverState = { version: 0 };
  const queryFn = observeSlowQuery(serverState);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  queryFn.mockClear();
  const refreshQueries = createQueryRefresher(new AbortController().signal);

  for (let version = 1; version <= 10; version += 1) {
    serverState.version = version;
    void refreshQueries(FULL_REFRESH);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(3 * RESPONSE_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(2);
  expect(queryClient.getQueryData(['version'])).toBe(10);
});

it('refetches a query whose first request started before the change', async () => {
  const serverState = { version: 0 };
  observeSlowQuery(serverState);

  serverState.version = 1;
  void createQueryRefresher(new AbortController().signal)(FULL_REFRESH);
  await jest.advanceTimersByTimeAsync(3 * RESPONSE_DELAY_MS);

  expect(queryClient.getQueryData(['version'])).toBe(1);
});

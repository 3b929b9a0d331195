import { queryClient } from '@/core/api/queryClient';

import { waitForDelay } from './backoff';

const MIN_REFRESH_INTERVAL_MS = 500;

/**
 * Returns a function that refetches the queries on screen. Calls during a refresh cause one more afterwards, so a
 * burst of changes neither overloads the server nor repeatedly cancels a slow request.
 */
export function createQueryRefresher(signal: AbortSignal): () => void {
  let isRefreshing = false;
  let isRefreshRequested = false;

  async function refreshWhileRequested(): Promise<void> {
    isRefreshing = true;
    while (isRefreshRequested && !signal.aborted) {
      isRefreshRequested = false;
      await Promise.all([refreshQueries(), waitForDelay(MIN_REFRESH_INTERVAL_MS, signal)]);
    }
    isRefreshing = false;
  }

  return () => {
    isRefreshRequested = true;
    if (!isRefreshing) void refreshWhileRequested();
  };
}

async function refreshQueries(): Promise<void> {
  // Invalidation joins a query's first request instead of restarting it, and that response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({
    predicate: (query) => query.state.status === 'success' && loadingQueries.includes(query),
  });
}

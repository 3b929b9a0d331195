import type { Query, QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/core/api/queryClient';
import type { Change, ChangeEvent } from '@/core/api/types';

import { waitForDelay } from './backoff';
import { listStaleQueries, listUrgentQueries } from './changedQueries';

const MIN_REFRESH_INTERVAL_MS = 500;

/** For changes that the app may have missed. */
export const FULL_REFRESH: ChangeEvent = { changes: [{ subject: 'all', recordId: null }], maxDelayMs: 0 };

/**
 * Returns a function that refetches the queries that a `change` event affects. Events during a refresh cause one more
 * afterwards, so a burst of changes neither overloads the server nor repeatedly cancels a slow request.
 */
export function createQueryRefresher(signal: AbortSignal): (event: ChangeEvent) => Promise<void> {
  const pendingChanges: Change[] = [];
  let isRefreshing = false;

  return async ({ changes, maxDelayMs }) => {
    if (maxDelayMs > 0) await waitForDelay(Math.random() * maxDelayMs, signal);
    pendingChanges.push(...changes);
    if (isRefreshing) return;

    isRefreshing = true;
    while (pendingChanges.length > 0 && !signal.aborted) {
      await Promise.all([
        refreshQueries(pendingChanges.splice(0)),
        waitForDelay(MIN_REFRESH_INTERVAL_MS, signal),
      ]);
    }
    isRefreshing = false;
  };
}

async function refreshQueries(changes: Change[]): Promise<void> {
  const staleQueries = changes.flatMap(listStaleQueries);
  const urgentQueries = changes.flatMap(listUrgentQueries);
  // A refetch joins a query's first request instead of restarting it, and that response may predate the change.
  const loadingQueries = urgentQueries.filter(
    ({ state }) => state.fetchStatus === 'fetching' && state.data === undefined,
  );

  // The late response of a covered screen would count as fresh.
  await queryClient.cancelQueries({ ...createFilters(staleQueries), type: 'inactive' });
  await queryClient.invalidateQueries({ ...createFilters(staleQueries), refetchType: 'none' });
  await queryClient.invalidateQueries(createFilters(urgentQueries));
  await queryClient.invalidateQueries(
    createFilters(loadingQueries.filter(({ state }) => state.status === 'success')),
  );
}

function createFilters(queries: Query[]): QueryFilters {
  return { predicate: (query) => queries.includes(query) };
}

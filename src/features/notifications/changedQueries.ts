import type { Query } from '@tanstack/react-query';

import { queryClient } from '@/core/api/queryClient';
import type { Change } from '@/core/api/types';

/** Returns the cached queries whose response `change` can have altered. */
export function listStaleQueries({ subject, recordId }: Change): Query[] {
  return queryClient.getQueryCache().findAll({
    predicate: (query) =>
      subject === 'all' ||
      (query.meta?.subjects?.includes(subject) ?? true) ||
      isQueryOfRecord(query, recordId),
  });
}

/** Returns the stale queries to refetch now. The others refetch when their screen is next shown. */
export function listUrgentQueries(change: Change): Query[] {
  const { recordId } = change;
  const activeQueries = listStaleQueries(change).filter((query) => query.isActive());
  if (!recordId) return activeQueries;

  // The response of the record's own query updates its other copies, which then need no request.
  const isRecordRefetched = activeQueries.some(
    (query) => isQueryOfRecord(query, recordId) && query.meta?.sharesRecords,
  );
  return activeQueries.filter((query) => {
    // A response that is in transit can predate the change.
    if (isQueryOfRecord(query, recordId) || query.state.fetchStatus === 'fetching') return true;
    if (isRecordRefetched && query.meta?.sharesRecords) return false;
    return JSON.stringify(query.state.data ?? null).includes(recordId);
  });
}

function isQueryOfRecord({ queryHash }: Query, recordId: string | null): boolean {
  return recordId !== null && queryHash.includes(recordId);
}

import { useMemo } from 'react';

import type { PagedListQuery } from '@/core/components/PagedList';
import { useOwnSkatersQuery } from '@/features/skaters';

import { useOwnEntriesQuery } from '../api';
import { buildMyEntriesRows, type MyEntriesRow } from '../myEntriesRows';

/** The user's skaters, upcoming entries and past entries as one paged list. */
export function useMyEntriesQuery(): PagedListQuery<MyEntriesRow> & { dataUpdatedAt: number } {
  const skatersQuery = useOwnSkatersQuery();
  const upcomingQuery = useOwnEntriesQuery('upcoming');
  const pastQuery = useOwnEntriesQuery('past');
  const queries = [skatersQuery, upcomingQuery, pastQuery];
  const pagingQuery = upcomingQuery.hasNextPage ? upcomingQuery : pastQuery;

  const skaters = skatersQuery.data;
  const upcomingEntries = upcomingQuery.data;
  const pastEntries = upcomingQuery.hasNextPage ? undefined : pastQuery.data;
  const rows = useMemo(
    () => skaters && upcomingEntries && buildMyEntriesRows(skaters, upcomingEntries, pastEntries ?? []),
    [skaters, upcomingEntries, pastEntries],
  );

  return {
    data: rows,
    dataUpdatedAt: upcomingQuery.dataUpdatedAt,
    error: queries.find((query) => query.error)?.error ?? null,
    isPaused: queries.some((query) => query.isPaused),
    isFetching: queries.some((query) => query.isFetching),
    // The list opens without the past entries, so a failure to load them is shown above it.
    isRefetchError: pastQuery.isLoadingError || queries.some((query) => query.isRefetchError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
    hasNextPage: pagingQuery.hasNextPage,
    isFetchingNextPage: pagingQuery.isFetchingNextPage,
    isFetchNextPageError: pagingQuery.isFetchNextPageError,
    fetchNextPage: pagingQuery.fetchNextPage,
  };
}

import type { QueryState } from '@/core/components/QueryContent';

import { useListDownloadQuery } from '../api';
import { type SavedList, useSavedListsQuery } from '../savedLists';

/** The event's saved list, and the status of the download that keeps it current. */
export function useCheckInList(eventId: string): QueryState<SavedList> {
  const savedListsQuery = useSavedListsQuery();
  const { error, isPaused, isFetching, refetch } = useListDownloadQuery(eventId);

  const data = savedListsQuery.data?.find(({ event }) => event.id === eventId);
  return { data, error, isPaused: isPaused && !savedListsQuery.isPending, isFetching, refetch };
}

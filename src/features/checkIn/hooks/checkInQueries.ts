import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { hasErrorCode } from '@/core/api/ApiError';
import { INLINE_ERROR, queryClient } from '@/core/api/queryClient';
import type { CheckInCounts, CheckInEntry } from '@/core/api/types';
import type { QueryState } from '@/core/components/QueryContent';

import type { Pass } from '../passCode';
import { deleteList, type SavedList, saveEntry, saveList, useSavedListsQuery } from '../savedLists';

const ENTRY_PATH = '/events/{eventId}/check-ins/{entryId}';
const LIST_DOWNLOAD_INTERVAL_MS = 60_000;
const LIST_REFUSAL_CODES = ['check_in_closed', 'forbidden', 'not_found'];

/** Returns the saved list, and the status of its download. */
export function useCheckInListQuery(eventId: string): QueryState<SavedList> {
  const savedListsQuery = useSavedListsQuery();
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['checkInListDownload', eventId],
    queryFn: () => downloadList(eventId),
    // 'static' ignores invalidation. Otherwise each check-in would make every desk download the whole list.
    staleTime: 'static',
    refetchInterval: LIST_DOWNLOAD_INTERVAL_MS,
    gcTime: 0,
  });
  const data = savedListsQuery.data?.find(({ event }) => event.id === eventId);
  return { data, error, isPaused: isPaused && !savedListsQuery.isPending, isFetching, refetch };
}

async function downloadList(eventId: string): Promise<null> {
  try {
    await saveList(
      await callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/check-in-list', { params: { path: { eventId } } }),
      ),
    );
    return null;
  } catch (error) {
    if (LIST_REFUSAL_CODES.some((code) => hasErrorCode(error, code))) await deleteList(eventId);
    throw error;
  }
}

export function useCheckInCountsQuery(eventId: string): UseQueryResult<CheckInCounts> {
  return useQuery({
    queryKey: ['checkInCounts', eventId],
    queryFn: () =>
      callApi((apiClient) =>
        apiClient.GET('/events/{eventId}/check-in-counts', { params: { path: { eventId } } }),
      ),
    gcTime: 0,
  });
}

export function useCheckInEntryQuery(pass: Pass): UseQueryResult<CheckInEntry> {
  return useQuery({
    queryKey: ['checkInEntry', pass],
    queryFn: async () => {
      const entry = await callApi((apiClient) => apiClient.GET(ENTRY_PATH, { params: { path: pass } }));
      void saveEntry(pass.eventId, entry);
      return entry;
    },
    // A second scan must not show the result of the first.
    gcTime: 0,
  });
}

export function useCheckInMutation(
  pass: Pass,
  action: 'check_in' | 'undo',
): UseMutationResult<CheckInEntry, Error, void> {
  return useMutation({
    mutationFn: () =>
      callApi((apiClient) =>
        action === 'undo'
          ? apiClient.DELETE(ENTRY_PATH, { params: { path: pass } })
          : apiClient.POST(ENTRY_PATH, { params: { path: pass } }),
      ),
    onSuccess: (entry) => {
      queryClient.setQueryData(['checkInEntry', pass], entry);
      void saveEntry(pass.eventId, entry);
    },
    meta: INLINE_ERROR,
  });
}

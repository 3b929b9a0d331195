import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { hasErrorCode } from '@/core/api/ApiError';
import { INLINE_ERROR, queryClient } from '@/core/api/queryClient';
import type { CheckInEntry } from '@/core/api/types';

import type { Pass } from './passCode';
import {
  deleteCheckInList,
  findSavedList,
  storeCheckInEntry,
  storeCheckInList,
  storeListChanges,
} from './savedLists';

const ENTRY_PATH = '/events/{eventId}/check-ins/{entryId}';
const DOWNLOAD_INTERVAL_MS = 60_000;
const REFUSAL_CODES = ['check_in_closed', 'forbidden', 'not_found'];

export function useCheckInEntryQuery(pass: Pass): UseQueryResult<CheckInEntry> {
  return useQuery({
    queryKey: ['checkInEntry', pass],
    queryFn: async () => {
      const entry = await callApi((apiClient) => apiClient.GET(ENTRY_PATH, { params: { path: pass } }));
      void storeCheckInEntry(pass.eventId, entry);
      return entry;
    },
    // A second scan must not show the result of the first.
    gcTime: 0,
    meta: { subjects: ['entries', 'skaters'] },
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
      void storeCheckInEntry(pass.eventId, entry);
    },
    meta: INLINE_ERROR,
  });
}

/**
 * Downloads the list into the phone's storage, from which `useSavedListsQuery` reads it. The data is the server's
 * snapshot of the last download, so a desk downloads the whole list when it opens, and then only the changed rows.
 */
export function useListDownloadQuery(eventId: string): UseQueryResult<string> {
  return useQuery({
    queryKey: ['checkInListDownload', eventId],
    queryFn: ({ queryKey, signal }) =>
      downloadCheckInList(
        eventId,
        findSavedList(eventId) && queryClient.getQueryData<string>(queryKey),
        signal,
      ),
    // A renamed skater or club causes no signal to the event's officials.
    refetchInterval: DOWNLOAD_INTERVAL_MS,
    gcTime: 0,
    meta: { subjects: ['entries'] },
  });
}

async function downloadCheckInList(
  eventId: string,
  changedSince: string | undefined,
  signal: AbortSignal,
): Promise<string> {
  try {
    const { snapshot, ...list } = await callApi(
      (apiClient) =>
        apiClient.GET('/events/{eventId}/check-in-list', {
          params: { path: { eventId }, query: { changedSince } },
        }),
      { signal },
    );
    await (changedSince ? storeListChanges(list) : storeCheckInList(list));
    return snapshot;
  } catch (error) {
    if (REFUSAL_CODES.some((code) => hasErrorCode(error, code))) await deleteCheckInList(eventId);
    throw error;
  }
}
